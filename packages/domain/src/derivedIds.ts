import { v5 as generateUuidV5 } from 'uuid';

// Stored rows depend on these derivations: two devices must compute the same id for the same keys.

export function deriveResultId(toolInstanceId: string, studentId: string): string {
  return generateUuidV5(`result:${toolInstanceId}`, studentId);
}

export function deriveSummaryId(sessionId: string, studentId: string): string {
  return generateUuidV5(`summary:${sessionId}`, studentId);
}

export function deriveSwimStepId(studentId: string, stepNo: number): string {
  return generateUuidV5(`swimStep:${stepNo}`, studentId);
}

/** `key` is the team's index in its set, or the id of the team or student that it copies. */
export function deriveTeamId(toolInstanceId: string, key: string | number): string {
  return generateUuidV5(`team:${key}`, toolInstanceId);
}

export function deriveObservationGridId(toolInstanceId: string): string {
  return generateUuidV5('observationGrid', toolInstanceId);
}

export function derivePunchId(studentId: string, runId: string, controlId: string): string {
  return generateUuidV5(`punch:${runId}:${controlId}`, studentId);
}

/** A tournament has one Tournament row for each pool. */
export function deriveTournamentId(toolInstanceId: string, poolIndex: number): string {
  return generateUuidV5(`tournament:${poolIndex}`, toolInstanceId);
}

/** The id of the round-robin match between two teams, whichever of them is at home. */
export function deriveMatchId(tournamentId: string, teamIds: readonly [string, string]): string {
  return generateUuidV5(`match:${[...teamIds].sort().join(':')}`, tournamentId);
}

/** `occurrence` tells apart namesakes, and a student from a deleted one, whose id is unusable. */
export function deriveImportedStudentId(
  classId: string,
  nameKey: string,
  occurrence: number,
): string {
  return generateUuidV5(`importedStudent:${nameKey}:${occurrence}`, classId);
}

/** `occurrence` tells a copy from the deleted ones, whose ids are unusable. */
export function deriveCopiedStudentId(
  classId: string,
  sourceStudentId: string,
  occurrence: number,
): string {
  return generateUuidV5(`copiedStudent:${sourceStudentId}:${occurrence}`, classId);
}

export function deriveCopiedResultId(studentId: string, sourceResultId: string): string {
  return generateUuidV5(`copiedResult:${sourceResultId}`, studentId);
}
