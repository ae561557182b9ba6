import { findLapTargetS, type MasGroup } from '@chalkline/domain';
import type { ReportCell, ReportColumn, ReportTable } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import { joinNames } from '@/hooks/useRoster';
import { buildTableReport } from '../shared';
import type { ReportSource } from '../types';
import { formatLapTime, formatPace, type LapsSettings } from './lapFormat';
import type { Runner } from './latestMas';

const DEFAULT_SPLIT_COUNT = 6;
const MAX_SPLIT_COUNT = 10;
const COMPARED_MAS_PERCENTS = [60, 70, 80, 90, 100, 110, 120];

/** Each MAS group's cumulative time at each lap, then its lap time at other percentages of MAS. */
export function buildPaceReport(
  source: Pick<ReportSource, 'classRow' | 'session' | 'locale'>,
  settings: LapsSettings,
  groups: readonly MasGroup<Runner>[],
): ExportableReport {
  const { locale } = source;
  const { t } = locale;
  const splitCount = Math.min(MAX_SPLIT_COUNT, settings.lapCount ?? DEFAULT_SPLIT_COUNT);
  const lapNumbers = Array.from({ length: splitCount }, (_, index) => index + 1);
  const masColumn: ReportColumn = { label: t('laps.paceTable.masColumn'), fractionDigits: 1 };
  const buildTimeColumn = (label: string): ReportColumn => ({ label, align: 'right' });
  const formatTarget = (masKmh: number | null, masPercent: number, lapCount = 1): ReportCell => {
    const targetS = findLapTargetS({ ...settings, masKmh, masPercent });
    return targetS === null ? null : formatLapTime(targetS * lapCount, settings, locale);
  };

  const comparisonTable: ReportTable = {
    type: 'table',
    columns: [
      masColumn,
      ...COMPARED_MAS_PERCENTS.map((value) => buildTimeColumn(t('laps.percent', { value }))),
    ],
    rows: groups
      .filter(({ masKmh }) => masKmh !== null)
      .map(({ masKmh }) => [
        masKmh,
        ...COMPARED_MAS_PERCENTS.map((masPercent) => formatTarget(masKmh, masPercent)),
      ]),
  };
  return buildTableReport(
    source,
    `${t('laps.paceTable.title')} · ${formatPace(settings, locale)}`,
    {
      columns: [
        masColumn,
        { label: t('common.students') },
        { label: t('laps.paceTable.speedColumn'), fractionDigits: 1 },
        ...lapNumbers.map((number) => buildTimeColumn(t('laps.lap', { number }))),
      ],
      rows: groups.map(({ masKmh, students }) => [
        masKmh ?? t('tools.noMas'),
        joinNames(students),
        masKmh && (masKmh * settings.masPercent) / 100,
        ...lapNumbers.map((lapCount) => formatTarget(masKmh, settings.masPercent, lapCount)),
      ]),
    },
    comparisonTable.rows.length > 0
      ? [{ type: 'heading', text: t('laps.paceTable.otherPacesHeading') }, comparisonTable]
      : [],
  );
}
