import type { Schemas } from '@chalkline/api';
import { findBestAttempt, rankScores, type ResultOf } from '@chalkline/domain';
import type { Locale } from '@/locales';

export type ScoresSettings = Schemas['ScoresSettings'];
export type ScorePayload = Schemas['ScorePayload'];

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

/** Returns the rank of `result` among `instanceResults`, in which a team counts once. */
export function findRank(
  result: ResultOf<'score'>,
  instanceResults: readonly ResultOf<'score'>[],
): { rank: number; total: number } | undefined {
  const getEntrantId = (row: ResultOf<'score'>): string => row.payload.teamId ?? row.studentId;
  const valueByEntrantId = new Map(
    instanceResults.map((row) => [getEntrantId(row), row.payload.value]),
  );
  const ranking = rankScores([...valueByEntrantId], ([, value]) => value, result.payload.direction);
  const rank = ranking.find(({ item: [id] }) => id === getEntrantId(result))?.rank;
  return rank === undefined ? undefined : { rank, total: ranking.length };
}
