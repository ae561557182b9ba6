import {
  countValidatedSteps,
  getLatestMas,
  SWIM_STEP_COUNT,
  type StudentHistory,
} from '@chalkline/domain';
import type { Locale } from '@/locales';

/** "MAS 12.5 km/h · Swimming 9/10" */
export function describeHistory(history: StudentHistory, { t, formatNumber }: Locale): string {
  const masKmh = getLatestMas(history.masResults);
  const validated = countValidatedSteps(history.swimSteps);
  const parts = [
    masKmh !== null && t('common.masSpeed', { value: formatNumber(masKmh, 1) }),
    validated > 0 && t('classCopy.swimming', { validated, total: SWIM_STEP_COUNT }),
  ];
  return parts.filter(Boolean).join(' · ') || t('classCopy.noHistory');
}
