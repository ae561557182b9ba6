import type { TeamRow } from '@chalkline/api';
import { useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, type RosterEntry } from '@/hooks/useRoster';
import { getPresentMembers, getUnassignedStudents } from './teamRows';

interface LateArrivalMenus {
  /** Whether a present student is in no team. */
  hasLateArrivals: boolean;
  chooseStudent: (onSelect: (entry: RosterEntry) => void) => void;
  /** `onSelect` receives the chosen team with the student added. */
  chooseTeam: (entry: RosterEntry, onSelect: (team: TeamRow) => void) => void;
}

/** The menus with which a student joins the teams of a tool that has already started. */
export function useLateArrivalMenus(
  teams: readonly TeamRow[],
  roster: readonly RosterEntry[],
): LateArrivalMenus {
  const { t } = useLocale();
  const sheets = useSheets();
  const lateArrivals = filterPresent(getUnassignedStudents(teams, roster));
  return {
    hasLateArrivals: lateArrivals.length > 0,
    chooseStudent: (onSelect) =>
      sheets.openMenu({
        title: t('savedTeams.addPlayer'),
        items: lateArrivals.map((entry) => ({
          label: entry.name,
          icon: 'account-plus-outline',
          onPress: () => onSelect(entry),
        })),
      }),
    chooseTeam: ({ student, name }, onSelect) =>
      sheets.openMenu({
        title: t('savedTeams.addPlayerTo', { name }),
        items: teams.map((team) => ({
          label: team.name,
          description: t('savedTeams.playerCount', {
            count: getPresentMembers(team, roster).length,
          }),
          icon: 'tshirt-crew-outline',
          onPress: () => onSelect({ ...team, studentIds: [...team.studentIds, student.id] }),
        })),
      }),
  };
}
