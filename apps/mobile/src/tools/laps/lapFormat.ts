import type { Schemas } from '@chalkline/api';
import type { LapAnalysis, LapComparison, LapRating, LapSummary } from '@chalkline/domain';
import type { IconName } from '@/components/ui';
import type { Locale } from '@/locales';
import type { Tone } from '@/theme';

export type LapsSettings = Schemas['LapsSettings'];
export type Pace = Pick<LapsSettings, 'lapDistanceM' | 'masPercent'>;

/** Below this duration, a whole second is too coarse against a tolerance of 5%. */
const TENTHS_BELOW_S = 60;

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

/** "42.5" below a minute, otherwise "1:41". */
export function formatLapTime(timeS: number, locale: Locale): string {
  return timeS < TENTHS_BELOW_S ? locale.formatNumber(timeS, 1) : locale.formatDuration(timeS);
}

/** "42.5 s" or "101 s" */
export function formatLapSeconds(timeS: number, locale: Locale): string {
  const value = locale.formatNumber(timeS, timeS < TENTHS_BELOW_S ? 1 : 0);
  return locale.t('laps.seconds', { value });
}

/** "+8 s". Subtracts the rounded times, so that it agrees with the two that are shown beside it. */
export function formatDifference({ targetS, differenceS }: LapComparison, locale: Locale): string {
  const fractionDigits = targetS < TENTHS_BELOW_S ? 1 : 0;
  const roundTime = (timeS: number): number => Number(timeS.toFixed(fractionDigits));
  const value = locale.formatSigned(
    roundTime(targetS + differenceS) - roundTime(targetS),
    fractionDigits,
  );
  return locale.t('laps.seconds', { value });
}

function formatSpeed(speedKmh: number, locale: Locale): string {
  return locale.t('laps.speed', { value: locale.formatNumber(speedKmh, 1) });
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
  const parts = [t('laps.lapCount', { count: laps.length }), formatIntensity(meanLap, locale)];
  if (meanLap.comparison) {
    parts.push(t('laps.results.onTargetCount', { onTarget: onTargetCount, total: laps.length }));
  }
  return parts.join(' · ');
}

/** The screen reader's text of a lap: "Lap 2, 2:03, target 1:55, +8 s, too slow". */
export function describeLap(lap: LapAnalysis, lapNumber: number, locale: Locale): string {
  const { t } = locale;
  const { comparison } = lap;
  const comparisonParts = comparison
    ? [
        t('laps.run.target', { time: formatLapTime(comparison.targetS, locale) }),
        formatDifference(comparison, locale),
        t(`laps.run.${getVerdict(comparison)}`),
      ]
    : [t('laps.noMas')];
  return [
    t('laps.lap', { number: lapNumber }),
    formatLapTime(lap.timeS, locale),
    ...comparisonParts,
  ].join(', ');
}
