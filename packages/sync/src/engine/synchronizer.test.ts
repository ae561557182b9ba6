import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildScoreEdit } from '../../dev/rowFactories';
import { setUpLesson } from '../../dev/testDevice';
import { startSystemTimer } from './dependencies';

async function setUpTimers() {
  const lesson = await setUpLesson({ startTimer: startSystemTimer });
  const { phone, score } = lesson;
  const writeScore = (value: number) => phone.engine.writeRows([buildScoreEdit(score, value)]);
  return { ...lesson, writeScore, push: vi.spyOn(phone.api, 'push') };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('scheduling', () => {
  it('syncs 300 ms after a write', async () => {
    const { writeScore, push } = await setUpTimers();
    writeScore(2);
    await vi.advanceTimersByTimeAsync(299);
    expect(push).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(push).toHaveBeenCalledOnce();
  });

  it('keeps syncing under continuous taps', async () => {
    const { writeScore, push } = await setUpTimers();
    for (let value = 0; value < 9; value += 1) {
      writeScore(value);
      await vi.advanceTimersByTimeAsync(100);
    }
    expect(push).toHaveBeenCalledTimes(3);
  });

  it('doubles the delay between retries, up to 30 s', async () => {
    const { server, writeScore, push } = await setUpTimers();
    server.setOffline(true);
    writeScore(2);
    await vi.advanceTimersByTimeAsync(300);
    const delays = [];
    for (let count = 0; count < 7; count += 1) {
      const startMs = Date.now();
      await vi.advanceTimersToNextTimerAsync();
      delays.push((Date.now() - startMs) / 1000);
    }
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
    expect(push).toHaveBeenCalledTimes(8);
  });

  it('waits while offline, and syncs on reconnect', async () => {
    const { phone, writeScore, push } = await setUpTimers();
    phone.engine.setOnline(false);
    writeScore(2);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(push).not.toHaveBeenCalled();
    phone.engine.setOnline(true);
    await vi.advanceTimersByTimeAsync(0);
    expect(phone.getSummary().pendingCount).toBe(0);
  });

  it('runs one more sync for all calls made during a sync', async () => {
    const { server, phone } = await setUpTimers();
    const pull = vi.spyOn(phone.api, 'pull');
    server.setDelayMs(100);
    for (let count = 0; count < 4; count += 1) {
      void phone.engine.syncNow();
      await vi.advanceTimersByTimeAsync(10);
    }
    expect(pull).toHaveBeenCalledOnce();
    await vi.advanceTimersByTimeAsync(1000);
    expect(pull).toHaveBeenCalledTimes(2);
  });

  it('leaves no timer after close', async () => {
    const { phone, writeScore } = await setUpTimers();
    writeScore(2);
    await phone.engine.close({ removeData: 'never' });
    expect(vi.getTimerCount()).toBe(0);
  });
});
