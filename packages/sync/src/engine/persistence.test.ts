import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  selectChildRows,
  selectClassRows,
  selectClassStatus,
  selectRow,
  selectStoreStatus,
} from '..';
import { failAfterWrites } from '../../dev/interceptWrites';
import { createMemoryStorage } from '../../dev/memoryStorage';
import {
  buildClass,
  buildDeletion,
  buildMatch,
  buildScore,
  buildScoreEdit,
  buildSession,
  buildTournament,
} from '../../dev/rowFactories';
import { openTestDevice, setUpLesson } from '../../dev/testDevice';
import { startSystemTimer } from './dependencies';

const ARCHIVED_AT = '2027-07-01T00:00:00.000Z';

afterEach(() => vi.useRealTimers());

describe('launch', () => {
  it('shows an edit that was never synced', async () => {
    const { phone, schoolClass, score } = await setUpLesson();
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.flush();
    const restarted = await phone.restart();
    await restarted.engine.loadClass(schoolClass.row.id);
    expect([restarted.getScore(score), restarted.getSummary().pendingCount]).toEqual([2, 1]);
  });

  it('keeps a class hidden whose delete was never synced', async () => {
    const { phone, schoolClass, student } = await setUpLesson();
    phone.engine.writeRows([buildDeletion(schoolClass)]);
    await phone.engine.flush();
    expect(
      selectRow((await phone.restart()).getState(), 'student', student.row.id),
    ).toBeUndefined();
  });

  it('loads students but no history', async () => {
    const { phone, student, score } = await setUpLesson();
    const restarted = await phone.restart();
    expect(selectRow(restarted.getState(), 'student', student.row.id)).toBeDefined();
    expect(restarted.getScore(score)).toBeUndefined();
  });

  it("loads an archived class's students only when it leaves the archive", async () => {
    const { phone, schoolClass } = await setUpLesson();
    phone.engine.writeRows([buildClass({ ...schoolClass.row, archivedAt: ARCHIVED_AT })]);
    await phone.engine.syncNow();
    const { engine, getState } = await phone.restart();
    const getStudents = () => selectChildRows(getState(), 'student', schoolClass.row.id);
    expect(getStudents()).toEqual([]);
    engine.writeRows([schoolClass]);
    await vi.waitFor(() => expect(getStudents()).toHaveLength(1));
  });

  it('restores the device id and the time of the last sync', async () => {
    const { phone } = await setUpLesson();
    const restarted = await phone.restart();
    expect(restarted.engine.getDeviceId()).toBe(phone.engine.getDeviceId());
    expect(restarted.getSummary()).toMatchObject({
      lastSyncedAt: phone.getSummary().lastSyncedAt,
      hasCompletedFirstPull: true,
    });
  });

  it('reports a failed read, and loads on the next attempt', async () => {
    const { phone, account } = await setUpLesson();
    vi.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    const { engine, getState } = await phone.restart();
    expect(selectStoreStatus(getState())).toBe('error');
    await engine.open(account);
    expect(selectStoreStatus(getState())).toBe('ready');
  });

  it('refuses data of another format version', async () => {
    const { phone, account } = await setUpLesson();
    const key = `sync/${account.teacherId}/manifest`;
    const manifest = JSON.parse(phone.storage.values.get(key)!);
    phone.storage.values.set(key, JSON.stringify({ ...manifest, formatVersion: 2 }));
    expect(selectStoreStatus((await phone.restart()).getState())).toBe('error');
  });
});

describe('loadClass', () => {
  it('loads descendants at any depth', async () => {
    const { phone, schoolClass } = await setUpLesson();
    const session = buildSession(schoolClass.row.id);
    const tournament = buildTournament(session.row.id);
    phone.engine.writeRows([session, tournament, buildMatch(tournament.row.id)]);
    await phone.engine.syncNow();
    const { engine, getState } = await phone.restart();
    await engine.loadClass(schoolClass.row.id);
    expect(selectClassRows(getState(), 'match', schoolClass.row.id)).toHaveLength(1);
  });

  it('reports a failed read', async () => {
    const { phone, schoolClass } = await setUpLesson();
    const { engine, getState, storage } = await phone.restart();
    vi.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    await engine.loadClass(schoolClass.row.id);
    expect(selectClassStatus(getState(), schoolClass.row.id)).toBe('error');
  });

  it('shows a queued edit again after unloadClass', async () => {
    const { phone, schoolClass, score } = await setUpLesson();
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    phone.engine.unloadClass(schoolClass.row.id);
    expect(phone.getScore(score)).toBeUndefined();
    await phone.engine.loadClass(schoolClass.row.id);
    expect(phone.getScore(score)).toBe(2);
  });

  it('loads nothing for a class that is unloaded meanwhile', async () => {
    const { phone, schoolClass, score } = await setUpLesson();
    const restarted = await phone.restart();
    const loading = restarted.engine.loadClass(schoolClass.row.id);
    restarted.engine.unloadClass(schoolClass.row.id);
    await loading;
    expect(selectClassStatus(restarted.getState(), schoolClass.row.id)).toBe('idle');
    expect(restarted.getScore(score)).toBeUndefined();
  });
});

describe('writes', () => {
  it('rewrites one segment for a tap, however long the outbox is', async () => {
    const { phone, student, score } = await setUpLesson();
    phone.engine.writeRows(Array.from({ length: 510 }, () => buildScore(student.row.id, 1)));
    await phone.engine.flush();
    const multiSet = vi.spyOn(phone.storage, 'multiSet');
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.flush();
    expect(multiSet.mock.calls).toEqual([
      [[[expect.stringMatching(/outbox\/10$/), expect.any(String)]]],
    ]);
  });

  it('removes the segments that a sync empties', async () => {
    const { phone, student } = await setUpLesson();
    phone.engine.writeRows(Array.from({ length: 510 }, () => buildScore(student.row.id, 1)));
    await phone.engine.syncNow();
    expect([...phone.storage.values.keys()].filter((key) => key.includes('outbox'))).toHaveLength(
      1,
    );
  });

  it('reports a failed write and retries it', async () => {
    vi.useFakeTimers();
    const { phone, score } = await setUpLesson({ isOnline: false, startTimer: startSystemTimer });
    vi.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await vi.advanceTimersByTimeAsync(0);
    expect(phone.getSummary().hasStorageError).toBe(true);
    await vi.advanceTimersByTimeAsync(1000);
    expect(phone.getSummary().hasStorageError).toBe(false);
    expect((await phone.restart()).getSummary().pendingCount).toBe(1);
  });

  it('sends no item that is not stored', async () => {
    const { phone, score } = await setUpLesson();
    vi.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    const push = vi.spyOn(phone.api, 'push');
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.syncNow();
    expect(push).not.toHaveBeenCalled();
  });

  it.each([0, 1, 2, 3])('keeps an edit when its sync stops after %i writes', async (writeCount) => {
    const { server, account, phone, schoolClass, score } = await setUpLesson();
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.flush();
    const storage = failAfterWrites(phone.storage, writeCount);
    await openTestDevice(server.client, account, { storage });
    const restarted = await phone.restart();
    await restarted.engine.loadClass(schoolClass.row.id);
    expect(restarted.getScore(score)).toBe(2);
  });

  it.each([0, 1, 2, 3, 4])(
    'misses no row when a pull stops after %i writes',
    async (writeCount) => {
      const { server, account, openTablet, score } = await setUpLesson();
      const storage = createMemoryStorage();
      await openTestDevice(server.client, account, {
        storage: failAfterWrites(storage, writeCount),
      });
      expect((await openTablet({ storage })).getScore(score)).toBe(1);
    },
  );
});
