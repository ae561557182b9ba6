import { randomUUID } from 'node:crypto';
import type { ResultRow, ToolInstanceRow } from '@chalkline/api';
import { calculateVo2max, deriveResultId, deriveSwimStepId } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import type { ClassFixture } from './fixtures';

export type ToolUse = Pick<ToolInstanceRow, 'tool' | 'settings'> & {
  /** Returns null for a student who has no Result. */
  buildResult: (studentIndex: number) => Pick<ResultRow, 'tool' | 'payload'> | null;
};

interface SessionFixture {
  date: string;
  activity: string;
  toolUses?: ToolUse[];
  /** The feedback level of each student, by index. */
  levels?: number[];
}

/** A 6-minute run that gives each student the MAS at their index. */
export function buildRunUse(masValues: number[]): ToolUse {
  return {
    tool: 'speedTest',
    settings: { protocol: 'run6' },
    buildResult(studentIndex) {
      const masKmh = masValues[studentIndex];
      if (masKmh === undefined) return null;
      const figures = { distanceM: Math.round(masKmh * 100), vo2max: calculateVo2max(masKmh) };
      return { tool: 'mas', payload: { protocol: 'run6', masKmh, ...figures } };
    },
  };
}

/** A score sheet in metres that gives each student the value at their index. */
export function buildScoreUse(title: string, values: number[]): ToolUse {
  const event = { title, unit: 'metres', direction: 'higher' } as const;
  return {
    tool: 'scores',
    settings: { ...event, mode: 'individual', attemptCount: 1 },
    buildResult(studentIndex) {
      const value = values[studentIndex];
      if (value === undefined) return null;
      return { tool: 'score', payload: { ...event, attempts: [value], value } };
    },
  };
}

/** Returns the rows of one ended session of the class. */
export function buildSessionChanges(
  { classId, studentIds }: ClassFixture,
  { date, activity, toolUses = [], levels = [] }: SessionFixture,
): RowChange[] {
  const sessionId = randomUUID();
  const createdAt = `${date}T10:00:00.000Z`;
  const session = {
    id: sessionId,
    classId,
    date,
    activity,
    startedAt: createdAt,
    endedAt: createdAt,
  };
  const toolChanges = toolUses.flatMap(({ buildResult, ...instance }) => {
    const toolInstanceId = randomUUID();
    const results = studentIds.flatMap((studentId, index) => {
      const result = buildResult(index);
      const id = deriveResultId(toolInstanceId, studentId);
      return result ? [{ id, studentId, sessionId, toolInstanceId, createdAt, ...result }] : [];
    });
    return [
      {
        table: 'toolInstance',
        row: { id: toolInstanceId, sessionId, timerState: null, createdAt, ...instance },
      },
      ...results.map((row) => ({ table: 'result', row })),
    ];
  });
  const feedbackChanges = levels.map((level, index) => ({
    table: 'result',
    row: {
      id: randomUUID(),
      studentId: studentIds[index],
      sessionId,
      createdAt,
      tool: 'summary',
      payload: { level },
    },
  }));
  return [{ table: 'session', row: session }, ...toolChanges, ...feedbackChanges] as RowChange[];
}

/** Validates the student's first `stepCount` swimming steps. */
export function buildSwimChanges(studentId: string, stepCount: number, date: string): RowChange[] {
  return Array.from({ length: stepCount }, (_, index) => ({
    table: 'swimStep',
    row: {
      id: deriveSwimStepId(studentId, index + 1),
      studentId,
      stepNo: index + 1,
      validatedAt: date,
    },
  }));
}
