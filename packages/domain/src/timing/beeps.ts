export type BeepKind =
  | 'leadIn'
  | 'start'
  | 'marker'
  | 'stage'
  | 'work'
  | 'rest'
  | 'timeLimit'
  | 'end';

export interface Beep {
  offsetS: number;
  kind: BeepKind;
}

/** The sounds of one clock. */
export interface SoundSchedule {
  /** In order, by elapsed time. An `end` beep gives the clock a duration. */
  beeps: readonly Beep[];
  /** Leaves other apps playing, which lets a locked Android phone stop the track. */
  mixesWithMusic?: boolean;
  /** The clock shows the time left until the `end` beep instead of the elapsed time. */
  isCountdown?: boolean;
}

export const LEAD_IN_S = 3;

/** The schedule of a clock whose only sounds are the lead-in and the start. */
export const START_SIGNAL: SoundSchedule = {
  beeps: [{ offsetS: 0, kind: 'start' }],
  mixesWithMusic: true,
};

/** Returns `beeps` by track position: `LEAD_IN_S` later, after one lead-in beep a second. */
export function prependLeadIn(beeps: readonly Beep[]): Beep[] {
  return [
    ...Array.from({ length: LEAD_IN_S }, (_, offsetS): Beep => ({ offsetS, kind: 'leadIn' })),
    ...beeps.map((beep) => ({ ...beep, offsetS: beep.offsetS + LEAD_IN_S })),
  ];
}

/** Returns null for a clock that runs until it is stopped. */
export function getScheduleDurationS(schedule: SoundSchedule | null): number | null {
  const lastBeep = schedule?.beeps.at(-1);
  return lastBeep?.kind === 'end' ? lastBeep.offsetS : null;
}
