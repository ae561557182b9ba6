import type { ResultRow } from '@chalkline/api';
import { filterResults, sortByCreation } from '../results';

const VO2MAX_PER_KMH = 3.5;

/** The limits of a MAS that the teacher types in. */
export const MANUAL_MAS_RANGE_KMH = { min: 4, max: 25 };

/** Returns VO₂max in ml/kg/min, rounded to 0.1. */
export function calculateVo2max(masKmh: number): number {
  return Math.round(masKmh * (VO2MAX_PER_KMH * 10)) / 10;
}

/** Returns the MAS of the newest MAS Result among one student's `results`. */
export function getLatestMas(results: readonly ResultRow[]): number | null {
  return sortByCreation(filterResults(results, 'mas')).at(-1)?.payload.masKmh ?? null;
}
