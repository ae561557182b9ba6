import type { Schemas } from '@chalkline/api';
import { findBestAttempt, rankScores, type Ranked, type ResultOf } from '@chalkline/domain';
import type { Locale } from '@/locales';

export type ScoresSettings = Schemas['ScoresSettings'];
type ScorePayload = Schemas['ScorePayload'];

export function getScoreTitle({ title }: { title: string }, { t }: Locale): string {
  return title || t('scores.name');
}

export function formatScore(value: number, unit: ScorePayload['unit'], locale: Locale): string {
  if (unit === 'seconds' && value >= 60) {
    const [, decimals = ''] = String(value).split('.');
    return locale.formatDuration(value, Math.min(2, decimals.length));
  }
  const fractionDigits = unit === 'metres' && !Number.isInteger(value) ? 2 : undefined;
  return locale.t(`scores.values.${unit}`, { value: locale.formatNumber(value, fractionDigits) });
}

/** Returns null when no attempt has a value. */
export function buildScorePayload(
  { title, unit, direction }: Pick<ScorePayload, 'title' | 'unit' | 'direction'>,
  attempts: (number | null)[],
): ScorePayload | null {
  const value = findBestAttempt(attempts, direction);
  return value === null ? null : { title, unit, direction, attempts, value };
}

export function rankResults(
  results: readonly ResultOf<'score'>[],
  direction: ScorePayload['direction'],
): Ranked<ResultOf<'score'>>[] {
  return rankScores(results, (result) => result.payload.value, direction);
}
