import { calculateMasChange, isProgressive, type ResultOf } from '@chalkline/domain';
import type { ReportCell } from '@chalkline/reports';
import { selectChildRows } from '@chalkline/sync';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { RosterEntry } from '@/hooks/useRoster';
import type { Locale } from '@/locales';
import { buildTableReport, indexResultsByStudent } from '../shared';
import type { ReportSource } from '../types';
import {
  filterListedStudents,
  isUnrated,
  type SpeedTestInstance,
  type SpeedTestSettings,
} from './speedTestSettings';

export function summarizeMas(
  results: readonly ResultOf<'mas'>[],
): { averageKmh: number; bestKmh: number } | null {
  const speeds = results.map(({ payload }) => payload.masKmh);
  if (speeds.length === 0) return null;
  const totalKmh = speeds.reduce((sum, speed) => sum + speed, 0);
  return { averageKmh: totalKmh / speeds.length, bestKmh: Math.max(...speeds) };
}

export function getMissingResultLabel(
  { student, status }: RosterEntry,
  settings: SpeedTestSettings,
  { t }: Locale,
): string {
  if (status !== 'present') return t(`common.attendance.${status}`);
  return isUnrated(settings, student.id) ? t('tools.noMas') : t('speedTest.noResult');
}

export function buildSpeedTestReport(source: ReportSource<SpeedTestInstance>): ExportableReport {
  const { locale, state } = source;
  const { t } = locale;
  const { settings } = source.instance;
  const hasStages = isProgressive(settings.protocol);
  const resultByStudentId = indexResultsByStudent(source.results, 'mas');

  const buildRow = (entry: RosterEntry): ReportCell[] => {
    const result = resultByStudentId.get(entry.student.id);
    if (!result) {
      return [entry.name, getMissingResultLabel(entry, settings, locale), null, null, null];
    }
    const { stage, distanceM, masKmh, vo2max } = result.payload;
    const changeKmh = calculateMasChange(
      result,
      selectChildRows(state, 'result', result.studentId),
    );
    return [entry.name, stage ?? distanceM ?? null, masKmh, vo2max, changeKmh];
  };

  const title = `${t('speedTest.name')} · ${t(`speedTest.protocols.${settings.protocol}`)}`;
  return buildTableReport(source, title, {
    columns: [
      { label: t('common.student') },
      { label: t(`speedTest.reportColumns.${hasStages ? 'stage' : 'distance'}`), align: 'right' },
      ...(['mas', 'vo2max', 'change'] as const).map((column) => ({
        label: t(`speedTest.reportColumns.${column}`),
        align: 'right' as const,
        fractionDigits: 1,
      })),
    ],
    rows: filterListedStudents(source.roster, settings).map(buildRow),
  });
}
