import { buildMasMarkers, summarizeLaps, type LapPayload } from '@chalkline/domain';
import type { Locale } from '@/locales';
import type { Tone } from '@/theme';
import { getLapTone } from './lapFormat';

interface LapChart {
  title: string;
  fractionDigits: number;
  points: { label: string; value: number; valueText: string; tone?: Tone }[];
  /** Round percentages of MAS; empty for a student who has no MAS. */
  markers: { label: string; value: number }[];
}

/** Plots each lap as a percentage of MAS, or as a speed when the student has no MAS. */
export function buildLapChart(payload: LapPayload, locale: Locale): LapChart {
  const { t, formatNumber } = locale;
  const fractionDigits = payload.masKmh ? 0 : 1;
  const points = summarizeLaps(payload).laps.map((lap, index) => {
    const value = lap.comparison?.achievedMasPercent ?? lap.speedKmh;
    return {
      label: t('laps.shortLap', { number: index + 1 }),
      value,
      valueText: formatNumber(value, fractionDigits),
      tone: getLapTone(lap),
    };
  });
  const markerValues = payload.masKmh
    ? buildMasMarkers([payload.masPercent, ...points.map((point) => point.value)])
    : [];
  return {
    title: t(payload.masKmh ? 'laps.results.chartPercent' : 'laps.results.chartSpeed'),
    fractionDigits,
    points,
    markers: markerValues.map((value) => ({ label: t('laps.percent', { value }), value })),
  };
}
