import { filterResults } from '@chalkline/domain';
import type { ExportableReport } from '@/hooks/useReportExport';
import { buildTableReport } from '../shared';
import type { InstanceOf, ReportSource } from '../types';
import { getScoreTitle, rankResults } from './scoreFormat';

export function buildScoresReport(source: ReportSource<InstanceOf<'scores'>>): ExportableReport {
  const { settings } = source.instance;
  const { t } = source.locale;
  const nameByStudentId = new Map(source.roster.map(({ student, name }) => [student.id, name]));
  const attemptIndexes = settings.attemptCount > 1 ? [...Array(settings.attemptCount).keys()] : [];
  return buildTableReport(source, getScoreTitle(settings, source.locale), {
    columns: [
      { label: t('common.rankColumn'), align: 'center' },
      { label: t('common.student') },
      ...attemptIndexes.map((index) => ({
        label: t('scores.attempt', { number: index + 1 }),
        align: 'right' as const,
      })),
      { label: t(`scores.units.${settings.unit}`), align: 'right' },
    ],
    rows: rankResults(filterResults(source.results, 'score'), settings.direction).map(
      ({ item, rank }) => [
        rank,
        nameByStudentId.get(item.studentId) ?? '',
        ...attemptIndexes.map((index) => item.payload.attempts[index] ?? null),
        item.payload.value,
      ],
    ),
  });
}
