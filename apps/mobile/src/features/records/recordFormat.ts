import type { ExemptionRow, ResultRow, SwimStepRow } from '@chalkline/api';
import {
  calculateVo2max,
  countValidatedSteps,
  getLatestMas,
  SWIM_STEP_COUNT,
} from '@chalkline/domain';
import type { Locale } from '@/locales';
import type { Tone } from '@/theme';

interface RecordMetric {
  label: string;
  value: string;
  unit: string;
  tone: Tone;
}

/** The headline figures of one student, on screen and in print. */
export function buildRecordMetrics(
  results: readonly ResultRow[],
  swimSteps: readonly SwimStepRow[],
  { t, formatNumber }: Locale,
): RecordMetric[] {
  const masKmh = getLatestMas(results);
  const stepCount = countValidatedSteps(swimSteps);
  return [
    {
      label: t('records.mas'),
      value: masKmh === null ? '–' : formatNumber(masKmh, 1),
      unit: t('common.speedUnit'),
      tone: masKmh === null ? 'neutral' : 'accent',
    },
    {
      label: t('records.vo2max'),
      value: masKmh === null ? '–' : formatNumber(calculateVo2max(masKmh), 1),
      unit: t('records.vo2maxUnit'),
      tone: masKmh === null ? 'neutral' : 'info',
    },
    {
      label: t('records.swimming'),
      value: `${stepCount}/${SWIM_STEP_COUNT}`,
      unit: t(stepCount === SWIM_STEP_COUNT ? 'records.swimmingValidated' : 'records.steps'),
      tone: stepCount === 0 ? 'neutral' : 'success',
    },
  ];
}

/** Returns the status and dates of `exemptions`, latest first. */
export function describeExemptions(
  exemptions: readonly ExemptionRow[],
  { t, formatDate }: Locale,
): { id: string; dates: string; status: string; reason: string | null }[] {
  return [...exemptions]
    .sort((left, right) => right.fromDate.localeCompare(left.fromDate))
    .map(({ id, fromDate, toDate, kind, reason }) => ({
      id,
      dates:
        fromDate === toDate
          ? formatDate(toDate, 'medium')
          : `${formatDate(fromDate, 'medium')} – ${formatDate(toDate, 'medium')}`,
      status: t(`common.attendance.${kind ?? 'excused'}`),
      reason: reason || null,
    }));
}
