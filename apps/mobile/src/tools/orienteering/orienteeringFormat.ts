import {
  summarizeRuns,
  type Course,
  type OrienteeringMode,
  type OrienteeringPayload,
  type OrienteeringSummary,
} from '@chalkline/domain';
import type { Locale } from '@/locales';

const ERROR_STATUSES = ['missed', 'outOfOrder', 'wrong'] as const;

/** "31 → 35 → 32" on a set course, otherwise "31, 35, 32". */
export function formatCourseCodes(course: Course, mode: OrienteeringMode): string {
  return course.controls.map(({ code }) => code).join(mode === 'setCourse' ? ' → ' : ', ');
}

/** "40 pts" in a relay score, otherwise "4/6". */
export function formatScore(payload: OrienteeringPayload, { t }: Locale): string {
  const { points, foundCount, controlCount } = summarizeRuns(payload);
  return payload.mode === 'relayScore'
    ? t('orienteering.points', { count: points })
    : `${foundCount}/${controlCount}`;
}

/** ["Over the limit", "Missed: 32, 35"] */
export function listRemarks(summary: OrienteeringSummary, { t }: Locale): string[] {
  const errorRemarks = ERROR_STATUSES.flatMap((status) => {
    const codes = summary.errors
      .filter((error) => error.status === status)
      .map(({ control }) => control.code);
    const values = { label: t(`orienteering.statuses.${status}`), codes: codes.join(', ') };
    return codes.length > 0 ? [t('orienteering.labelledCodes', values)] : [];
  });
  return summary.exceedsTimeLimit ? [t('orienteering.overLimit'), ...errorRemarks] : errorRemarks;
}

/** "12:41 · Missed: 32" */
export function formatOutcome(summary: OrienteeringSummary, locale: Locale): string {
  const timeText = summary.isFinished
    ? locale.formatDuration(summary.durationS)
    : locale.t('orienteering.notFinished');
  return [timeText, ...listRemarks(summary, locale)].join(' · ');
}

export function formatCourseNames({ runs }: OrienteeringPayload): string {
  return runs.map((run) => run.courseName).join(', ');
}
