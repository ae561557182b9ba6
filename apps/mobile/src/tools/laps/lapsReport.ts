import { findLapTargetS, summarizeLaps, type ResultOf } from '@chalkline/domain';
import type { ReportCell, ReportColumn, ReportTable } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { Locale } from '@/locales';
import { buildTableReport, indexResultsByStudent } from '../shared';
import type { InstanceOf, ReportSource } from '../types';
import { formatDifference, formatLapTime, formatPace, type Pace } from './lapFormat';

const LAPS_PER_TABLE = 6;

interface NamedResult {
  name: string;
  result: ResultOf<'lap'>;
}

function buildSummaryTable(
  entries: readonly NamedResult[],
  pace: Pace,
  locale: Locale,
): ReportTable {
  const { t } = locale;
  const formatTime = (timeS: number | null | undefined): ReportCell =>
    timeS == null ? null : formatLapTime(timeS, pace, locale);
  return {
    type: 'table',
    columns: [
      { label: t('common.student') },
      { label: t('laps.paceTable.masColumn'), fractionDigits: 1 },
      { label: t('laps.setup.lapCount') },
      { label: t('laps.results.distanceColumn') },
      { label: t('laps.results.total'), align: 'right' },
      { label: t('laps.results.targetColumn'), align: 'right' },
      { label: t('laps.results.meanLap'), align: 'right' },
      { label: t('laps.results.masPercentColumn'), fractionDigits: 0 },
      { label: t('laps.results.onTarget') },
    ],
    rows: entries.map(({ name, result: { payload } }) => {
      const { laps, distanceM, totalS, meanLap, onTargetCount } = summarizeLaps(payload);
      return [
        name,
        payload.masKmh ?? null,
        laps.length,
        distanceM,
        formatTime(totalS),
        formatTime(findLapTargetS(payload)),
        formatTime(meanLap?.timeS),
        meanLap?.comparison?.achievedMasPercent ?? null,
        meanLap?.comparison ? onTargetCount : null,
      ];
    }),
  };
}

function countMaxLaps(entries: readonly NamedResult[]): number {
  return Math.max(0, ...entries.map(({ result }) => result.payload.lapTimesS.length));
}

/** Each lap with its difference, in as many tables as the page width requires. */
function buildLapTables(
  entries: readonly NamedResult[],
  pace: Pace,
  locale: Locale,
): ReportTable[] {
  const maxLapCount = countMaxLaps(entries);
  const summaries = entries.map(({ name, result }) => ({ name, ...summarizeLaps(result.payload) }));
  return Array.from({ length: Math.ceil(maxLapCount / LAPS_PER_TABLE) }, (_, tableIndex) => {
    const firstIndex = tableIndex * LAPS_PER_TABLE;
    const lapIndexes = [...Array(maxLapCount).keys()].slice(
      firstIndex,
      firstIndex + LAPS_PER_TABLE,
    );
    return {
      type: 'table',
      columns: [
        { label: locale.t('common.student') },
        ...lapIndexes.map((index) => ({ label: locale.t('laps.lap', { number: index + 1 }) })),
      ],
      rows: summaries
        .filter(({ laps }) => laps.length > firstIndex)
        .map(({ name, laps }) => [
          name,
          ...lapIndexes.map((index) => {
            const lap = laps[index];
            if (!lap) return null;
            const timeText = formatLapTime(lap.timeS, pace, locale);
            return lap.comparison
              ? `${timeText} (${formatDifference(lap.comparison, pace, locale)})`
              : timeText;
          }),
        ]),
    };
  });
}

/** The summary followed by every lap. Times are seconds, since a spreadsheet reads m:ss as hours. */
function buildCsvTable(entries: readonly NamedResult[], locale: Locale): ReportTable {
  const { t } = locale;
  const buildSecondsColumn = (label: string): ReportColumn => ({
    label: `${label} (s)`,
    fractionDigits: 1,
  });
  return {
    type: 'table',
    columns: [
      { label: t('common.student') },
      { label: t('laps.paceTable.masColumn'), fractionDigits: 1 },
      buildSecondsColumn(t('laps.results.targetColumn')),
      buildSecondsColumn(t('laps.results.total')),
      { label: t('laps.results.masPercentColumn'), fractionDigits: 0 },
      ...Array.from({ length: countMaxLaps(entries) }, (_, index) =>
        buildSecondsColumn(t('laps.lap', { number: index + 1 })),
      ),
    ],
    rows: entries.map(({ name, result: { payload } }) => {
      const { totalS, meanLap } = summarizeLaps(payload);
      return [
        name,
        payload.masKmh ?? null,
        findLapTargetS(payload),
        totalS,
        meanLap?.comparison?.achievedMasPercent ?? null,
        ...payload.lapTimesS,
      ];
    }),
  };
}

export function buildLapsReport(source: ReportSource<InstanceOf<'laps'>>): ExportableReport {
  const { locale } = source;
  const { settings } = source.instance;
  const resultByStudentId = indexResultsByStudent(source.results, 'lap');
  const entries = source.roster.flatMap(({ student, name }) => {
    const result = resultByStudentId.get(student.id);
    return result ? [{ name, result }] : [];
  });
  const lapTables = buildLapTables(entries, settings, locale);
  const report = buildTableReport(
    source,
    `${locale.t('laps.title')} · ${formatPace(settings, locale)}`,
    buildSummaryTable(entries, settings, locale),
    lapTables.length > 0
      ? [{ type: 'heading', text: locale.t('laps.results.lapsHeading') }, ...lapTables]
      : [],
  );
  return { ...report, csvTable: buildCsvTable(entries, locale) };
}
