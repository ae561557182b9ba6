import type { StudentRow } from '@chalkline/api';
import { ABILITY_LEVELS, formatStudentName } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ArchivedClassScreen } from '@/components/ArchivedClassScreen';
import { LevelPicker } from '@/components/LevelPicker';
import { ListCard, Row, Text } from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { useToday } from '@/hooks/useClockValue';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useRecorder } from '@/hooks/useRecorder';
import { useRoster } from '@/hooks/useRoster';
import { useVisitScopeId } from '@/hooks/useVisitScopeId';
import { spacing } from '@/theme';
import { RosterScreen } from './RosterScreen';

export function AbilitiesScreen(): ReactElement {
  const { t } = useLocale();
  const classRow = useCurrentClass();
  const roster = useRoster(classRow.id, useToday());
  const scopeId = useVisitScopeId();

  if (classRow.archivedAt)
    return <ArchivedClassScreen classRow={classRow} title={t('students.abilities.title')} />;
  return (
    <RosterScreen
      title={t('students.abilities.title')}
      footer={<UndoDoneFooter scopeId={scopeId} />}
    >
      <Text variant="caption" color="textSecondary">
        {t('students.abilityHint')}
      </Text>
      <ListCard>
        {roster.map(({ student }) => (
          <AbilityRow key={student.id} student={student} scopeId={scopeId} />
        ))}
      </ListCard>
    </RosterScreen>
  );
}

function AbilityRow({ student, scopeId }: { student: StudentRow; scopeId: string }): ReactElement {
  const { t } = useLocale();
  const record = useRecorder(scopeId);
  const name = formatStudentName(student);
  return (
    <Row gap="xs" style={styles.row}>
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
      <LevelPicker
        label={name}
        options={ABILITY_LEVELS.map((level) => ({
          level,
          label: t('students.abilities.level', { level }),
          color: 'team',
        }))}
        value={student.ability}
        onChange={(ability) => record(name, [{ table: 'student', row: { ...student, ability } }])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, marginRight: -spacing.sm },
  name: { flex: 1 },
});
