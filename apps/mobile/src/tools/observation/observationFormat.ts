import {
  calculateObservationScore,
  MAX_STAR_COUNT,
  usesStars,
  type ObservationMode,
  type ObservationPayload,
} from '@chalkline/domain';
import type { Locale } from '@/locales';
import type { InstanceOf, ToolContext } from '../types';

export type ObservationContext = ToolContext<InstanceOf<'observation'>>;

export function getObservationTitle({ title }: { title?: string | null }, { t }: Locale): string {
  return title || t('observation.title');
}

/** "★★☆", or "✓ 4". */
export function formatMark(value: number, mode: ObservationMode): string {
  if (!usesStars(mode)) return `✓\u00A0${value}`;
  return '★'.repeat(Math.min(value, MAX_STAR_COUNT)).padEnd(MAX_STAR_COUNT, '☆');
}

/** "2.3/3", or "7 ticks". */
export function formatObservationScore(payload: ObservationPayload, locale: Locale): string {
  const score = calculateObservationScore(payload);
  return usesStars(payload.mode)
    ? `${locale.formatNumber(score)}/${MAX_STAR_COUNT}`
    : locale.t('observation.tickCount', { count: score });
}
