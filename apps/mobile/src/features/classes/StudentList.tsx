import type { ClassRow } from '@chalkline/api';
import { getStudentInitials } from '@chalkline/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ListCard, ListRow, Row, SectionHeader, Text } from '@/components/ui';
import { formatAttendanceCounts, formatTodayStatus } from '@/features/attendance/attendanceFormat';
import { ExcusedToggle } from '@/features/attendance/ExcusedToggle';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { spacing } from '@/theme';

interface StudentListProps {
  classRow: ClassRow;
  roster: readonly RosterEntry[];
  today: string;
}

export function StudentList({ classRow, roster, today }: StudentListProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isArchived = Boolean(classRow.archivedAt);
  return (
    <>
      <SectionHeader
        title={t('common.students')}
        subtitle={isArchived ? undefined : formatAttendanceCounts(roster, locale)}
        action={
          <Button
            variant="link"
            label={t('attendance.exemptions.title')}
            onPress={() => router.push(`/classes/${classRow.id}/exemptions`)}
          />
        }
      />
      <ListCard>
        {!isArchived && (
          <Row aria-hidden justify="space-between" style={styles.columnLabels}>
            <Text variant="overline" color="textSecondary">
              {t('classes.home.nameColumn')}
            </Text>
            <Text
              variant="overline"
              color="textSecondary"
              align="right"
              style={styles.excusedLabel}
            >
              {t('attendance.excusedToday')}
            </Text>
          </Row>
        )}
        {roster.map((entry) => (
          <ListRow
            key={entry.student.id}
            title={entry.name}
            titleColor={entry.status === 'present' ? 'text' : 'textSecondary'}
            subtitle={formatTodayStatus(entry, today, locale)}
            monogram={{
              shape: 'circle',
              size: 36,
              tone: entry.status === 'present' ? 'info' : 'neutral',
              initials: getStudentInitials(entry.student),
            }}
            hasChevron={isArchived}
            trailing={!isArchived && <ExcusedToggle entry={entry} today={today} />}
            onPress={() => router.push(`/classes/${classRow.id}/students/${entry.student.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  columnLabels: { paddingVertical: spacing.sm },
  excusedLabel: { flexShrink: 1 },
});
