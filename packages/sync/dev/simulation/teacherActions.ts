import type { Row } from '@chalkline/api';
import {
  selectChildRows,
  selectClassStatus,
  selectConflictCopies,
  selectFailedItems,
  selectRootRows,
  selectRow,
  type RowChange,
} from '../../src';
import {
  buildClass,
  buildDeletion,
  buildMatch,
  buildScore,
  buildScoreEdit,
  buildSession,
  buildStudent,
  buildTournament,
  type ScoreChange,
} from '../rowFactories';
import { getScoreValue, type Ledger } from './ledger';
import { deriveId } from './random';
import type { SimulatedDevice, World } from './simulatedDevice';

const HOUR_MS = 3_600_000;

/** Longer than the server allows. */
export const INVALID_TITLE = 'x'.repeat(500);

interface ActionContext {
  world: World;
  device: SimulatedDevice;
  ledger: Ledger;
  token: string;
}

type Action = (context: ActionContext) => unknown;

/** `onStored` runs when the device confirms the write: from then on, nothing may lose it. */
function writeRows({ device }: ActionContext, changes: RowChange[], onStored?: () => void): void {
  device.engine.writeRows(changes);
  device.engine.flush().then(onStored, () => undefined);
}

function pickClass({ world, device }: ActionContext): Row<'class'> | undefined {
  return world.random.pickValue(selectRootRows(device.getState(), 'class'));
}

/** Opens a class, and returns it if it was open already. */
function pickOpenClass(context: ActionContext): Row<'class'> | undefined {
  const { device } = context;
  const row = pickClass(context);
  if (row) void device.engine.loadClass(row.id);
  return row && selectClassStatus(device.getState(), row.id) === 'ready' ? row : undefined;
}

function pickStudent(context: ActionContext): Row<'student'> | undefined {
  const classId = pickOpenClass(context)?.id ?? '';
  const students = selectChildRows(context.device.getState(), 'student', classId);
  return context.world.random.pickValue(students);
}

/** Each student has two result ids that all devices share, so that their edits collide. */
function pickScore(context: ActionContext): ScoreChange | undefined {
  const student = pickStudent(context);
  const slot = context.world.random.nextInteger(0, 1);
  return student && buildScore(student.id, 0, { id: deriveId(`${student.id}/${slot}`) });
}

function writeScores(context: ActionContext, scores: ScoreChange[]): void {
  const { world, device, ledger } = context;
  const changes: ScoreChange[] = [];
  const storedScores: Ledger['storedScores'] = [];
  for (const score of scores) {
    const { id, studentId, deleted, payload } = score.row;
    const student = selectRow(device.getState(), 'student', studentId);
    if (!student || selectClassStatus(device.getState(), student.classId) !== 'ready') return;
    const shownRow = selectRow(device.getState(), 'result', id);
    if (deleted && !shownRow) return;
    const value = (world.lastScoreValue += 1);
    ledger.replacedValues.add(getScoreValue(shownRow));
    device.undoChange = buildScore(studentId, 0, { id, deleted: !shownRow });
    changes.push(buildScoreEdit(score, value));
    if (!deleted && payload.title !== INVALID_TITLE) {
      storedScores.push({ value, resultId: id, ancestorIds: [studentId, student.classId] });
    }
  }
  writeRows(context, changes, () => ledger.storedScores.push(...storedScores));
}

function editScore(transform: (score: ScoreChange) => ScoreChange): Action {
  return (context) => {
    const score = pickScore(context);
    if (score) writeScores(context, [transform(score)]);
  };
}

function invalidateScore({ table, row }: ScoreChange): ScoreChange {
  return { table, row: { ...row, payload: { ...row.payload, title: INVALID_TITLE } } };
}

/** Enough results to span outbox segments. */
const writeManyScores: Action = (context) => {
  const studentId = pickStudent(context)?.id ?? '';
  const buildNewScore = () => buildScore(studentId, 0, { id: context.world.random.nextId() });
  writeScores(context, Array.from({ length: 45 }, buildNewScore));
};

const undoScore: Action = (context) => {
  if (context.device.undoChange) writeScores(context, [context.device.undoChange]);
};

export const createClass: Action = (context) => {
  const { random } = context.world;
  const id = random.nextId();
  context.ledger.createdClassIds.add(id);
  const students = [1, 2].map(() => buildStudent(id, { id: random.nextId() }));
  writeRows(context, [buildClass({ id }), ...students]);
};

const editClass: Action = (context) => {
  const { random } = context.world;
  const row = pickClass(context);
  const name = `6-${random.nextInteger(1, 999)}`;
  const archivedAt = random.nextBoolean(0.3) ? '2027-07-01T00:00:00.000Z' : null;
  if (row) writeRows(context, [buildClass({ ...row, name, archivedAt })]);
};

const editStudent: Action = (context) => {
  const { random } = context.world;
  const row = pickStudent(context);
  if (!row) return;
  const id = random.nextBoolean(0.3) ? random.nextId() : row.id;
  writeRows(context, [buildStudent(row.classId, { id, ability: random.nextInteger(1, 5) })]);
};

const createTournament: Action = (context) => {
  const generateId = (): string => context.world.random.nextId();
  const classId = pickOpenClass(context)?.id;
  if (!classId) return;
  const session = buildSession(classId, { id: generateId() });
  const tournament = buildTournament(session.row.id, { id: generateId() });
  const match = buildMatch(tournament.row.id, { id: generateId() });
  writeRows(context, [session, tournament, match]);
};

function deleteParent(context: ActionContext, change: RowChange): void {
  const { ledger } = context;
  ledger.deletedIds.add(change.row.id);
  writeRows(context, [buildDeletion(change)], () => ledger.storedDeletedIds.add(change.row.id));
}

const deleteClass: Action = (context) => {
  const row = pickClass(context);
  if (row) deleteParent(context, { table: 'class', row });
};

const deleteStudent: Action = (context) => {
  const row = pickStudent(context);
  if (row) deleteParent(context, { table: 'student', row });
};

const resolveConflict: Action = ({ world, device, ledger }) => {
  const state = device.getState();
  const copy = world.random.pickValue(selectConflictCopies(state));
  if (!copy || selectClassStatus(state, copy.classId) !== 'ready') return;
  const keep = world.random.nextBoolean(0.5) ? 'copy' : 'current';
  const rejectedRow = keep === 'copy' ? selectRow(state, 'result', copy.originalResultId) : copy;
  ledger.replacedValues.add(getScoreValue(rejectedRow));
  void device.engine.resolveConflict(copy.id, keep);
};

const reviewFailedItem: Action = ({ world, device }) => {
  const item = world.random.pickValue(selectFailedItems(device.getState()));
  if (item && world.random.nextBoolean(0.3)) device.engine.retryItem(item.id);
  else if (item) void device.engine.discardItem(item.id);
};

const revokeToken: Action = ({ world, token }) =>
  world.api.signOut(token).catch((error) => {
    if (error.status !== 401) throw error;
  });

const shiftClock: Action = ({ world, device }) => {
  device.clockOffsetMs = world.random.nextInteger(-2, 2) * 3 * HOUR_MS;
};

const WEIGHTED_ACTIONS: [number, Action][] = [
  [60, editScore((score) => score)],
  [10, editScore(buildDeletion)],
  [4, editScore(invalidateScore)],
  [10, undoScore],
  [2, writeManyScores],
  [1, createClass],
  [6, editClass],
  [5, editStudent],
  [2, createTournament],
  [1, deleteClass],
  [1, deleteStudent],
  [12, resolveConflict],
  [6, reviewFailedItem],
  [2, revokeToken],
  [8, shiftClock],
  [4, (context) => context.device.engine.unloadClass(pickClass(context)?.id ?? '')],
  [4, ({ device }) => device.signOut('ifSynced')],
  [3, ({ device }) => device.restart()],
  [4, ({ world, device }) => device.engine.setOnline(world.random.nextBoolean(0.6))],
  [15, ({ device }) => void device.engine.syncNow()],
  [25, ({ device }) => device.fireTimers()],
];

/** Each action as many times as its weight. */
export const TEACHER_ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array<Action>(weight).fill(action),
);
