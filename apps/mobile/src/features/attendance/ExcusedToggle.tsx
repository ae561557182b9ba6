import type { RowChange } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Toggle } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { useRuntime } from '@/hooks/useRuntime';
import { useExemptionChanges } from './useExemptionChanges';

interface ExcusedToggleProps {
  entry: RosterEntry;
  today: string;
}

/** Excuses a student for today. Turning it off never changes an earlier day. */
export function ExcusedToggle({ entry, today }: ExcusedToggleProps): ReactElement {
  const { t, formatDate } = useLocale();
  const { services, syncEngine } = useRuntime();
  const { buildAddition, buildRemoval } = useExemptionChanges();
  const sheets = useSheets();
  const { student, name, status, exemption } = entry;

  const writeChanges = (changes: RowChange[]): void => {
    syncEngine.writeRows(changes);
    services.triggerHaptic();
  };
  const removeExcusalUntil = (toDate: string): void =>
    writeChanges(buildRemoval(student.id, 'excused', { fromDate: today, toDate }));

  const askRemovalScope = (lastDate: string): void =>
    sheets.openMenu({
      title: t('attendance.removal.title', { name, date: formatDate(lastDate, 'short') }),
      message: t('attendance.removal.message'),
      items: [
        {
          label: t('attendance.removal.todayOnly'),
          description: t('attendance.removal.todayOnlyDescription'),
          icon: 'calendar-today',
          onPress: () => removeExcusalUntil(today),
        },
        {
          label: t('attendance.removal.end'),
          description: t('attendance.removal.endDescription'),
          icon: 'calendar-check-outline',
          onPress: () => removeExcusalUntil(lastDate),
        },
      ],
    });

  const setExcused = (isExcused: boolean): void => {
    if (isExcused) writeChanges(buildAddition(student.id, 'excused', today));
    else if (exemption && exemption.toDate > today) askRemovalScope(exemption.toDate);
    else removeExcusalUntil(today);
  };

  return (
    <Toggle
      label={t('attendance.toggleLabel', { name })}
      value={status === 'excused'}
      onChange={setExcused}
    />
  );
}
