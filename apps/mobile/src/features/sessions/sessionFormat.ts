import type { ResultRow, SessionRow, ToolInstanceRow } from '@chalkline/api';
import type { Locale } from '@/locales';
import { findTool, RESULT_DEFINITIONS } from '@/tools/registry';

export function getSessionTitle({ activity }: SessionRow, { t }: Locale): string {
  return activity || t('sessions.untitled');
}

/** "24 min", "1 h 05 min" */
export function formatMinutes(totalMinutes: number, { t }: Locale): string {
  if (totalMinutes < 60) return t('sessions.minutes', { minutes: totalMinutes });
  return t('sessions.hoursAndMinutes', {
    hours: Math.floor(totalMinutes / 60),
    minutes: String(totalMinutes % 60).padStart(2, '0'),
  });
}

/** Falls back on the tool's id for an instance from a newer version of the app. */
export function getInstanceTitle(instance: ToolInstanceRow, locale: Locale): string {
  return findTool(instance.tool)?.getInstanceTitle(instance, locale) ?? instance.tool;
}

/** Completes a deletion's `message` with what happens to the students' `results`. */
export function appendResultImpact(
  message: string,
  results: readonly ResultRow[],
  locale: Locale,
): string {
  const { t } = locale;
  const definitions = RESULT_DEFINITIONS.filter(({ tool }) =>
    results.some((result) => result.tool === tool),
  );
  return [
    message,
    results.length > 0 && t('sessions.deletion.results', { count: results.length }),
    ...definitions.map((definition) => definition.getDeletionNote?.(locale)),
    t('sessions.deletion.irreversible'),
  ]
    .filter(Boolean)
    .join(' ');
}
