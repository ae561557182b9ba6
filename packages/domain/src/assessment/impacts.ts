import type { Schemas } from '@chalkline/api';

export type Impact = Schemas['Impact'];
export type ImpactZone = Impact['zone'];

/** In order of distance from the net. */
export const IMPACT_ZONES: readonly ImpactZone[] = ['net', 'middle', 'baseline'];

/** Keeps a Result below the server's limit on the size of a row. */
export const MAX_IMPACT_COUNT = 500;

/** The court's lines as fractions of the diagram, with the baseline on top and the net below. */
export const COURT_BOUNDS = { left: 0.16, right: 0.84, top: 0.14, bottom: 0.86 } as const;

const ZONE_HEIGHT = (COURT_BOUNDS.bottom - COURT_BOUNDS.top) / IMPACT_ZONES.length;

export function getZoneBounds(zone: ImpactZone): { top: number; bottom: number } {
  const bottom = COURT_BOUNDS.bottom - IMPACT_ZONES.indexOf(zone) * ZONE_HEIGHT;
  return { top: bottom - ZONE_HEIGHT, bottom };
}

function normalizeFraction(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction)) * 1000) / 1000;
}

/** Classifies a point of the diagram. A line is in; a point that is out takes the nearest zone. */
export function createImpact(xFraction: number, yFraction: number): Impact {
  const x = normalizeFraction(xFraction);
  const y = normalizeFraction(yFraction);
  const { left, right, top, bottom } = COURT_BOUNDS;
  const zone = IMPACT_ZONES.find((candidate) => y >= getZoneBounds(candidate).top) ?? 'baseline';
  return { zone, isIn: x >= left && x <= right && y >= top && y <= bottom, x, y };
}

/** Returns an impact at the centre of `zone`, or beside it if `isIn` is false. */
export function createZoneImpact(zone: ImpactZone, isIn: boolean): Impact {
  const { top, bottom } = getZoneBounds(zone);
  return createImpact(isIn ? 0.5 : COURT_BOUNDS.left / 2, (top + bottom) / 2);
}

export interface Accuracy {
  inCount: number;
  shotCount: number;
  /** Rounded to an integer; null if there is no shot. */
  percent: number | null;
}

/** Returns the accuracy within `zone`, or over the whole court if `zone` is omitted. */
export function calculateAccuracy(impacts: readonly Impact[], zone?: ImpactZone): Accuracy {
  const shots = zone ? impacts.filter((impact) => impact.zone === zone) : impacts;
  const inCount = shots.filter((impact) => impact.isIn).length;
  const percent = shots.length > 0 ? Math.round((100 * inCount) / shots.length) : null;
  return { inCount, shotCount: shots.length, percent };
}
