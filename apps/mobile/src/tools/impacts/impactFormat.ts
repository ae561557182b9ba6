import type { Accuracy } from '@chalkline/domain';
import type { Locale } from '@/locales';

export function getImpactsTitle({ title }: { title?: string | null }, { t }: Locale): string {
  return title || t('impacts.title');
}

/** "75%", or a dash if there is no shot. */
export function formatAccuracy({ percent }: Accuracy, { t }: Locale): string {
  return percent === null ? '–' : t('impacts.percent', { value: percent });
}
