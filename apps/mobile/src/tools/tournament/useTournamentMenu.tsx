import { scheduleMatches } from '@chalkline/domain';
import { router } from 'expo-router';
import { KeypadSheet } from '@/components/keypad';
import { useSheets, type MenuItem } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { useServices } from '@/hooks/useRuntime';
import { useInstanceTeams, useLateArrivalMenus } from '../shared';
import { buildStudentTeams, MAX_COURT_COUNT } from './tournamentDraft';
import type { TournamentContext, TournamentState } from './tournamentState';
import type { TournamentWriter } from './useTournamentWriter';

/** Returns the function that opens the menu of changes to a tournament in progress. */
export function useTournamentMenu(
  context: TournamentContext,
  writer: TournamentWriter,
): () => void {
  const { t } = useLocale();
  const sheets = useSheets();
  const { generateId } = useServices();
  const lateArrivalMenus = useLateArrivalMenus(useInstanceTeams(context), context.roster);

  const updateAndReschedule = (undoLabel: string, fields: Partial<TournamentState>): void => {
    const { pools, settings, matches } = { ...writer.getState(), ...fields };
    const isRoundRobin = settings.format === 'roundRobin';
    writer.update(undoLabel, {
      ...fields,
      matches: isRoundRobin ? scheduleMatches(pools, settings.courtCount, matches) : matches,
    });
  };

  /** The student joins the smallest pool, last: in a challenge, at the bottom. */
  const addTeamOfOne = (entry: RosterEntry): void => {
    const { pools, teams } = writer.getState();
    const newTeams = buildStudentTeams([entry], context);
    const [smallestPool] = [...pools].sort(
      (left, right) => left.teamIds.length - right.teamIds.length,
    );
    updateAndReschedule(entry.name, {
      teams: [...teams, ...newTeams],
      pools: pools.map((pool) =>
        pool === smallestPool
          ? { ...pool, teamIds: [...pool.teamIds, ...newTeams.map((team) => team.id)] }
          : pool,
      ),
    });
  };

  const addTeamMember = (entry: RosterEntry): void =>
    lateArrivalMenus.chooseTeam(entry, (team) =>
      writer.update(entry.name, {
        teams: writer.getState().teams.map((row) => (row.id === team.id ? team : row)),
      }),
    );

  const openCourtCountSheet = (): void => {
    const { settings } = writer.getState();
    sheets.open(
      <KeypadSheet
        title={t('tournament.courts')}
        message={settings.format === 'roundRobin' ? t('tournament.changeCourtsHint') : undefined}
        mode="integer"
        initialValue={settings.courtCount}
        min={1}
        max={MAX_COURT_COUNT}
        onSave={(courtCount) =>
          updateAndReschedule(t('tournament.undoCourts'), { settings: { ...settings, courtCount } })
        }
      />,
    );
  };

  const restartTournament = async (): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('tournament.restartTitle'),
      message: t('tournament.restartMessage'),
    });
    if (!isConfirmed) return;
    writer.deleteTournament();
    // A deleted Tournament row cannot be written again, and its id derives from the instance's.
    router.setParams({ instanceId: generateId() });
  };

  return () => {
    const isIndividual = writer.getState().settings.mode === 'individual';
    const lateArrivalItem: MenuItem = {
      label: t('savedTeams.addPlayer'),
      icon: 'account-plus-outline',
      onPress: () => lateArrivalMenus.chooseStudent(isIndividual ? addTeamOfOne : addTeamMember),
    };
    sheets.openMenu({
      title: t('tournament.options'),
      items: [
        ...(lateArrivalMenus.hasLateArrivals ? [lateArrivalItem] : []),
        { label: t('tournament.changeCourts'), icon: 'soccer-field', onPress: openCourtCountSheet },
        {
          label: t('tournament.restart'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => void restartTournament(),
        },
      ],
    });
  };
}
