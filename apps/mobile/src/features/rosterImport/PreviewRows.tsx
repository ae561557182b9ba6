import { formatStudentName, type ImportEntry } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, IconButton, ListRow, SectionHeader, Toggle } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';
import { countEntries, type EarlierStudent, type ImportGroup } from './importDraft';

interface GroupHeaderProps {
  group: ImportGroup;
  /** Undefined for the class that the import was opened from. */
  onRename: (() => void) | undefined;
}

export function GroupHeader({ group, onRename }: GroupHeaderProps): ReactElement {
  const { t } = useLocale();
  const name = group.values.name || t('rosterImport.unnamedClass');
  const existingCount = countEntries(group.entries, 'existing');
  const counts = [
    t('rosterImport.newCount', { count: countEntries(group.entries, 'new') }),
    existingCount > 0 && t('rosterImport.existingCount', { count: existingCount }),
  ];
  return (
    <View style={styles.groupHeader}>
      <SectionHeader
        title={name}
        subtitle={counts.filter(Boolean).join(' · ')}
        action={
          onRename && (
            <IconButton
              icon="pencil-outline"
              label={t('rosterImport.nameClass', { name })}
              onPress={onRename}
            />
          )
        }
      />
    </View>
  );
}

const AVATARS = {
  new: { icon: 'account-plus-outline', tone: 'info' },
  warning: { icon: 'alert-outline', tone: 'warning' },
  existing: { icon: 'account-check-outline', tone: 'neutral' },
  excluded: { icon: 'account-off-outline', tone: 'neutral' },
} as const;

interface EntryRowProps {
  entry: ImportEntry;
  earlierStudent: EarlierStudent | undefined;
  onEdit: () => void;
  onToggle: () => void;
}

export function EntryRow({ entry, earlierStudent, onEdit, onToggle }: EntryRowProps): ReactElement {
  const { t } = useLocale();
  const { line, student, status, isNamesake } = entry;
  const name = formatStudentName(student);
  const isNew = status === 'new';
  const isAmbiguous = line.isNameAmbiguous && student === line;
  const warning = isNamesake
    ? t('rosterImport.namesake')
    : isAmbiguous && t('rosterImport.ambiguous');
  const details = [
    line.sourceName,
    student.sex && t(`students.sexes.${student.sex}`),
    student.birthYear,
  ];
  const notes = isNew
    ? [warning, earlierStudent && t('rosterImport.withHistory', { name: earlierStudent.className })]
    : [t(`rosterImport.${status}`)];
  return (
    <ListRow
      title={name}
      titleColor={isNew ? 'text' : 'textSecondary'}
      subtitle={[details.filter(Boolean).join(' · '), ...notes].filter(Boolean).join('\n')}
      leading={<Avatar shape="circle" {...AVATARS[isNew && warning ? 'warning' : status]} />}
      trailing={
        status === 'existing' ? (
          <Icon name="check" color="success" />
        ) : (
          <Toggle label={t('rosterImport.include', { name })} value={isNew} onChange={onToggle} />
        )
      }
      onPress={onEdit}
    />
  );
}

const styles = StyleSheet.create({ groupHeader: { paddingVertical: spacing.md } });
