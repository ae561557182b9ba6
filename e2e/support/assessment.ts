import { randomUUID } from 'node:crypto';
import {
  buildObservationPayload,
  createImpact,
  deriveResultId,
  toCalendarDate,
  toTimestamp,
  type ObservationSettings,
  type ResultTool,
} from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { buildClassFixture, buildSwimSteps } from '../../apps/mobile/dev/testing/fixtures';
import type { Device } from './device';
import { matchPrefix } from './patterns';

export const LONG_FIRST_NAME = 'Anne-Charlotte Éléonore-Marie Françoise';
export const MARKUP_FIRST_NAME = '<b>Léo</b> & "Zoé" <script>';
const EXCUSED_INDEX = 2;

const buildLabelItems = (labels: string[]): { id: string; label: string }[] =>
  labels.map((label) => ({ id: randomUUID(), label }));

const CRITERIA = buildLabelItems([
  'Se démarque vers l’avant après sa passe',
  'Passing',
  'Shooting',
  'Defence',
  'Fair play',
  'Refereeing',
  'Communication',
  'Warm-up',
]);
const COUNTERS = buildLabelItems([
  'Passes',
  'Shots',
  'Goals',
  'Interceptions',
  'Fouls',
  'Balles perdues en zone de défense',
]);

function renameStudent(
  change: RowChange,
  firstNameById: Map<string | undefined, string>,
): RowChange {
  if (change.table !== 'student') return change;
  return {
    ...change,
    row: { ...change.row, firstName: firstNameById.get(change.row.id) ?? change.row.firstName },
  };
}

/**
 * Builds a class of 40, with a long name, markup as a name and one excused student. Today's session
 * has an observation sheet, impacts and a counter. `getSwimStepCount` receives a student's index.
 */
export function buildAssessedClass(getSwimStepCount: (index: number) => number): RowChange[] {
  const { classId, studentIds, changes } = buildClassFixture({
    studentCount: 40,
    excusedIndexes: [EXCUSED_INDEX],
  });
  const firstNameById = new Map([
    [studentIds[3], LONG_FIRST_NAME],
    [studentIds[4], MARKUP_FIRST_NAME],
  ]);
  const createdAt = toTimestamp(Date.now());
  const sessionId = randomUUID();
  const session = {
    id: sessionId,
    classId,
    date: toCalendarDate(Date.now()),
    activity: 'Handball',
    startedAt: createdAt,
  };

  const buildToolRows = (
    tool: string,
    resultTool: ResultTool,
    settings: object,
    buildPayload: (index: number) => object | null,
  ): RowChange[] => {
    const toolInstanceId = randomUUID();
    const instance = { id: toolInstanceId, sessionId, tool, settings, timerState: null, createdAt };
    const results = studentIds
      .map((studentId, index) => ({
        id: deriveResultId(toolInstanceId, studentId),
        studentId,
        sessionId,
        toolInstanceId,
        tool: resultTool,
        payload: buildPayload(index),
        createdAt,
      }))
      .filter((_, index) => index !== EXCUSED_INDEX);
    return [
      { table: 'toolInstance', row: instance },
      ...results.map((row) => ({ table: 'result', row })),
    ] as RowChange[];
  };

  const grid: ObservationSettings = { title: 'Handball', mode: 'star', criteria: CRITERIA };
  return [
    ...changes.map((change) => renameStudent(change, firstNameById)),
    ...studentIds.flatMap((studentId, index) => buildSwimSteps(studentId, getSwimStepCount(index))),
    { table: 'session', row: session },
    ...buildToolRows('observation', 'observation', grid, (index) =>
      buildObservationPayload(
        grid,
        CRITERIA.map(({ id, label }, column) => ({
          criterionId: id,
          label,
          value: (index + 2 * column + 2) % 5,
        })).filter(({ value }) => value <= 3),
      ),
    ),
    ...buildToolRows('impacts', 'impact', {}, (index) => ({
      impacts: Array.from({ length: 12 }, (_, shot) =>
        createImpact(
          0.06 + 0.88 * ((shot * 0.618 + index * 0.31) % 1),
          0.07 + 0.8 * ((shot * 0.755 + index * 0.17) % 1),
        ),
      ),
    })),
    ...buildToolRows('counter', 'counter', { counters: COUNTERS }, (index) => ({
      counts: COUNTERS.map(({ id, label }, column) => ({
        counterId: id,
        label,
        value: (index * 3 + column * 5 + 4) % 13,
      })),
    })),
  ];
}

/** From Class Home or a session, reopens the session's only instance of a tool. */
export async function continueTool(device: Device, toolName: string): Promise<void> {
  await device.tap(toolName);
  await device.tap(matchPrefix(device.t('tools.continue', { title: '' })));
}

/** `x` and `y` are fractions of the court's width and height. */
export async function tapCourt(device: Device, x: number, y: number): Promise<void> {
  const court = device.getControl(device.t('impacts.court'), 'img');
  const { width = 0, height = 0 } = (await court.boundingBox()) ?? {};
  await court.click({ position: { x: x * width, y: y * height } });
}
