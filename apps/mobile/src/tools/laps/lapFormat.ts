import type { Schemas } from '@chalkline/api';
import type { LapAnalysis, LapComparison, LapRating, LapSummary } from '@chalkline/domain';
import type { IconName } from '@/components/ui';
import type { Locale } from '@/locales';
import type { Tone } from '@/theme';
import { formatSpeed } from '../shared';

export type LapsSettings = Schemas['LapsSettings'];
export type Pace = Pick<LapsSettings, 'lapDistanceM' | 'masPercent'>;

/** On a shorter lap, a whole second is too coarse against a tolerance of 5%. */
const MIN_MIDDLE_DISTANCE_M = 200;
const MAX_PLAIN_SECONDS = 100;

const TONE_BY_RATING: Record<LapRating, Tone> = {
  onTarget: 'success',
  nearTarget: 'warning',
  offTarget: 'danger',
};

export const VERDICT_ICONS = {
  onTarget: 'check-bold',
  tooFast: 'triangle',
  tooSlow: 'triangle-down',
} satisfies Record<string, IconName>;

export function getLapTone(lap: LapAnalysis | null | undefined): Tone | undefined {
  return lap?.comparison ? TONE_BY_RATING[lap.comparison.rating] : undefined;
}

export function getVerdict({ rating, differenceS }: LapComparison): keyof typeof VERDICT_ICONS {
  if (rating === 'onTarget') return 'onTarget';
  return differenceS < 0 ? 'tooFast' : 'tooSlow';
}

/** "400 m at 90% MAS" */
export function formatPace({ lapDistanceM, masPercent }: Pace, locale: Locale): string {
  return locale.t('laps.pace', {
    distance: locale.formatNumber(lapDistanceM),
    percent: masPercent,
  });
}

function getFractionDigits({ lapDistanceM }: Pace): number {
  return lapDistanceM < MIN_MIDDLE_DISTANCE_M ? 1 : 0;
}

/** "18.4" on a sprint lap, otherwise "1:41". */
export function formatLapTime(timeS: number, pace: Pace, locale: Locale): string {
  const fractionDigits = getFractionDigits(pace);
  return fractionDigits > 0 && timeS < MAX_PLAIN_SECONDS
    ? locale.formatNumber(timeS, fractionDigits)
    : locale.formatDuration(timeS, fractionDigits);
}

/** "18.4 s" on a sprint lap, otherwise "101 s". */
export function formatLapSeconds(timeS: number, pace: Pace, locale: Locale): string {
  return locale.t('common.seconds', { value: locale.formatNumber(timeS, getFractionDigits(pace)) });
}

/** "+8 s". Subtracts the rounded times, so that it agrees with the two that are shown beside it. */
export function formatDifference(
  { targetS, differenceS }: LapComparison,
  pace: Pace,
  locale: Locale,
): string {
  const fractionDigits = getFractionDigits(pace);
  const roundTime = (timeS: number): number => Number(timeS.toFixed(fractionDigits));
  const value = locale.formatSigned(
    roundTime(targetS + differenceS) - roundTime(targetS),
    fractionDigits,
  );
  return locale.t('common.seconds', { value });
}

/** "92% MAS", or the speed of a student who has no MAS. */
export function formatIntensity({ comparison, speedKmh }: LapAnalysis, locale: Locale): string {
  if (!comparison) return formatSpeed(speedKmh, locale);
  return locale.t('laps.percentOfMas', { value: Math.round(comparison.achievedMasPercent) });
}

/** "4 laps · 92% MAS · 3 of 4 on target" */
export function formatLapSummary(
  { laps, meanLap, onTargetCount }: LapSummary,
  locale: Locale,
): string {
  const { t } = locale;
  if (!meanLap) return t('laps.results.noLaps');
  const parts = [t('tools.lapCount', { count: laps.length }), formatIntensity(meanLap, locale)];
  if (meanLap.comparison) {
    parts.push(t('laps.results.onTargetCount', { onTarget: onTargetCount, total: laps.length }));
  }
  return parts.join(' · ');
}
