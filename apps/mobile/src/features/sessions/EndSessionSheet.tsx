import type { SessionRow } from '@chalkline/api';
import { endTimer, toTimestamp } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Button, ListCard } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { useRuntime } from '@/hooks/useRuntime';
import { getToolHref } from '@/tools/shared';
import { InstanceListRow } from './InstanceListRow';
import { getSummaryHref } from './sessionHref';
import { useActiveInstanceIds } from './useActiveInstanceIds';

/** Ends `session`, stops its running and paused clocks, and opens the summary. */
export function EndSessionSheet({ session }: { session: SessionRow }): ReactElement {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const closeSheet = useCloseSheet();
  const activeIds = useActiveInstanceIds(session);
  const activeInstances = useChildRows('toolInstance', session.id).filter(({ id }) =>
    activeIds.includes(id),
  );
  const hasClocks = activeInstances.length > 0;

  const endSession = (): void => {
    const nowMs = services.getNow();
    syncEngine.writeRows([
      ...activeInstances.map((row): RowChange => ({
        table: 'toolInstance',
        row: { ...row, timerState: row.timerState && endTimer(row.timerState, nowMs) },
      })),
      { table: 'session', row: { ...session, endedAt: toTimestamp(nowMs) } },
    ]);
    closeSheet();
    router.replace(getSummaryHref(session));
  };

  return (
    <Sheet
      title={t('sessions.end.title')}
      message={
        hasClocks
          ? t('sessions.end.clocksMessage', { count: activeInstances.length })
          : t('sessions.end.message')
      }
      footer={
        <>
          <Button
            variant={hasClocks ? 'danger' : 'primary'}
            label={t(hasClocks ? 'sessions.end.stopAndEnd' : 'sessions.end.action')}
            onPress={endSession}
          />
          <Button variant="secondary" label={t('sessions.end.cancel')} onPress={closeSheet} />
        </>
      }
    >
      {hasClocks && (
        <ListCard>
          {activeInstances.map((instance) => (
            <InstanceListRow
              key={instance.id}
              instance={instance}
              isClockActive
              onPress={() => {
                closeSheet();
                router.push(getToolHref(session.classId, instance));
              }}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
