import type { ResultRow } from '@chalkline/api';
import { filterResults } from '@chalkline/domain';
import { filterPresent, type RosterEntry } from '@/hooks/useRoster';
import type { ToolClock } from '../shared';
import type { InstanceOf, ToolContext } from '../types';

export type SpeedTestInstance = InstanceOf<'speedTest'>;
export type SpeedTestSettings = SpeedTestInstance['settings'];
export type SpeedTestContext = ToolContext<SpeedTestInstance>;
export type SpeedTestClock = ToolClock<SpeedTestInstance>;

const DEFAULT_LAP_DISTANCE_M = 200;

/** Returns the participants, and the excused and absent students, who stay visible. */
export function filterListedStudents(
  roster: readonly RosterEntry[],
  { studentIds }: SpeedTestSettings,
): RosterEntry[] {
  return roster.filter(
    ({ student, status }) => status !== 'present' || !studentIds || studentIds.includes(student.id),
  );
}

/** Returns the present participants who have no MAS among `results` and did not stop without one. */
export function filterUnfinishedStudents(
  roster: readonly RosterEntry[],
  settings: SpeedTestSettings,
  results: readonly ResultRow[],
): RosterEntry[] {
  const ratedIds = new Set(filterResults(results, 'mas').map(({ studentId }) => studentId));
  return filterPresent(filterListedStudents(roster, settings)).filter(
    ({ student }) => !ratedIds.has(student.id) && !isUnrated(settings, student.id),
  );
}

export function getLapDistanceM(settings: SpeedTestSettings): number {
  return settings.lapDistanceM || DEFAULT_LAP_DISTANCE_M;
}

export function isUnrated(settings: SpeedTestSettings, studentId: string): boolean {
  return settings.unratedStudentIds?.includes(studentId) ?? false;
}

export function setUnrated(
  settings: SpeedTestSettings,
  studentId: string,
  isStudentUnrated: boolean,
): SpeedTestSettings {
  const otherIds = settings.unratedStudentIds?.filter((id) => id !== studentId) ?? [];
  return { ...settings, unratedStudentIds: isStudentUnrated ? [...otherIds, studentId] : otherIds };
}
