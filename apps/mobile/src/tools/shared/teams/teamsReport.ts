import type { TeamRow } from '@chalkline/api';
import type { ReportBlock } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { RosterEntry } from '@/hooks/useRoster';
import type { ReportSource } from '../../types';
import { buildTableReport } from '../tableReport';
import { getPresentMembers } from './teamRows';

type Team = Pick<TeamRow, 'name' | 'studentIds'>;

/** One column of present members for each team. */
export function buildTeamListsBlock(
  teams: readonly Team[],
  roster: readonly RosterEntry[],
): ReportBlock {
  return {
    type: 'lists',
    lists: teams.map((team) => ({
      title: team.name,
      items: getPresentMembers(team, roster).map((entry) => entry.name),
    })),
  };
}

/** Prints the teams side by side; the CSV export has one row for each student. */
export function buildTeamsReport(
  source: Pick<ReportSource, 'classRow' | 'session' | 'roster' | 'locale'>,
  title: string,
  teams: readonly Team[],
): ExportableReport {
  const { roster, locale } = source;
  const tableReport = buildTableReport(source, title, {
    columns: [{ label: locale.t('savedTeams.team') }, { label: locale.t('common.student') }],
    rows: teams.flatMap((team) =>
      getPresentMembers(team, roster).map((entry) => [team.name, entry.name]),
    ),
  });
  return { ...tableReport, sections: [{ blocks: [buildTeamListsBlock(teams, roster)] }] };
}
