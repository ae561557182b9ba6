import type { Schemas } from '@chalkline/api';

export type LapPayload = Schemas['LapPayload'];
export type LapRating = 'onTarget' | 'nearTarget' | 'offTarget';

/** A tap that follows the previous one by less than this is a double tap. */
export const MIN_LAP_S = 3;
/** Keeps a Result far below the server's row size limit. */
export const MAX_LAP_COUNT = 200;
export const ON_TARGET_DEVIATION = 0.05;
export const NEAR_TARGET_DEVIATION = 0.1;

const KMH_PER_METRE_PER_SECOND = 3.6;
const MAS_MARKER_STEPS = [10, 20, 50, 100];
const MAX_MAS_MARKER_INTERVAL_COUNT = 4;

interface LapTargetInput {
  lapDistanceM: number;
  masKmh: number;
  masPercent: number;
}

export interface LapAnalysis {
  timeS: number;
  speedKmh: number;
  /** Null when the student has no MAS. */
  comparison: LapComparison | null;
}

export interface LapComparison {
  targetS: number;
  /** Positive when the lap was slower than the target. */
  differenceS: number;
  /** `differenceS` as a fraction of `targetS`. */
  deviation: number;
  rating: LapRating;
  achievedMasPercent: number;
}

/** Removes the floating-point error that would put a value on the wrong side of a boundary. */
function roundToMillionth(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Throws a RangeError unless every input is positive and finite. */
export function calculateLapTargetS({ lapDistanceM, masKmh, masPercent }: LapTargetInput): number {
  if (![lapDistanceM, masKmh, masPercent].every((value) => Number.isFinite(value) && value > 0)) {
    throw new RangeError(
      `lapDistanceM=${lapDistanceM}, masKmh=${masKmh} and masPercent=${masPercent} must be positive`,
    );
  }
  return (lapDistanceM * 100 * KMH_PER_METRE_PER_SECOND) / (masKmh * masPercent);
}

/** Returns null when the student has no MAS. */
export function findLapTargetS(pace: Omit<LapPayload, 'lapTimesS'>): number | null {
  return pace.masKmh ? calculateLapTargetS({ ...pace, masKmh: pace.masKmh }) : null;
}

function rateDeviation(deviation: number): LapRating {
  if (Math.abs(deviation) <= ON_TARGET_DEVIATION) return 'onTarget';
  return Math.abs(deviation) <= NEAR_TARGET_DEVIATION ? 'nearTarget' : 'offTarget';
}

export function analyzeLap(pace: Omit<LapPayload, 'lapTimesS'>, timeS: number): LapAnalysis {
  const speedKmh = (pace.lapDistanceM / timeS) * KMH_PER_METRE_PER_SECOND;
  const targetS = findLapTargetS(pace);
  if (targetS === null) return { timeS, speedKmh, comparison: null };
  const differenceS = timeS - targetS;
  const deviation = roundToMillionth(differenceS / targetS);
  const achievedMasPercent = roundToMillionth((pace.masPercent * targetS) / timeS);
  const rating = rateDeviation(deviation);
  return {
    timeS,
    speedKmh,
    comparison: { targetS, differenceS, deviation, rating, achievedMasPercent },
  };
}

export function sumLapTimes(lapTimesS: readonly number[]): number {
  return roundToHundredth(lapTimesS.reduce((totalS, timeS) => totalS + timeS, 0));
}

export interface LapSummary {
  laps: LapAnalysis[];
  totalS: number;
  distanceM: number;
  /** The analysis of the mean lap time; null before the first lap. */
  meanLap: LapAnalysis | null;
  onTargetCount: number;
}

export function summarizeLaps(payload: LapPayload): LapSummary {
  const laps = payload.lapTimesS.map((timeS) => analyzeLap(payload, timeS));
  const totalS = sumLapTimes(payload.lapTimesS);
  return {
    laps,
    totalS,
    distanceM: laps.length * payload.lapDistanceM,
    meanLap: laps.length > 0 ? analyzeLap(payload, totalS / laps.length) : null,
    onTargetCount: laps.filter((lap) => lap.comparison?.rating === 'onTarget').length,
  };
}

/** Ends a lap at the timer's `elapsedS`. Returns null for a double tap. */
export function appendLap(payload: LapPayload, elapsedS: number): LapPayload | null {
  const lapStartS = (payload.startOffsetS ?? 0) + sumLapTimes(payload.lapTimesS);
  const timeS = roundToHundredth(elapsedS - lapStartS);
  return timeS < MIN_LAP_S ? null : { ...payload, lapTimesS: [...payload.lapTimesS, timeS] };
}

/** Corrects a missed tap: the lap at `lapIndex` becomes two halves. */
export function splitLap(lapTimesS: readonly number[], lapIndex: number): number[] {
  return lapTimesS.flatMap((timeS, index) => {
    if (index !== lapIndex) return [timeS];
    const halfS = roundToHundredth(timeS / 2);
    return [halfS, roundToHundredth(timeS - halfS)];
  });
}

/** Corrects an extra tap: the lap at `lapIndex` joins the next one, or is dropped if it is the last. */
export function removeLap(lapTimesS: readonly number[], lapIndex: number): number[] {
  return setLapTime(lapTimesS, lapIndex, 0).filter((_, index) => index !== lapIndex);
}

/** Corrects an early or late tap. The next lap absorbs the difference, so later taps keep their times. */
export function setLapTime(
  lapTimesS: readonly number[],
  lapIndex: number,
  correctedS: number,
): number[] {
  const differenceS = (lapTimesS[lapIndex] ?? correctedS) - correctedS;
  return lapTimesS.map((timeS, index) => {
    if (index === lapIndex) return correctedS;
    return index === lapIndex + 1 ? roundToHundredth(timeS + differenceS) : timeS;
  });
}

/** Returns round percentages of MAS, ascending, that enclose `masPercents`. */
export function buildMasMarkers(masPercents: readonly number[]): number[] {
  const min = Math.min(...masPercents) - 1;
  const max = Math.max(...masPercents) + 1;
  const countIntervals = (step: number): number => Math.ceil(max / step) - Math.floor(min / step);
  const step =
    MAS_MARKER_STEPS.find((value) => countIntervals(value) <= MAX_MAS_MARKER_INTERVAL_COUNT) ??
    Math.ceil(max / MAX_MAS_MARKER_INTERVAL_COUNT / 100) * 100;
  const firstIndex = Math.max(0, Math.floor(min / step));
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

export interface MasGroup<Student> {
  masKmh: number | null;
  students: Student[];
}

/** Groups students of equal MAS, fastest first; those without a MAS come last. */
export function groupByMas<Student extends { masKmh: number | null }>(
  students: readonly Student[],
): MasGroup<Student>[] {
  return [...new Set(students.map((student) => student.masKmh))]
    .sort((left, right) => (right ?? 0) - (left ?? 0))
    .map((masKmh) => ({
      masKmh,
      students: students.filter((student) => student.masKmh === masKmh),
    }));
}
