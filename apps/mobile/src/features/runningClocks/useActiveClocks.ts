import type { SessionRow, TimerState, ToolInstanceRow } from '@chalkline/api';
import {
  getElapsedMs,
  getScheduleDurationS,
  isSessionOpen,
  isTimerActive,
  parseDate,
  sortByCreation,
  toCalendarDate,
  type SoundSchedule,
} from '@chalkline/domain';
import { selectChildRows, selectRootRows } from '@chalkline/sync';
import { createSelector } from '@reduxjs/toolkit';
import type { Href } from 'expo-router';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClockValue';
import { DEVICE_TIMER_CLOCK_ID } from '@/state/deviceTimerSlice';
import type { LocalClock } from '@/state/localClocksSlice';
import type { RootState } from '@/store';
import { findTool } from '@/tools/registry';
import { getToolHref } from '@/tools/shared';
import type { ToolDefinition } from '@/tools/types';

export const DEVICE_TIMER_PATH = '/timer';

/** A clock that runs or is paused. */
export interface ActiveClock {
  clockId: string;
  classId: string | null;
  tool: ToolDefinition;
  settings: ToolInstanceRow['settings'];
  timerState: TimerState;
  schedule: SoundSchedule | null;
  href: Href;
}

export function hasTimeLeft({ timerState, schedule }: ActiveClock, nowMs: number): boolean {
  return getElapsedMs(timerState, nowMs) < (getScheduleDurationS(schedule) ?? Infinity) * 1000;
}

/** A clock can be started in a session that has ended, and it must sound there too. */
function wasStartedAfterSession(clock: LocalClock, session: SessionRow, today: string): boolean {
  return (
    clock.sessionId === session.id &&
    clock.registeredAt > (session.endedAt ?? '') &&
    toCalendarDate(parseDate(clock.registeredAt)) === today
  );
}

// Memoized for each class, so that a tap does not scan every session of the year.
const selectClassSessionsInUse = createSelector(
  [
    (state: RootState, classId: string) => selectChildRows(state, 'session', classId),
    (state: RootState) => state.localClocks,
    (_state: RootState, _classId: string, today: string) => today,
  ],
  (sessions, localClocks, today) =>
    sessions.filter(
      (session) =>
        isSessionOpen(session, today) ||
        localClocks.some((clock) => wasStartedAfterSession(clock, session, today)),
    ),
);

/** Returns the sessions in which a clock may be active. */
export function useSessionsInUse(): SessionRow[] {
  const today = useToday();
  return useAppSelector(
    (state) =>
      selectRootRows(state, 'class')
        .filter(({ archivedAt }) => !archivedAt)
        .flatMap(({ id }) => selectClassSessionsInUse(state, id, today)),
    shallowEqual,
  );
}

function buildActiveClocks(
  source: Pick<ToolInstanceRow, 'id' | 'tool' | 'settings' | 'timerState'>,
  classId: string | null,
  href: Href,
): ActiveClock[] {
  const { id: clockId, settings, timerState } = source;
  const tool = findTool(source.tool);
  if (!tool || !timerState || !isTimerActive(timerState)) return [];
  const schedule = tool.getSoundSchedule?.(settings) ?? null;
  return [{ clockId, classId, tool, settings, timerState, schedule, href }];
}

/** Returns the active clocks of `sessions`, whose classes must be loaded, and the Timer tab's. */
export function useActiveClocks(sessions: readonly SessionRow[]): ActiveClock[] {
  const deviceTimer = useAppSelector((state) => state.deviceTimer);
  const instances = useAppSelector(
    (state) =>
      sessions
        .flatMap(({ id }) => selectChildRows(state, 'toolInstance', id))
        .filter(({ timerState }) => isTimerActive(timerState)),
    shallowEqual,
  );
  const sessionClocks = sessions.flatMap(({ id, classId }) =>
    sortByCreation(instances.filter(({ sessionId }) => sessionId === id)).flatMap((instance) =>
      buildActiveClocks(instance, classId, getToolHref(classId, instance)),
    ),
  );
  const deviceTimerSource = { ...deviceTimer, id: DEVICE_TIMER_CLOCK_ID, tool: 'timer' } as const;
  return [...sessionClocks, ...buildActiveClocks(deviceTimerSource, null, DEVICE_TIMER_PATH)];
}
