import { addCalendarDays, parseDate, toTimestamp } from '@chalkline/domain';
import { setHours } from 'date-fns/setHours';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DateField } from '@/components/DateField';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { Banner } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { useRuntime } from '@/hooks/useRuntime';
import { getSessionHref } from './sessionHref';

// The lesson's time is unknown; noon stays on the same date in neighbouring time zones.
const ASSUMED_START_HOUR = 12;

/** Creates a session on an earlier date and opens it. */
export function PastSessionSheet({ classId }: { classId: string }): ReactElement {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const [date, setDate] = useState(addCalendarDays(today, -1));
  const existingSession = useChildRows('session', classId).find((row) => row.date === date);
  const isPast = date < today;

  const openSession = (id: string): void => {
    closeSheet();
    router.push(getSessionHref({ id, classId }));
  };
  const createSession = (): void => {
    if (!isPast) return;
    const id = services.generateId();
    const startedAt = toTimestamp(setHours(parseDate(date), ASSUMED_START_HOUR).getTime());
    syncEngine.writeRows([
      { table: 'session', row: { id, classId, date, activity: '', startedAt } },
    ]);
    openSession(id);
  };

  return (
    <FormSheet
      title={t('sessions.list.addPast')}
      message={t('sessions.list.pastMessage')}
      submitLabel={t('sessions.list.create')}
      isDirty={false}
      onSubmit={createSession}
    >
      <DateField
        label={t('sessions.list.date')}
        value={date}
        error={isPast ? undefined : t('sessions.list.notPast')}
        onChange={setDate}
      />
      {existingSession && (
        <Banner
          tone="info"
          message={t('sessions.list.alreadyExists')}
          action={{
            label: t('sessions.recorded.open'),
            onPress: () => openSession(existingSession.id),
          }}
        />
      )}
    </FormSheet>
  );
}
