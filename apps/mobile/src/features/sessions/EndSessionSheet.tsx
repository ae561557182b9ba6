import type { ClassRow, SessionRow, ToolInstanceRow } from '@chalkline/api';
import { endTimer, toTimestamp } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Banner, Button, ListCard } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRoster } from '@/hooks/useRoster';
import { useChildRows, useRow } from '@/hooks/useRows';
import { useRuntime } from '@/hooks/useRuntime';
import { getToolHref } from '@/tools/shared';
import { ActivityPicker } from './ActivityPicker';
import { InstanceListRow } from './InstanceListRow';
import { useActiveInstanceIds } from './useActiveInstanceIds';
import { useUnfinishedInstances } from './useUnfinishedInstances';

interface EndSessionSheetProps {
  classRow: ClassRow;
  sessionId: string;
  onEnded: () => void;
}

/** Ends a session and stops its clocks. It asks for the activity if the session has none. */
export function EndSessionSheet({ sessionId, ...props }: EndSessionSheetProps): ReactElement {
  const { t } = useLocale();
  const session = useRow('session', sessionId);
  if (session) return <EndSessionContent {...props} session={session} />;
  return <Sheet title={t('sessions.end.title')} message={t('common.errors.notFoundMessage')} />;
}

function EndSessionContent({
  classRow,
  session,
  onEnded,
}: Omit<EndSessionSheetProps, 'sessionId'> & { session: SessionRow }): ReactElement {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const closeSheet = useCloseSheet();
  const roster = useRoster(classRow.id, session.date);
  const [asksForActivity] = useState(session.activity === '');
  const activeIds = useActiveInstanceIds(session);
  const activeInstances = useChildRows('toolInstance', session.id).filter(({ id }) =>
    activeIds.includes(id),
  );
  const unfinishedInstances = useUnfinishedInstances({ classRow, session, roster });
  const firstUnfinished = unfinishedInstances[0]?.instance;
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
    onEnded();
  };

  const openInstance = (instance: ToolInstanceRow): void => {
    closeSheet();
    router.push(getToolHref(classRow.id, instance));
  };

  const getMessage = (): string => {
    if (firstUnfinished) return t('sessions.end.unfinishedMessage');
    if (hasClocks) return t('sessions.end.clocksMessage', { count: activeInstances.length });
    return t('sessions.end.message');
  };

  return (
    <Sheet
      title={t('sessions.end.title')}
      message={getMessage()}
      footer={
        <>
          {firstUnfinished && (
            <Button
              label={t('sessions.end.returnToTool')}
              onPress={() => openInstance(firstUnfinished)}
            />
          )}
          <Button
            variant={hasClocks || firstUnfinished ? 'danger' : 'primary'}
            label={t(hasClocks ? 'sessions.end.stopAndEnd' : 'sessions.end.action')}
            onPress={endSession}
          />
          {!firstUnfinished && (
            <Button variant="secondary" label={t('sessions.end.cancel')} onPress={closeSheet} />
          )}
        </>
      }
    >
      {unfinishedInstances.map(({ instance, description }) => (
        <Banner key={instance.id} tone="warning" message={description} />
      ))}
      {hasClocks && (
        <ListCard>
          {activeInstances.map((instance) => (
            <InstanceListRow
              key={instance.id}
              instance={instance}
              isClockActive
              onPress={() => openInstance(instance)}
            />
          ))}
        </ListCard>
      )}
      {asksForActivity && <ActivityPicker session={session} />}
    </Sheet>
  );
}
