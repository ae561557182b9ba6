import type { ResultRow, Schemas } from '@chalkline/api';
import { filterResults, sortByCreation, type ResultOf } from '../results';
import type { Beep } from './beeps';
import { calculateVo2max } from './mas';

type MasPayload = Schemas['MasPayload'];

export type ProgressiveProtocol = 'prog1' | 'prog2';
export type TimedProtocol = 'run12' | 'run6';
export type SpeedTestProtocol = ProgressiveProtocol | TimedProtocol;

export const PROGRESSIVE_PROTOCOLS = {
  prog1: { stageDurationS: 120, incrementKmh: 1, markerDistanceM: 50 },
  prog2: { stageDurationS: 60, incrementKmh: 0.5, markerDistanceM: 20 },
};

export const TIMED_RUN_DURATIONS_S = { run12: 720, run6: 360 };

const FIRST_SPEED_KMH = 8;
const LAST_SPEED_KMH = 25;
const MAS_STEP_KMH = 0.5;
const KMH_PER_MPS = 3.6;
const LAST_MINUTE_S = 60;
const PLAUSIBLE_MAS_KMH = { min: 4, max: 22 };

export interface Stage {
  /** From 1. */
  number: number;
  speedKmh: number;
  startS: number;
  endS: number;
  beepIntervalS: number;
}

export function isProgressive(protocol: MasPayload['protocol']): protocol is ProgressiveProtocol {
  return protocol === 'prog1' || protocol === 'prog2';
}

function getStageCount(protocol: ProgressiveProtocol): number {
  return (LAST_SPEED_KMH - FIRST_SPEED_KMH) / PROGRESSIVE_PROTOCOLS[protocol].incrementKmh + 1;
}

function buildStage(protocol: ProgressiveProtocol, index: number): Stage {
  const { stageDurationS, incrementKmh, markerDistanceM } = PROGRESSIVE_PROTOCOLS[protocol];
  const speedKmh = FIRST_SPEED_KMH + index * incrementKmh;
  return {
    number: index + 1,
    speedKmh,
    startS: index * stageDurationS,
    endS: (index + 1) * stageDurationS,
    beepIntervalS: (markerDistanceM * KMH_PER_MPS) / speedKmh,
  };
}

export function buildStages(protocol: ProgressiveProtocol): Stage[] {
  return Array.from({ length: getStageCount(protocol) }, (_, index) => buildStage(protocol, index));
}

/** Returns the first stage before the start, and the last one after the end. */
export function getStageAt(protocol: ProgressiveProtocol, elapsedS: number): Stage {
  const index = Math.floor(elapsedS / PROGRESSIVE_PROTOCOLS[protocol].stageDurationS);
  return buildStage(protocol, Math.min(getStageCount(protocol) - 1, Math.max(0, index)));
}

export function getProtocolDurationS(protocol: SpeedTestProtocol): number {
  if (!isProgressive(protocol)) return TIMED_RUN_DURATIONS_S[protocol];
  return getStageCount(protocol) * PROGRESSIVE_PROTOCOLS[protocol].stageDurationS;
}

/** Stages last exactly their duration; the distance to the next marker carries into the next one. */
function buildProgressiveBeeps(protocol: ProgressiveProtocol): Beep[] {
  // Distances are in km/h × s, in which every term is exact in floating point.
  const markerSpacing = Math.round(PROGRESSIVE_PROTOCOLS[protocol].markerDistanceM * KMH_PER_MPS);
  const beeps: Beep[] = [];
  let nextMarkerDistance = markerSpacing;
  let stageStartDistance = 0;
  for (const { number, speedKmh, startS, endS } of buildStages(protocol)) {
    if (number > 1) beeps.push({ offsetS: startS, kind: 'stage' });
    const stageEndDistance = stageStartDistance + speedKmh * (endS - startS);
    for (; nextMarkerDistance <= stageEndDistance; nextMarkerDistance += markerSpacing) {
      const offsetS = startS + (nextMarkerDistance - stageStartDistance) / speedKmh;
      beeps.push({ offsetS, kind: 'marker' });
    }
    stageStartDistance = stageEndDistance;
  }
  return beeps;
}

/** Returns every sound of a test, in order. A timed run has one `stage` beep, for its last minute. */
export function buildBeepSchedule(protocol: SpeedTestProtocol): Beep[] {
  const durationS = getProtocolDurationS(protocol);
  const beeps: Beep[] = isProgressive(protocol)
    ? buildProgressiveBeeps(protocol)
    : [{ offsetS: durationS - LAST_MINUTE_S, kind: 'stage' }];
  return [{ offsetS: 0, kind: 'start' }, ...beeps, { offsetS: durationS, kind: 'end' }];
}

/** Returns the MAS in km/h of a stop at `elapsedS`, or null before the first stage is complete. */
export function calculateProgressiveMas(
  protocol: ProgressiveProtocol,
  elapsedS: number,
): number | null {
  if (elapsedS >= getProtocolDurationS(protocol)) return LAST_SPEED_KMH;
  const { stageDurationS, incrementKmh } = PROGRESSIVE_PROTOCOLS[protocol];
  const stage = getStageAt(protocol, elapsedS);
  if (stage.number === 1) return null;
  const hasHalfStage = protocol === 'prog1' && elapsedS - stage.startS >= stageDurationS / 2;
  return stage.speedKmh - incrementKmh + (hasHalfStage ? MAS_STEP_KMH : 0);
}

/** Every MAS that a progressive test can give. */
export const PROGRESSIVE_MAS_VALUES_KMH = Array.from(
  { length: (LAST_SPEED_KMH - FIRST_SPEED_KMH) / MAS_STEP_KMH + 1 },
  (_, index) => FIRST_SPEED_KMH + index * MAS_STEP_KMH,
);

/** The payload's `stage` is the number of the last completed stage. */
export function buildProgressivePayload(protocol: ProgressiveProtocol, masKmh: number): MasPayload {
  const { incrementKmh } = PROGRESSIVE_PROTOCOLS[protocol];
  const stage = Math.floor((masKmh - FIRST_SPEED_KMH) / incrementKmh) + 1;
  return { protocol, stage, masKmh, vo2max: calculateVo2max(masKmh) };
}

export function buildTimedRunPayload(protocol: TimedProtocol, distanceM: number): MasPayload {
  const metresPerKmh = (TIMED_RUN_DURATIONS_S[protocol] * 1000) / 3600;
  const masKmh = distanceM / metresPerKmh;
  return { protocol, distanceM, masKmh, vo2max: calculateVo2max(masKmh) };
}

export function isPlausibleMas(masKmh: number): boolean {
  return masKmh >= PLAUSIBLE_MAS_KMH.min && masKmh <= PLAUSIBLE_MAS_KMH.max;
}

/** Returns the change in km/h since the student's previous test of the same protocol, if any. */
export function calculateMasChange(
  result: ResultOf<'mas'>,
  studentResults: readonly ResultRow[],
): number | null {
  const tests = sortByCreation(
    filterResults(studentResults, 'mas').filter(
      ({ payload }) => payload.protocol === result.payload.protocol,
    ),
  );
  const previous = tests[tests.findIndex(({ id }) => id === result.id) - 1];
  return previous ? result.payload.masKmh - previous.payload.masKmh : null;
}
