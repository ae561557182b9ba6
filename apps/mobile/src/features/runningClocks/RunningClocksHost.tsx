import { getScheduleDurationS, getTimerStatus, type SoundSchedule } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScreenAccessoryContext } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useHasElapsed } from '@/hooks/useClockValue';
import { useLoadedClass } from '@/hooks/useLoadedClass';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { selectIsLocalClock } from '@/state/localClocksSlice';
import { RunningClocksBar } from './RunningClocksBar';
import { useActiveClocks, useSessionsInUse, type ActiveClock } from './useActiveClocks';

/** Sounds every active clock, keeps the screen awake and adds the clocks' bar to each Screen. */
export function RunningClocksHost({ children }: { children: ReactNode }): ReactElement {
  const { clockAudio } = useRuntime();
  const sessions = useSessionsInUse();
  const clocks = useActiveClocks(sessions);
  useEffect(() => clockAudio.releaseAllPlayers, [clockAudio]);
  return (
    <>
      {sessions.map(({ id, classId }) => (
        <LoadedClass key={id} classId={classId} />
      ))}
      {clocks.map((clock) => (
        <ClockEffects key={clock.clockId} clock={clock} />
      ))}
      <ScreenAccessoryContext value={clocks.length > 0 && <RunningClocksBar clocks={clocks} />}>
        {children}
      </ScreenAccessoryContext>
    </>
  );
}

function LoadedClass({ classId }: { classId: string }): null {
  useLoadedClass(classId);
  return null;
}

function isSameSchedule(
  left: SoundSchedule | undefined,
  right: SoundSchedule | undefined,
): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

function ClockEffects({ clock }: { clock: ActiveClock }): ReactElement {
  const { clockId, tool, settings, timerState } = clock;
  const resultSchedule = useAppSelector(
    (state) => tool.getResultSoundSchedule?.(settings, selectInstanceResults(state, clockId)),
    isSameSchedule,
  );
  const schedule = resultSchedule ?? clock.schedule;
  const isLocal = useAppSelector((state) => selectIsLocalClock(state, clockId, timerState));
  const hasElapsed = useHasElapsed(timerState, getScheduleDurationS(schedule));
  return (
    <>
      {getTimerStatus(timerState) === 'running' && !hasElapsed && <WakeLock />}
      {schedule && isLocal && <ClockTrack clock={clock} schedule={schedule} />}
    </>
  );
}

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function ClockTrack({ clock, schedule }: { clock: ActiveClock; schedule: SoundSchedule }): null {
  const { clockId, timerState } = clock;
  const { clockAudio } = useRuntime();
  const title = useLocale().t('common.appName');
  useEffect(() => {
    clockAudio.getPlayer(clockId, { title, schedule }).follow(timerState);
  }, [clockAudio, clockId, title, schedule, timerState]);
  useEffect(() => () => clockAudio.releasePlayer(clockId), [clockAudio, clockId]);
  return null;
}
