import type { Schemas } from '@chalkline/api';
import type { ResultOf } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { shallowEqual } from 'react-redux';
import { getMembers, type ToolWriter } from '../shared';
import {
  getPoolMatches,
  getPoolStandings,
  type TournamentInstance,
  type TournamentState,
} from './tournamentState';

/**
 * Returns the changes that make each member's Result hold the team's current rank, so that a
 * tournament cut short by the bell still reaches the folders. A pool has no Results before its
 * first finished match, and a member who is not present gets no new one.
 */
export function buildResultChanges(
  tournament: TournamentState,
  resultByStudentId: ReadonlyMap<string, ResultOf<'tournament'>>,
  writer: ToolWriter<TournamentInstance>,
): RowChange[] {
  const { pools, teams, roster, settings } = tournament;
  return pools.flatMap((pool, poolIndex) => {
    const poolTeams = teams.filter((team) => pool.teamIds.includes(team.id));
    if (!getPoolMatches(tournament, pool).some((match) => match.status === 'done'))
      return poolTeams
        .flatMap((team) => team.studentIds)
        .filter((studentId) => resultByStudentId.has(studentId))
        .flatMap(writer.buildResultDeletion);

    const standings = getPoolStandings(tournament, pool);
    return poolTeams.flatMap((team) => {
      const standing = standings.find(({ teamId }) => teamId === team.id);
      if (!standing) return [];
      const payload: Schemas['TournamentPayload'] = {
        format: settings.format,
        teamName: team.name,
        rank: standing.rank,
        teamCount: standings.length,
        poolIndex: pools.length > 1 ? poolIndex : null,
      };
      return getMembers(team, roster)
        .filter(({ student, status }) => {
          const stored = resultByStudentId.get(student.id)?.payload;
          return stored
            ? !shallowEqual({ poolIndex: null, ...stored }, payload)
            : status === 'present';
        })
        .map(({ student }) => writer.buildResultChange(student.id, 'tournament', payload));
    });
  });
}
