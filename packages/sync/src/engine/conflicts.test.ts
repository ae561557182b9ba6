import { describe, expect, it, vi } from 'vitest';
import {
  selectChildRows,
  selectClassStatus,
  selectConflictCopies,
  selectResultSyncState,
  selectRow,
} from '..';
import { buildClass, buildDeletion, buildScoreEdit } from '../../dev/rowFactories';
import { setUpLesson } from '../../dev/testDevice';

const HOUR_MS = 3_600_000;

/** The phone's 2 loses to the tablet's 3, and both devices know. */
async function setUpConflict() {
  const lesson = await setUpLesson();
  const { phone, score } = lesson;
  const tablet = await lesson.openTablet({ getNow: () => Date.now() + HOUR_MS });
  phone.engine.writeRows([buildScoreEdit(score, 2)]);
  tablet.engine.writeRows([buildScoreEdit(score, 3)]);
  await tablet.engine.syncNow();
  await phone.engine.syncNow();
  await tablet.engine.syncNow();
  return { ...lesson, tablet, copy: selectConflictCopies(phone.getState())[0]! };
}

describe('concurrent edits of a result', () => {
  it('shows the later edit on both devices', async () => {
    const { phone, tablet, score } = await setUpConflict();
    expect([phone.getScore(score), tablet.getScore(score)]).toEqual([3, 3]);
  });

  it('lists the earlier edit as a copy, with its class', async () => {
    const { tablet, score, schoolClass } = await setUpConflict();
    expect(selectConflictCopies(tablet.getState())).toMatchObject([
      { originalResultId: score.row.id, classId: schoolClass.row.id, payload: { value: 2 } },
    ]);
  });

  it('marks the result as conflicting', async () => {
    const { phone, score } = await setUpConflict();
    expect(selectResultSyncState(phone.getState(), score.row.id)).toBe('conflict');
  });

  it('hides the copy from the row selectors', async () => {
    const { phone, student, copy } = await setUpConflict();
    expect(selectRow(phone.getState(), 'result', copy.id)).toBeUndefined();
    expect(selectChildRows(phone.getState(), 'result', student.row.id)).toHaveLength(1);
  });

  it('lists a copy of an archived class that is not loaded', async () => {
    const { phone, schoolClass } = await setUpConflict();
    phone.engine.writeRows([
      buildClass({ ...schoolClass.row, archivedAt: '2027-07-01T00:00:00Z' }),
    ]);
    await phone.engine.syncNow();
    const restarted = await phone.restart();
    expect(selectClassStatus(restarted.getState(), schoolClass.row.id)).toBe('idle');
    expect(restarted.getSummary().conflictCount).toBe(1);
  });

  it('hides the copies of a deleted student', async () => {
    const { phone, student } = await setUpConflict();
    phone.engine.writeRows([buildDeletion(student)]);
    expect(selectConflictCopies(phone.getState())).toEqual([]);
  });

  it('stores a winning edit without waiting for the pull', async () => {
    const { phone, openTablet, schoolClass, score } = await setUpLesson();
    const tablet = await openTablet({ getNow: () => Date.now() + HOUR_MS });
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.syncNow();
    vi.spyOn(tablet.api, 'pull').mockRejectedValue(new Error('Connection lost'));
    tablet.engine.writeRows([buildScoreEdit(score, 3)]);
    await tablet.engine.syncNow();
    const restarted = await tablet.restart();
    await restarted.engine.loadClass(schoolClass.row.id);
    expect(restarted.getScore(score)).toBe(3);
  });

  it('creates no copy for edits made one after the other', async () => {
    const { phone, openTablet, score } = await setUpLesson();
    const tablet = await openTablet();
    tablet.engine.writeRows([buildScoreEdit(score, 2)]);
    tablet.engine.writeRows([buildScoreEdit(score, 3)]);
    await tablet.engine.syncNow();
    await phone.engine.syncNow();
    expect([phone.getScore(score), phone.getSummary().conflictCount]).toEqual([3, 0]);
  });
});

describe('resolveConflict', () => {
  it.each([
    ['current', 3],
    ['copy', 2],
  ] as const)('keeps the %s version on every device', async (keep, expectedScore) => {
    const { phone, tablet, score, copy } = await setUpConflict();
    await phone.engine.resolveConflict(copy.id, keep);
    await phone.engine.syncNow();
    await tablet.engine.syncNow();
    expect([tablet.getScore(score), tablet.getSummary().conflictCount]).toEqual([expectedScore, 0]);
  });

  it('loads the class, so that the chosen copy beats a version from a fast clock', async () => {
    const { phone, score, copy } = await setUpConflict();
    const restarted = await phone.restart();
    await restarted.engine.resolveConflict(copy.id, 'copy');
    await restarted.engine.syncNow();
    expect([restarted.getScore(score), restarted.getSummary().conflictCount]).toEqual([2, 0]);
  });
});
