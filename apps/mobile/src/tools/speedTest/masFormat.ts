import type { Schemas } from '@chalkline/api';
import { isProgressive, PROGRESSIVE_PROTOCOLS, type SpeedTestProtocol } from '@chalkline/domain';
import type { Locale } from '@/locales';
import { formatDistance } from '../shared';
import type { SpeedTestContext } from './speedTestSettings';

type MasPayload = Schemas['MasPayload'];

/** "2,400 m · VO₂max 42.0", or "Stage 8 · VO₂max 40.3". */
export function formatMasDetail({ stage, distanceM, vo2max }: MasPayload, locale: Locale): string {
  const { t, formatNumber } = locale;
  return [
    stage != null && t('speedTest.stageNumber', { number: stage }),
    distanceM != null && formatDistance(distanceM, locale),
    t('speedTest.vo2maxValue', { value: formatNumber(vo2max, 1) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "5e B · VAMEVAL · 20 m" */
export function formatTestOverline(
  { classRow }: SpeedTestContext,
  protocol: SpeedTestProtocol,
  locale: Locale,
): string {
  const parts = [classRow.name, locale.t(`speedTest.protocols.${protocol}`)];
  if (isProgressive(protocol)) {
    parts.push(formatDistance(PROGRESSIVE_PROTOCOLS[protocol].markerDistanceM, locale));
  }
  return parts.join(' · ');
}
