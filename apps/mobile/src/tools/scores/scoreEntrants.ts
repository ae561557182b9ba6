import type { TeamRow } from '@chalkline/api';
import { rankScores, type Ranked, type ResultOf } from '@chalkline/domain';
import type { RosterEntry } from '@/hooks/useRoster';
import type { Locale } from '@/locales';
import { formatMemberNames, getMembers } from '../shared';
import type { ScorePayload, ScoresSettings } from './scoreFormat';

/** One row of a score sheet: a student, or a team whose members each hold a copy of its score. */
export interface Entrant {
  id: string;
  name: string;
  team?: TeamRow;
  /** The names of a team's present members. */
  memberNames?: string;
  /** The students who hold the score: those present, and those who already have it. */
  studentIds: string[];
  payload: ScorePayload | undefined;
  unavailableLabel: string | undefined;
}

interface EntrantSource {
  settings: ScoresSettings;
  roster: readonly RosterEntry[];
  teams: readonly TeamRow[];
  resultByStudentId: ReadonlyMap<string, ResultOf<'score'>>;
  locale: Locale;
}

export function buildEntrants(source: EntrantSource): Entrant[] {
  const { settings, roster, teams, resultByStudentId } = source;
  const { t } = source.locale;
  if (settings.mode === 'individual') {
    return roster.map(({ student, name, status }) => ({
      id: student.id,
      name,
      studentIds: [student.id],
      payload: resultByStudentId.get(student.id)?.payload,
      unavailableLabel: status === 'present' ? undefined : t(`common.attendance.${status}`),
    }));
  }
  return teams.map((team) => {
    const studentIds = getMembers(team, roster)
      .filter(({ student, status }) => status === 'present' || resultByStudentId.has(student.id))
      .map(({ student }) => student.id);
    const memberNames = formatMemberNames(team, roster);
    return {
      id: team.id,
      name: team.name,
      team,
      memberNames,
      studentIds,
      payload: studentIds.map((id) => resultByStudentId.get(id)?.payload).find(Boolean),
      unavailableLabel: memberNames === '' ? t('savedTeams.noPresentMember') : undefined,
    };
  });
}

/** Ranks the entrants that have a score. */
export function rankEntrants(
  entrants: readonly Entrant[],
  direction: ScorePayload['direction'],
): Ranked<Entrant & { payload: ScorePayload }>[] {
  const scored = entrants.flatMap(({ payload, ...entrant }) =>
    payload ? [{ ...entrant, payload }] : [],
  );
  return rankScores(scored, ({ payload }) => payload.value, direction);
}
