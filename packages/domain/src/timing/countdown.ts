import type { Beep } from './beeps';

export interface Countdown {
  workS: number;
  restS: number;
  rounds: number;
}

export const COUNTDOWN_LIMITS = { minWorkS: 5, maxRounds: 99, maxDurationS: 2 * 3600 };

export interface CountdownPhase {
  kind: 'work' | 'rest';
  /** From 1. */
  round: number;
  startS: number;
  endS: number;
}

/** The last round has its rest too. */
export function getCountdownDurationS({ workS, restS, rounds }: Countdown): number {
  return (workS + restS) * rounds;
}

export function isValidCountdown(countdown: Countdown): boolean {
  return (
    countdown.workS >= COUNTDOWN_LIMITS.minWorkS &&
    countdown.rounds >= 1 &&
    countdown.rounds <= COUNTDOWN_LIMITS.maxRounds &&
    getCountdownDurationS(countdown) <= COUNTDOWN_LIMITS.maxDurationS
  );
}

export function isSameCountdown(left: Countdown, right: Countdown): boolean {
  return left.workS === right.workS && left.restS === right.restS && left.rounds === right.rounds;
}

/** Omits rests of 0 seconds. */
export function buildCountdownPhases({ workS, restS, rounds }: Countdown): CountdownPhase[] {
  return Array.from({ length: rounds }, (_, index): CountdownPhase[] => {
    const startS = index * (workS + restS);
    const restStartS = startS + workS;
    return [
      { kind: 'work', round: index + 1, startS, endS: restStartS },
      { kind: 'rest', round: index + 1, startS: restStartS, endS: restStartS + restS },
    ];
  })
    .flat()
    .filter(({ startS, endS }) => endS > startS);
}

export function buildCountdownBeeps(countdown: Countdown): Beep[] {
  return [
    ...buildCountdownPhases(countdown).map(({ kind, startS }) => ({ offsetS: startS, kind })),
    { offsetS: getCountdownDurationS(countdown), kind: 'end' },
  ];
}
