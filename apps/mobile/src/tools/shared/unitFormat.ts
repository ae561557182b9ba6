import type { Locale } from '@/locales';

/** "12.5 km/h" */
export function formatSpeed(speedKmh: number, { t, formatNumber }: Locale): string {
  return t('common.speed', { value: formatNumber(speedKmh, 1) });
}

/** "2,400 m" */
export function formatDistance(distanceM: number, { t, formatNumber }: Locale): string {
  return t('common.metres', { value: formatNumber(distanceM) });
}
