import { describe, expect, it } from 'vitest';
import {
  selectChildRows,
  selectClassRows,
  selectInstanceResults,
  selectRootRows,
  selectRow,
  selectSessionResults,
  selectSyncSummary,
} from '..';
import {
  buildDeletion,
  buildMatch,
  buildScore,
  buildScoreEdit,
  buildSession,
  buildStudent,
  buildTournament,
} from '../../dev/rowFactories';
import { setUpLesson } from '../../dev/testDevice';

const toolInstanceId = crypto.randomUUID();

async function setUpSession() {
  const lesson = await setUpLesson();
  const classId = lesson.schoolClass.row.id;
  const session = buildSession(classId);
  const sessionId = session.row.id;
  const tournament = buildTournament(sessionId);
  const match = buildMatch(tournament.row.id);
  const instanceScore = buildScore(lesson.student.row.id, 5, { sessionId, toolInstanceId });
  lesson.phone.engine.writeRows([session, tournament, match, instanceScore]);
  return { ...lesson, ...lesson.phone, classId, session, sessionId, match, instanceScore };
}

describe('row selectors', () => {
  it('finds the rows of a class at any depth', async () => {
    const { getState, classId, match } = await setUpSession();
    expect(selectClassRows(getState(), 'match', classId)).toMatchObject([match.row]);
  });

  it('indexes results by tool instance and by session', async () => {
    const { getState, sessionId, instanceScore } = await setUpSession();
    expect(selectInstanceResults(getState(), toolInstanceId)).toMatchObject([instanceScore.row]);
    expect(selectSessionResults(getState(), sessionId)).toMatchObject([instanceScore.row]);
  });

  it('drops a result from the index of a tool instance that it leaves', async () => {
    const { engine, getState, instanceScore } = await setUpSession();
    engine.writeRows([{ table: 'result', row: { ...instanceScore.row, toolInstanceId: null } }]);
    expect(selectInstanceResults(getState(), toolInstanceId)).toEqual([]);
  });

  it('hides a deleted row', async () => {
    const { engine, getState, instanceScore } = await setUpSession();
    engine.writeRows([buildDeletion(instanceScore)]);
    expect(selectRow(getState(), 'result', instanceScore.row.id)).toBeUndefined();
    expect(selectInstanceResults(getState(), toolInstanceId)).toEqual([]);
  });

  it('hides every descendant of a deleted class at once', async () => {
    const { engine, getState, schoolClass, classId, match } = await setUpSession();
    engine.writeRows([buildDeletion(schoolClass)]);
    expect(selectRootRows(getState(), 'class')).toEqual([]);
    expect(selectChildRows(getState(), 'student', classId)).toEqual([]);
    expect(selectInstanceResults(getState(), toolInstanceId)).toEqual([]);
    expect(selectRow(getState(), 'match', match.row.id)).toBeUndefined();
  });

  it('keeps the results of a deleted session, which belong to their students', async () => {
    const { engine, getState, session, classId } = await setUpSession();
    engine.writeRows([buildDeletion(session)]);
    expect(selectClassRows(getState(), 'result', classId)).toHaveLength(2);
  });
});

describe('referential stability', () => {
  it('keeps the lists that an edit does not touch', async () => {
    const { engine, getState, classId, score } = await setUpSession();
    const selectLists = () => [
      selectChildRows(getState(), 'student', classId),
      selectClassRows(getState(), 'match', classId),
      selectClassRows(getState(), 'punch', classId),
      selectInstanceResults(getState(), toolInstanceId),
    ];
    const lists = selectLists();
    engine.writeRows([buildScoreEdit(score, 2)]);
    selectLists().forEach((list, index) => expect(list).toBe(lists[index]));
  });

  it("keeps a class's results when a student is added", async () => {
    const { engine, getState, classId } = await setUpSession();
    const results = selectClassRows(getState(), 'result', classId);
    engine.writeRows([buildStudent(classId)]);
    expect(selectClassRows(getState(), 'result', classId)).toBe(results);
  });

  it('keeps the rows that a sync returns unchanged', async () => {
    const { engine, getState } = await setUpSession();
    const results = selectInstanceResults(getState(), toolInstanceId);
    await engine.syncNow();
    expect(selectInstanceResults(getState(), toolInstanceId)).toBe(results);
  });

  it('keeps the summary when a queued row is edited again', async () => {
    const { engine, getState, instanceScore } = await setUpSession();
    const summary = selectSyncSummary(getState());
    engine.writeRows([buildScoreEdit(instanceScore, 6)]);
    expect(selectSyncSummary(getState())).toBe(summary);
  });
});
