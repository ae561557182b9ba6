import { describe, expect, it, vi } from 'vitest';
import { selectClassStatus, selectResultSyncState, selectRow } from '..';
import {
  buildClass,
  buildDeletion,
  buildScore,
  buildScoreEdit,
  buildStudent,
} from '../../dev/rowFactories';
import { setUpLesson, type TestDevice } from '../../dev/testDevice';
import { getOutboxItems } from '../state/outbox';

const NOW_MS = Date.UTC(2027, 0, 11, 8);
const HOUR_MS = 3_600_000;

function getItems(device: TestDevice) {
  return getOutboxItems(device.getState().sync.outbox);
}

function getLastStamp(device: TestDevice) {
  return Date.parse(getItems(device).at(-1)!.row.updatedAt);
}

describe('writeRows', () => {
  it('shows all changes after one dispatch', async () => {
    const { phone, student, score } = await setUpLesson();
    const listener = vi.fn();
    phone.store.subscribe(listener);
    phone.engine.writeRows([buildScoreEdit(score, 2), buildScore(student.row.id, 3)]);
    expect([listener.mock.calls.length, phone.getScore(score)]).toEqual([1, 2]);
  });

  it('marks a result as pending until it is synced', async () => {
    const { phone, score } = await setUpLesson();
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    expect(selectResultSyncState(phone.getState(), score.row.id)).toBe('pending');
    await phone.engine.syncNow();
    expect(selectResultSyncState(phone.getState(), score.row.id)).toBe('synced');
  });

  it('counts a new class as loaded', async () => {
    const { phone, schoolClass } = await setUpLesson();
    expect(selectClassStatus(phone.getState(), schoolClass.row.id)).toBe('ready');
  });

  it('restores a deleted result that is written again', async () => {
    const { phone, score } = await setUpLesson();
    phone.engine.writeRows([buildDeletion(score)]);
    await phone.engine.syncNow();
    phone.engine.writeRows([score]);
    await phone.engine.syncNow();
    expect(phone.getScore(score)).toBe(1);
  });

  it('does not restore a deleted student', async () => {
    const { phone, student } = await setUpLesson();
    phone.engine.writeRows([buildDeletion(student)]);
    phone.engine.writeRows([student]);
    expect(selectRow(phone.getState(), 'student', student.row.id)).toBeUndefined();
  });

  it('refuses to change the parent of a row', async () => {
    const { phone, student } = await setUpLesson();
    const movedStudent = buildStudent(crypto.randomUUID(), { id: student.row.id });
    expect(() => phone.engine.writeRows([movedStudent])).toThrow('cannot change');
  });

  it('refuses a write while no teacher is open', async () => {
    const { phone } = await setUpLesson();
    await phone.engine.close({ removeData: 'never' });
    expect(() => phone.engine.writeRows([buildClass()])).toThrow('Store status is idle');
  });
});

describe('stamps', () => {
  it('follow the version that was edited, even from a faster clock', async () => {
    const { openTablet, score } = await setUpLesson({ getNow: () => NOW_MS });
    const tablet = await openTablet({ getNow: () => NOW_MS - HOUR_MS });
    const { updatedAt } = selectRow(tablet.getState(), 'result', score.row.id)!;
    tablet.engine.writeRows([buildScoreEdit(score, 2)]);
    expect(getLastStamp(tablet)).toBe(Date.parse(updatedAt) + 1);
  });

  it('increase after a restart with the clock set back', async () => {
    const getNow = vi.fn(() => NOW_MS);
    const { phone } = await setUpLesson({ getNow });
    getNow.mockReturnValue(NOW_MS - HOUR_MS);
    const restarted = await phone.restart();
    restarted.engine.writeRows([buildClass()]);
    expect(getLastStamp(restarted)).toBe(NOW_MS + 3);
  });
});

describe('outbox', () => {
  it('replaces an edit at its index, under a new id and with the first base', async () => {
    const { phone, student, score } = await setUpLesson();
    const baseUpdatedAt = selectRow(phone.getState(), 'result', score.row.id)!.updatedAt;
    phone.engine.writeRows([buildScoreEdit(score, 2), buildScore(student.row.id, 9)]);
    const firstItemId = getItems(phone)[0]!.id;
    phone.engine.writeRows([buildScoreEdit(score, 3)]);
    expect(getItems(phone)).toMatchObject([{ baseUpdatedAt, row: { payload: { value: 3 } } }, {}]);
    expect(getItems(phone)[0]!.id).not.toBe(firstItemId);
  });

  it('gives a new row no base, however often it is edited', async () => {
    const { phone, student } = await setUpLesson();
    const score = buildScore(student.row.id, 1);
    phone.engine.writeRows([score]);
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    expect(getItems(phone).map((item) => item.baseUpdatedAt)).toEqual([undefined]);
  });

  it('queues a parent before its child', async () => {
    const { phone } = await setUpLesson();
    const schoolClass = buildClass();
    phone.engine.writeRows([buildStudent(schoolClass.row.id), schoolClass]);
    expect(getItems(phone).map((item) => item.table)).toEqual(['class', 'student']);
  });

  it("appends a parent's delete, and none for its children", async () => {
    const { phone } = await setUpLesson();
    const schoolClass = buildClass();
    phone.engine.writeRows([schoolClass, buildStudent(schoolClass.row.id)]);
    phone.engine.writeRows([buildDeletion(schoolClass)]);
    const operations = getItems(phone).map(({ op, table }) => `${op} ${table}`);
    expect(operations).toEqual(['upsert class', 'upsert student', 'delete class']);
  });
});
