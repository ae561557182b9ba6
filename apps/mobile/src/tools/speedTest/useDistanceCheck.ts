import { buildTimedRunPayload, isPlausibleMas, type TimedProtocol } from '@chalkline/domain';
import { useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { formatDistance, formatSpeed } from '../shared';

/** Returns the function that accepts a plausible distance, and asks about any other. */
export function useDistanceCheck(): (
  protocol: TimedProtocol,
  distanceM: number,
) => Promise<boolean> {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  return async (protocol, distanceM) => {
    const { masKmh } = buildTimedRunPayload(protocol, distanceM);
    if (isPlausibleMas(masKmh)) return true;
    return sheets.confirm({
      title: t('speedTest.implausibleTitle', { distance: formatDistance(distanceM, locale) }),
      message: t('speedTest.implausibleMessage', { speed: formatSpeed(masKmh, locale) }),
      confirmLabel: t('speedTest.saveAnyway'),
      cancelLabel: t('speedTest.retype'),
    });
  };
}
