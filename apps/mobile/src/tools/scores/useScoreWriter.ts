import type { TeamRow } from '@chalkline/api';
import { setAttempt } from '@chalkline/domain';
import { selectInstanceResults, type RowChange } from '@chalkline/sync';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import {
  buildTeamChanges,
  indexResultsByStudent,
  useInstanceTeams,
  useToolWriter,
} from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { buildEntrants, type Entrant } from './scoreEntrants';
import { buildScorePayload, type ScoresSettings } from './scoreFormat';

interface ScoreWriter {
  /** A null `value` erases the attempt. */
  recordAttempt: (entrant: Entrant, attemptIndex: number, value: number | null) => void;
  /** Stores `team`, which has gained a member, and gives that member the team's score. */
  addMember: (team: TeamRow, undoLabel: string) => void;
  /** Gives each team's score to the members who became present after it was entered. */
  refreshResults: () => void;
}

export function useScoreWriter(
  context: ToolContext<InstanceOf<'scores'>>,
  settings: ScoresSettings,
): ScoreWriter {
  const locale = useLocale();
  const store = useAppStore();
  const writer = useToolWriter(context);
  const instanceTeams = useInstanceTeams(context);

  const buildResultChanges = (
    { team, studentIds }: Entrant,
    attempts: (number | null)[],
  ): RowChange[] => {
    const payload = buildScorePayload(settings, attempts);
    if (!payload) return studentIds.flatMap(writer.buildResultDeletion);
    const teamFields = team && { teamId: team.id, teamName: team.name };
    return studentIds.map((id) =>
      writer.buildResultChange(id, 'score', { ...payload, ...teamFields }),
    );
  };

  const buildMissingResultChanges = (teams: readonly TeamRow[]): RowChange[] => {
    const results = selectInstanceResults(store.getState(), context.instanceId);
    const resultByStudentId = indexResultsByStudent(results, 'score');
    const { roster } = context;
    return buildEntrants({ settings, roster, teams, resultByStudentId, locale }).flatMap(
      (entrant) => {
        const studentIds = entrant.studentIds.filter((id) => !resultByStudentId.has(id));
        return buildResultChanges({ ...entrant, studentIds }, entrant.payload?.attempts ?? []);
      },
    );
  };

  return {
    recordAttempt(entrant, attemptIndex, value) {
      const attempts = entrant.payload?.attempts ?? [];
      if ((attempts[attemptIndex] ?? null) === value) return;
      writer.record(
        entrant.name,
        buildResultChanges(entrant, setAttempt(attempts, attemptIndex, value)),
      );
    },
    addMember: (team, undoLabel) =>
      writer.record(undoLabel, [...buildTeamChanges([team]), ...buildMissingResultChanges([team])]),
    refreshResults: () => writer.writeUnlessDeleted(buildMissingResultChanges(instanceTeams)),
  };
}
