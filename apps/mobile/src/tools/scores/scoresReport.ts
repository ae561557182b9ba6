import type { ExportableReport } from '@/hooks/useReportExport';
import { buildTableReport, indexResultsByStudent, selectInstanceTeams } from '../shared';
import type { InstanceOf, ReportSource } from '../types';
import { buildEntrants, rankEntrants } from './scoreEntrants';
import { getScoreTitle } from './scoreFormat';

export function buildScoresReport(source: ReportSource<InstanceOf<'scores'>>): ExportableReport {
  const { instance, roster, locale } = source;
  const { settings } = instance;
  const { t } = locale;
  const isTeamMode = settings.mode === 'team';
  const entrants = buildEntrants({
    settings,
    roster,
    teams: selectInstanceTeams(source.state, instance),
    resultByStudentId: indexResultsByStudent(source.results, 'score'),
    locale,
  });
  const attemptIndexes = settings.attemptCount > 1 ? [...Array(settings.attemptCount).keys()] : [];
  return buildTableReport(source, getScoreTitle(settings, locale), {
    columns: [
      { label: t('common.rankColumn'), align: 'center' },
      { label: t(isTeamMode ? 'savedTeams.team' : 'common.student') },
      ...(isTeamMode ? [{ label: t('common.students') }] : []),
      ...attemptIndexes.map((index) => ({
        label: t('scores.attempt', { number: index + 1 }),
        align: 'right' as const,
      })),
      { label: t(`scores.units.${settings.unit}`), align: 'right' },
    ],
    rows: rankEntrants(entrants, settings.direction).map(({ item, rank }) => [
      rank,
      item.name,
      ...(isTeamMode ? [item.memberNames ?? null] : []),
      ...attemptIndexes.map((index) => item.payload.attempts[index] ?? null),
      item.payload.value,
    ]),
  });
}
