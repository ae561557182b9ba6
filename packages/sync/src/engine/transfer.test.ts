import { ApiError } from '@chalkline/api';
import { describe, expect, it, vi } from 'vitest';
import { selectChildRows, selectFailedItems } from '..';
import { buildDeletion, buildScore, buildScoreEdit, buildStudent } from '../../dev/rowFactories';
import { setUpLesson, type Lesson } from '../../dev/testDevice';
import { getOutboxItems } from '../state/outbox';

const TIMEOUT = new ApiError({ kind: 'timeout' });
const TOO_LARGE = new ApiError({ kind: 'unreachable', status: 413 });

function queueScores({ phone, student }: Lesson, count: number) {
  phone.engine.writeRows(Array.from({ length: count }, () => buildScore(student.row.id, 1)));
}

describe('push', () => {
  it('sends at most 1,000 items a request', async () => {
    const lesson = await setUpLesson();
    const push = vi.spyOn(lesson.phone.api, 'push');
    queueScores(lesson, 1200);
    await lesson.phone.engine.syncNow();
    expect(push.mock.calls.map(([, { items }]) => items.length)).toEqual([1000, 200]);
  });

  it('sends at most 2 MB a request', async () => {
    const { phone, schoolClass } = await setUpLesson();
    const push = vi.spyOn(phone.api, 'push');
    const buildLargeRow = () => buildStudent(schoolClass.row.id, { firstName: '€'.repeat(20_000) });
    phone.engine.writeRows(Array.from({ length: 60 }, buildLargeRow));
    await phone.engine.syncNow();
    const sizes = push.mock.calls.map(([, request]) => Buffer.byteLength(JSON.stringify(request)));
    expect(Math.max(...sizes)).toBeLessThan(2_000_000);
    expect(phone.getSummary().pendingCount).toBe(0);
  });

  it('keeps an edit that is made while the previous one is in flight', async () => {
    const { server, phone, score } = await setUpLesson();
    vi.spyOn(phone.api, 'push').mockImplementationOnce((token, request) => {
      phone.engine.writeRows([buildScoreEdit(score, 3)]);
      return server.client.push(token, request);
    });
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.syncNow();
    expect([phone.getScore(score), phone.getSummary().pendingCount]).toEqual([3, 1]);
  });

  it.each([
    TIMEOUT,
    new ApiError({ kind: 'unreachable' }),
    new ApiError({ kind: 'http', status: 429 }),
    new ApiError({ kind: 'http', status: 503 }),
  ])('counts an attempt and fails no item on $kind $status', async (error) => {
    const lesson = await setUpLesson();
    vi.spyOn(lesson.phone.api, 'push').mockRejectedValue(error);
    queueScores(lesson, 1);
    await lesson.phone.engine.syncNow();
    expect(getOutboxItems(lesson.phone.getState().sync.outbox)).toMatchObject([{ attempts: 1 }]);
    expect(lesson.phone.getSummary().failedCount).toBe(0);
  });

  it('halves the batch after a timeout, and doubles it after a fast request', async () => {
    const lesson = await setUpLesson({ getNow: () => 0 });
    const push = vi.spyOn(lesson.phone.api, 'push');
    push.mockRejectedValueOnce(TIMEOUT).mockRejectedValueOnce(TIMEOUT);
    queueScores(lesson, 40);
    for (let count = 0; count < 3; count += 1) await lesson.phone.engine.syncNow();
    expect(push.mock.calls.map(([, { items }]) => items.length)).toEqual([40, 20, 10, 20, 10]);
  });

  it('fails only the item that is too large to send', async () => {
    const lesson = await setUpLesson();
    const { server, phone, score } = lesson;
    vi.spyOn(phone.api, 'push').mockImplementation((token, request) =>
      request.items.some((item) => item.row.id === score.row.id)
        ? Promise.reject(TOO_LARGE)
        : server.client.push(token, request),
    );
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    queueScores(lesson, 7);
    await phone.engine.syncNow();
    expect(phone.getSummary()).toMatchObject({ pendingCount: 0, failedCount: 1 });
  });

  it('keeps the items that a response does not mention', async () => {
    const lesson = await setUpLesson();
    vi.spyOn(lesson.phone.api, 'push').mockResolvedValue({ results: [] });
    queueScores(lesson, 1);
    await lesson.phone.engine.syncNow();
    expect(lesson.phone.getSummary()).toMatchObject({ pendingCount: 1, lastError: 'server' });
  });
});

describe('concurrent batches', () => {
  /** Resolves to the number of requests in flight as each batch is sent. */
  async function traceConcurrency({ server, phone }: Lesson) {
    const counts: number[] = [];
    let count = 0;
    server.setDelayMs(1);
    phone.api.push = (token, request) => {
      counts.push((count += 1));
      return server.client.push(token, request).finally(() => (count -= 1));
    };
    await phone.engine.syncNow();
    return counts;
  }

  it('keeps two independent batches in flight', async () => {
    const lesson = await setUpLesson();
    queueScores(lesson, 2001);
    const counts = await traceConcurrency(lesson);
    expect([counts.length, Math.max(...counts)]).toEqual([3, 2]);
  });

  it('holds a child back until its parent is answered', async () => {
    const lesson = await setUpLesson();
    const student = buildStudent(lesson.schoolClass.row.id);
    lesson.phone.engine.writeRows([student]);
    queueScores({ ...lesson, student }, 1000);
    expect(await traceConcurrency(lesson)).toEqual([1, 1]);
  });

  it('holds a delete back until the edits before it are answered', async () => {
    const lesson = await setUpLesson();
    queueScores(lesson, 1000);
    lesson.phone.engine.writeRows([buildDeletion(lesson.score)]);
    expect(await traceConcurrency(lesson)).toEqual([1, 1]);
  });

  it('keeps the failed batch and settles the other', async () => {
    const lesson = await setUpLesson();
    vi.spyOn(lesson.phone.api, 'push').mockImplementationOnce(
      () => new Promise((_resolve, reject) => setTimeout(reject, 0, TIMEOUT)),
    );
    queueScores(lesson, 1200);
    await lesson.phone.engine.syncNow();
    expect(lesson.phone.getSummary()).toMatchObject({ pendingCount: 1000, lastError: 'timeout' });
  });
});

describe('pull', () => {
  it('reads every page', async () => {
    const lesson = await setUpLesson();
    queueScores(lesson, 2100);
    await lesson.phone.engine.syncNow();
    const tablet = await lesson.openTablet();
    expect(selectChildRows(tablet.getState(), 'result', lesson.student.row.id)).toHaveLength(2101);
  });

  it('halves the page after a timeout', async () => {
    const { phone } = await setUpLesson();
    const pull = vi.spyOn(phone.api, 'pull').mockRejectedValueOnce(TIMEOUT);
    await phone.engine.syncNow();
    await phone.engine.syncNow();
    expect(pull.mock.calls.map(([, { limit }]) => limit)).toEqual([2000, 1000]);
  });

  it('keeps the history of a class that is not open out of memory', async () => {
    const { phone, openTablet, score } = await setUpLesson();
    const tablet = await (await openTablet()).restart();
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.syncNow();
    await tablet.engine.syncNow();
    expect(tablet.getScore(score)).toBeUndefined();
  });

  it('shows a child that arrived before its parent', async () => {
    const { server, phone, openTablet, schoolClass } = await setUpLesson();
    const tablet = await openTablet();
    const student = buildStudent(schoolClass.row.id);
    const score = buildScore(student.row.id, 7);
    phone.engine.writeRows([student, score]);
    await phone.engine.syncNow();
    phone.engine.writeRows([student]);
    await phone.engine.syncNow();
    tablet.api.pull = (token, { since }) => server.client.pull(token, { since, limit: 1 });
    await tablet.engine.syncNow();
    expect(tablet.getScore(score)).toBe(7);
  });
});

describe('a rejected item', () => {
  const error = { status: 422, code: 'invalid_row', message: 'value is out of range' };

  async function setUpRejection(buildChange: (lesson: Lesson) => Lesson['score']) {
    const lesson = await setUpLesson();
    const { phone } = lesson;
    const change = buildChange(lesson);
    const push = vi.spyOn(phone.api, 'push').mockImplementationOnce(async (_token, { items }) => ({
      results: items.map(({ id }) => ({ id, status: 'rejected', error })),
    }));
    phone.engine.writeRows([change]);
    await phone.engine.syncNow();
    return { ...lesson, change, push, item: selectFailedItems(phone.getState())[0]! };
  }

  const buildEdit = ({ score }: Lesson) => buildScoreEdit(score, 2);

  it('stays listed with its error after a restart', async () => {
    const { phone } = await setUpRejection(buildEdit);
    expect(selectFailedItems((await phone.restart()).getState())).toMatchObject([{ error }]);
  });

  it('is not sent again until it is retried', async () => {
    const { phone, push, item } = await setUpRejection(buildEdit);
    await phone.engine.syncNow();
    expect(push).toHaveBeenCalledOnce();
    phone.engine.retryItem(item.id);
    await phone.engine.syncNow();
    expect(phone.getSummary()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  it('is replaced by the next edit of its row', async () => {
    const { phone, score } = await setUpRejection(buildEdit);
    phone.engine.writeRows([buildScoreEdit(score, 3)]);
    expect(phone.getSummary()).toMatchObject({ pendingCount: 1, failedCount: 0 });
  });

  it("hides the server's latest version until it is discarded", async () => {
    const { phone, openTablet, score, item } = await setUpRejection(buildEdit);
    const tablet = await openTablet();
    tablet.engine.writeRows([buildScoreEdit(score, 4)]);
    await tablet.engine.syncNow();
    await phone.engine.syncNow();
    expect(phone.getScore(score)).toBe(2);
    await phone.engine.discardItem(item.id);
    expect([phone.getScore(score), phone.getSummary().failedCount]).toEqual([4, 0]);
  });

  it('takes its new row with it when discarded', async () => {
    const { phone, change, item } = await setUpRejection(({ student }) =>
      buildScore(student.row.id, 5),
    );
    await phone.engine.discardItem(item.id);
    expect(phone.getScore(change)).toBeUndefined();
  });
});
