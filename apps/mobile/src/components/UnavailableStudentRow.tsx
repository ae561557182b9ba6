import type { ReactElement } from 'react';
import { ListRow, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';

/** The list row of an excused or absent student. */
export function UnavailableStudentRow({ entry }: { entry: RosterEntry }): ReactElement {
  const { t } = useLocale();
  return (
    <ListRow
      title={entry.name}
      titleColor="textSecondary"
      trailing={
        <Text variant="caption" color="textSecondary">
          {t(`common.attendance.${entry.status}`)}
        </Text>
      }
    />
  );
}
