import type { TeamRow } from '@chalkline/api';
import {
  addMember,
  deriveTeamId,
  equalizeTeamSizes,
  moveMember,
  optimizeTeams,
  swapMembers,
} from '@chalkline/domain';
import { useToast } from '@/components/ToastHost';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, joinNames, type RosterEntry } from '@/hooks/useRoster';
import {
  BIB_COLORS,
  buildTeamChanges,
  copyTeams,
  findBibColor,
  useInstanceTeams,
  useToolWriter,
  type BibColor,
  type TeamInput,
} from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import {
  applyLineups,
  buildLineups,
  getLineups,
  type Lineups,
  type TeamsSettings,
} from './lineups';

export type TeamsContext = ToolContext<InstanceOf<'teams'>>;

interface TeamActions {
  /** Distributes the present students again. The remaining teams keep their name and colour. */
  build: (settings: TeamsSettings) => void;
  reuse: (savedTeams: readonly TeamRow[]) => void;
  setBalanceSexes: (balanceSexes: boolean) => void;
  optimize: () => void;
  move: (entry: RosterEntry, teamId: string) => void;
  swap: (first: RosterEntry, second: RosterEntry) => void;
  addLateArrivals: (entries: readonly RosterEntry[]) => void;
  /** A team that already has `color` takes the edited team's former colour. */
  edit: (team: TeamRow, name: string, color: BibColor | undefined) => void;
}

export function useTeamActions(context: TeamsContext, settings: TeamsSettings): TeamActions {
  const { t } = useLocale();
  const showToast = useToast();
  const writer = useToolWriter(context);
  const teams = useInstanceTeams(context);
  const { roster, instanceId, session } = context;
  const lineups = getLineups(teams, roster);
  const getColorName = (color: BibColor): string => t(`savedTeams.colors.${color}`);

  /** Returns whether any team changed. */
  const recordLineups = (undoLabel: string, nextLineups: Lineups): boolean => {
    const changedTeams = applyLineups(teams, nextLineups, roster);
    if (changedTeams.length > 0) writer.record(undoLabel, buildTeamChanges(changedTeams));
    return changedTeams.length > 0;
  };

  /** One empty team for each bib colour that no team has. */
  const listUnusedTeams = (): TeamInput[] => {
    const unusedIds = BIB_COLORS.map((_, index) => deriveTeamId(instanceId, index)).filter(
      (id) => !teams.some((team) => team.id === id),
    );
    const unusedColors = BIB_COLORS.filter((color) => !teams.some((team) => team.color === color));
    return unusedColors.flatMap((color, index) => {
      const id = unusedIds[index];
      const parents = { sessionId: session.id, toolInstanceId: instanceId };
      return id ? [{ id, ...parents, name: getColorName(color), color, studentIds: [] }] : [];
    });
  };

  /** A team that is named after its colour is renamed with it. */
  const recolorTeam = (team: TeamInput, color: BibColor | undefined): TeamInput => {
    const formerColor = findBibColor(team);
    const hasColorName = formerColor !== undefined && team.name === getColorName(formerColor);
    return { ...team, color, name: color && hasColorName ? getColorName(color) : team.name };
  };

  return {
    build(nextSettings) {
      const students = filterPresent(roster).map((entry) => entry.student);
      const { teamCount } = nextSettings;
      if (students.length < teamCount) {
        showToast(t('teams.tooFewStudents', { count: students.length, teamCount }), 'danger');
        return;
      }
      const nextLineups = buildLineups(students, nextSettings);
      const builtTeams = [...teams, ...listUnusedTeams()]
        .slice(0, teamCount)
        .map((team, index) => ({
          ...team,
          studentIds: (nextLineups[index] ?? []).map((student) => student.id),
        }));
      const removedTeams = teams.slice(teamCount).map((team) => ({ ...team, deleted: true }));
      const changes = [
        writer.buildInstanceChange({ settings: nextSettings }),
        ...buildTeamChanges([...builtTeams, ...removedTeams]),
      ];
      if (context.instance) writer.record(t('teams.undoShuffle'), changes);
      else writer.write(changes);
    },
    reuse: (savedTeams) =>
      writer.write([
        writer.buildInstanceChange({ settings: { ...settings, teamCount: savedTeams.length } }),
        ...buildTeamChanges(copyTeams(savedTeams, context)),
      ]),
    setBalanceSexes: (balanceSexes) =>
      writer.record(t('teams.undoOptions'), [
        writer.buildInstanceChange({ settings: { ...settings, balanceSexes } }),
      ]),
    optimize() {
      const nextLineups = optimizeTeams(equalizeTeamSizes(lineups), settings);
      const hasChanged = recordLineups(t('teams.undoOptimize'), nextLineups);
      showToast(t(hasChanged ? 'teams.optimized' : 'teams.alreadyOptimal'));
    },
    move({ student, name }, teamId) {
      const teamIndex = teams.findIndex((team) => team.id === teamId);
      if (teamIndex >= 0) recordLineups(name, moveMember(lineups, student, teamIndex));
    },
    swap: (first, second) =>
      recordLineups(first.name, swapMembers(lineups, first.student, second.student)),
    addLateArrivals(entries) {
      const nextLineups = entries.reduce(
        (current, { student }) => addMember(current, student, settings),
        lineups,
      );
      recordLineups(joinNames(entries), nextLineups);
      const messages = entries.map(({ student, name }) => {
        const team = teams[nextLineups.findIndex((lineup) => lineup.includes(student))];
        return t('teams.joined', { name, team: team?.name });
      });
      showToast(messages.join(' '));
    },
    edit(team, name, color) {
      const sameColorTeams = teams.filter(
        (row) => row.id !== team.id && color && row.color === color,
      );
      writer.record(
        team.name,
        buildTeamChanges([
          recolorTeam({ ...team, name }, color),
          ...sameColorTeams.map((row) => recolorTeam(row, findBibColor(team))),
        ]),
      );
    },
  };
}
