import type { TournamentRow } from '@chalkline/api';
import { sortChallenges } from '@chalkline/domain';
import type { ReportBlock, ReportTable } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { Locale } from '@/locales';
import { buildTableReport, buildTeamListsBlock } from '../shared';
import type { ReportSource } from '../types';
import {
  formatMatchName,
  formatMatchScore,
  formatPoolName,
  getTeamDisplay,
  listRounds,
  STANDING_COLUMNS,
} from './tournamentFormat';
import {
  getPoolStandings,
  selectTournamentState,
  type TournamentInstance,
  type TournamentState,
} from './tournamentState';

function buildStandingsTable(
  tournament: TournamentState,
  pools: readonly TournamentRow[],
  locale: Locale,
): ReportTable {
  const { t } = locale;
  const { format, mode } = tournament.settings;
  // Points do not decide a challenge.
  const columns = STANDING_COLUMNS.filter((key) => format === 'roundRobin' || key !== 'points');
  const hasPoolColumn = pools.length > 1;
  return {
    type: 'table',
    columns: [
      ...(hasPoolColumn ? [{ label: t('tournament.report.pool') }] : []),
      { label: t('common.rankColumn'), align: 'center' },
      { label: t(mode === 'team' ? 'savedTeams.team' : 'common.student') },
      ...columns.map((key) => ({ label: t(`tournament.columns.${key}`) })),
    ],
    rows: pools.flatMap((pool, poolIndex) =>
      getPoolStandings(tournament, pool).map((standing) => [
        ...(hasPoolColumn ? [formatPoolName(poolIndex, locale)] : []),
        standing.rank,
        getTeamDisplay(tournament, standing.teamId, locale).name,
        ...columns.map((key) => standing[key]),
      ]),
    ),
  };
}

function buildFixturesTable(
  tournament: TournamentState,
  pool: TournamentRow,
  locale: Locale,
): ReportTable {
  const { t } = locale;
  const rounds =
    tournament.settings.format === 'roundRobin'
      ? listRounds(tournament, pool, locale)
      : [{ matches: sortChallenges(tournament.matches), round: null, byeText: undefined }];
  return {
    type: 'table',
    columns: [
      { label: t('tournament.report.round'), align: 'center' },
      { label: t('tournament.report.court'), align: 'center' },
      { label: t('tournament.report.match') },
      { label: t('tournament.report.score'), align: 'center' },
    ],
    rowHeight: tournament.settings.format === 'roundRobin' ? 'tall' : 'normal',
    rows: rounds.flatMap(({ round, matches, byeText }) => [
      ...matches.map((match) => [
        match.round,
        match.courtNumber ?? null,
        formatMatchName(tournament, match, locale),
        match.status === 'done' ? (formatMatchScore(match) ?? null) : null,
      ]),
      ...(byeText ? [[round, null, byeText, null]] : []),
    ]),
  };
}

/** One page for each pool, to leave at its court. The CSV export holds the standings. */
export function buildTournamentReport(source: ReportSource<TournamentInstance>): ExportableReport {
  const { locale, roster } = source;
  const { t } = locale;
  const tournament = selectTournamentState(source.state, source.instance, roster);
  const { pools, teams, settings, matches } = tournament;
  const title = `${t('tournament.name')} · ${t(`tournament.formats.${settings.format}`)}`;

  const sections = pools.map((pool, poolIndex) => {
    const blocks: ReportBlock[] = [
      { type: 'heading', text: t('tournament.views.standings') },
      buildStandingsTable(tournament, [pool], locale),
    ];
    if (matches.length > 0) {
      blocks.push(
        { type: 'heading', text: t('tournament.report.fixtures') },
        buildFixturesTable(tournament, pool, locale),
      );
    }
    if (settings.mode === 'team') {
      const poolTeams = teams.filter((team) => pool.teamIds.includes(team.id));
      blocks.push(
        { type: 'heading', text: t('savedTeams.label') },
        buildTeamListsBlock(poolTeams, roster),
      );
    }
    return {
      title: pools.length > 1 ? `${title} · ${formatPoolName(poolIndex, locale)}` : title,
      blocks,
    };
  });
  return {
    ...buildTableReport(source, title, buildStandingsTable(tournament, pools, locale)),
    sections,
  };
}
