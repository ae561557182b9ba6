import type { Schemas } from '@chalkline/api';
import { buildCountdownBeeps, isValidCountdown, type SoundSchedule } from '@chalkline/domain';

export type TimerSettings = Schemas['TimerSettings'];

/** The stopwatch is silent, so that it starts on the tap. */
export function getTimerSoundSchedule(settings: TimerSettings): SoundSchedule | null {
  if (settings.mode === 'stopwatch' || !isValidCountdown(settings)) return null;
  return {
    beeps: buildCountdownBeeps(settings),
    mixesWithMusic: settings.mixesWithMusic ?? false,
    isCountdown: true,
  };
}
