import type { TimerState } from '@chalkline/api';
import {
  getElapsedMs,
  getTimerStatus,
  LEAD_IN_S,
  pauseTimer,
  startTimer,
  toTimestamp,
  type SoundSchedule,
  type TimerStatus,
} from '@chalkline/domain';
import { useState } from 'react';
import { localClockRegistered, selectIsLocalClock } from '@/state/localClocksSlice';
import { useAppSelector } from './useAppStore';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

export interface StoredClock<Settings> {
  settings: Settings;
  timerState: TimerState | null;
}

interface ClockSource<Settings> {
  clockId: string;
  sessionId: string | null;
  timerState: TimerState | null;
  /** Null for a silent clock, which starts with no lead-in. */
  getSoundSchedule: (settings: Settings) => SoundSchedule | null;
  /** Reads the store when it is called. */
  read: () => StoredClock<Settings> | undefined;
  write: (clock: StoredClock<Settings>) => void;
}

export interface ClockControls {
  clockId: string;
  timerState: TimerState | null;
  status: TimerStatus;
  /** True from a tap on Start or Resume until playback begins. */
  isStarting: boolean;
  /** True while the clock runs and its sounds play on another device. */
  isRemote: boolean;
  pause: () => void;
  resume: () => Promise<void>;
  /** Makes this device sound a clock that another one started. */
  playHere: () => void;
}

export interface Clock<Settings> extends ClockControls {
  /** Plays the lead-in, and stores `settings` with a timer that reaches 0 on the start signal. */
  start: (settings: Settings) => Promise<void>;
}

/** Starts, pauses and resumes a stored clock. RunningClocksHost keeps its track playing. */
export function useClock<Settings>(source: ClockSource<Settings>): Clock<Settings> {
  const { clockId, sessionId, timerState, getSoundSchedule, read, write } = source;
  const { t } = useLocale();
  const { services, store, clockAudio } = useRuntime();
  const [isStarting, setIsStarting] = useState(false);
  const isLocal = useAppSelector((state) => selectIsLocalClock(state, clockId, timerState));
  const status = getTimerStatus(timerState);

  const registerClock = ({ startedAt }: TimerState): void => {
    const registeredAt = toTimestamp(services.getNow());
    store.dispatch(localClockRegistered({ clockId, sessionId, startedAt, registeredAt }));
  };

  const playFrom = async (
    schedule: SoundSchedule | null,
    elapsedMs: number,
  ): Promise<TimerState | null> => {
    services.triggerHaptic();
    if (!schedule) return startTimer(services.getNow() - elapsedMs);
    setIsStarting(true);
    const player = clockAudio.getPlayer(clockId, { title: t('common.appName'), schedule });
    const runningTimer = await player.play(elapsedMs);
    setIsStarting(false);
    return runningTimer;
  };

  return {
    clockId,
    timerState,
    status,
    isStarting,
    isRemote: status === 'running' && !isLocal,
    async start(settings) {
      if (isStarting) return;
      const schedule = getSoundSchedule(settings);
      const runningTimer = await playFrom(schedule, schedule ? -LEAD_IN_S * 1000 : 0);
      if (!runningTimer) return;
      registerClock(runningTimer);
      write({ settings, timerState: runningTimer });
    },
    pause() {
      const stored = read();
      if (!stored?.timerState) return;
      services.triggerHaptic();
      write({ ...stored, timerState: pauseTimer(stored.timerState, services.getNow()) });
    },
    async resume() {
      const paused = read();
      if (isStarting || !paused?.timerState?.pausedAt) return;
      const elapsedMs = getElapsedMs(paused.timerState, services.getNow());
      const runningTimer = await playFrom(getSoundSchedule(paused.settings), elapsedMs);
      // The clock may have been ended or reset while the track was loading.
      const stored = read();
      if (!runningTimer || !stored || getTimerStatus(stored.timerState) !== 'paused') {
        clockAudio.releasePlayer(clockId);
        return;
      }
      registerClock(runningTimer);
      write({ ...stored, timerState: runningTimer });
    },
    playHere() {
      if (timerState) registerClock(timerState);
    },
  };
}
