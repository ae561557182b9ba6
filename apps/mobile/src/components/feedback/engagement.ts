import { ENGAGEMENT_KEYS, getEngagementKey, type EngagementKey } from '@chalkline/domain';
import type { Locale } from '@/locales';
import type { Tone } from '@/theme';

const TONE_BY_KEY: Record<EngagementKey, Tone> = {
  notEngaged: 'danger',
  partial: 'warning',
  engaged: 'info',
  exemplary: 'success',
};

export interface EngagementOption {
  level: number;
  label: string;
  color: Tone;
}

export function getEngagementOption(level: number, { t }: Locale): EngagementOption {
  const key = getEngagementKey(level);
  return { level, label: t(`summary.levels.${key}`), color: TONE_BY_KEY[key] };
}

export function listEngagementOptions(locale: Locale): EngagementOption[] {
  return ENGAGEMENT_KEYS.map((_, index) => getEngagementOption(index + 1, locale));
}
