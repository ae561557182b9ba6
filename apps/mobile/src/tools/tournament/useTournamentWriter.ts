import { selectInstanceResults, selectRow, type RowChange } from '@chalkline/sync';
import { useAppStore } from '@/hooks/useAppStore';
import { buildTeamChanges, indexResultsByStudent, useToolWriter } from '../shared';
import { buildResultChanges } from './tournamentResults';
import {
  selectTournamentState,
  type TournamentContext,
  type TournamentInstance,
  type TournamentState,
} from './tournamentState';

export interface TournamentWriter {
  /** Reads the store, so that a sheet opened earlier acts on the current rows. */
  getState: () => TournamentState;
  /** Records, as one undo entry, the rows in which `fields` differ and the Results that follow. */
  update: (undoLabel: string, fields: Partial<TournamentState>) => void;
  /** Brings the Results up to date with attendance and with matches scored on another device. */
  refreshResults: () => void;
  deleteTournament: () => void;
}

export function useTournamentWriter(
  context: TournamentContext,
  instance: TournamentInstance,
): TournamentWriter {
  const store = useAppStore();
  const writer = useToolWriter(context);
  const getResults = () =>
    indexResultsByStudent(selectInstanceResults(store.getState(), instance.id), 'tournament');
  const getState = (): TournamentState => {
    const stored = selectRow(store.getState(), 'toolInstance', instance.id);
    const current = stored?.tool === 'tournament' ? stored : instance;
    return selectTournamentState(store.getState(), current, context.roster);
  };

  return {
    getState,
    update(undoLabel, fields) {
      const current = getState();
      const next = { ...current, ...fields };
      const removedMatches = current.matches
        .filter((match) => !next.matches.some(({ id }) => id === match.id))
        .map((match) => ({ ...match, deleted: true }));
      const changedMatches = next.matches.filter((match) => !current.matches.includes(match));
      writer.record(undoLabel, [
        ...(fields.settings ? [writer.buildInstanceChange({ settings: fields.settings })] : []),
        ...buildTeamChanges(next.teams.filter((team) => !current.teams.includes(team))),
        ...next.pools
          .filter((pool) => !current.pools.includes(pool))
          .map((row): RowChange => ({ table: 'tournament', row })),
        ...[...changedMatches, ...removedMatches].map((row): RowChange => ({
          table: 'match',
          row,
        })),
        ...buildResultChanges(next, getResults(), writer),
      ]);
    },
    refreshResults: () =>
      writer.writeUnlessDeleted(buildResultChanges(getState(), getResults(), writer)),
    deleteTournament() {
      const { pools, teams } = getState();
      const ownTeams = teams.filter((team) => team.toolInstanceId === instance.id);
      writer.write([
        ...[...getResults().keys()].flatMap(writer.buildResultDeletion),
        ...buildTeamChanges(ownTeams.map((team) => ({ ...team, deleted: true }))),
        ...pools.map((pool): RowChange => ({
          table: 'tournament',
          row: { ...pool, deleted: true },
        })),
        { table: 'toolInstance', row: { ...instance, deleted: true } },
      ]);
    },
  };
}
