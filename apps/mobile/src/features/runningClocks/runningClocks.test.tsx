import { randomUUID } from 'node:crypto';
import { startTimer, toCalendarDate, toTimestamp } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp, skipTime, type RenderedApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signedOut } from '@/state/authSlice';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: function useKeepAwake() {
    require('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => void (mockWakeLockCount -= 1);
    }, []);
  },
}));

const getPlayingTracks = (app: RenderedApp) =>
  app.services.audio.tracks.filter((track) => track.isPlaying());

async function startSpeedTest() {
  const fixture = buildClassFixture({ studentCount: 3 });
  const app = await renderApp({ changes: fixture.changes, url: `/classes/${fixture.classId}` });
  await pressButton('Speed test');
  await pressButton('Start');
  await advanceTime(0);
  return app;
}

function buildSession(classId: string, endedAt?: string) {
  const startedAt = toTimestamp(Date.now());
  const date = toCalendarDate(Date.now());
  return { id: randomUUID(), classId, date, activity: '', startedAt, endedAt };
}

async function receiveRemoteClock() {
  const fixture = buildClassFixture({ studentCount: 3 });
  const session = buildSession(fixture.classId);
  const instance: RowChange = {
    table: 'toolInstance',
    row: {
      id: randomUUID(),
      sessionId: session.id,
      tool: 'speedTest',
      settings: { protocol: 'prog2' },
      timerState: startTimer(Date.now() - 60_000),
      createdAt: session.startedAt,
    },
  };
  const app = await renderApp({
    changes: [...fixture.changes, { table: 'session', row: session }, instance],
  });
  await pressButton(/^Back to Speed test/);
  return app;
}

test('the track goes on when the screen is left', async () => {
  const app = await startSpeedTest();
  await pressButton('Back');
  await advanceTime(1_000);
  expect(getPlayingTracks(app)).toEqual([app.services.audio.tracks[0]]);
});

test('a running clock keeps the screen awake on another screen', async () => {
  await startSpeedTest();
  await pressButton('Back');
  expect(mockWakeLockCount).toBe(1);
});

test('a paused clock lets the screen sleep', async () => {
  await startSpeedTest();
  await pressButton('Pause');
  expect(mockWakeLockCount).toBe(0);
});

test('the bar leads back to the clock', async () => {
  await startSpeedTest();
  await pressButton('Back');
  await pressButton('Back to Speed test, 5e B, 00:00');
  expect(screen.getByText('Stage 1')).toBeOnTheScreen();
});

test('the clock’s own screen has no bar', async () => {
  await startSpeedTest();
  expect(screen.queryByRole('button', { name: /^Back to Speed test/ })).toBeNull();
});

test('after a relaunch on Classes, the track rejoins the clock', async () => {
  const app = await startSpeedTest();
  await skipTime(100);
  await app.relaunch('/');
  await advanceTime(0);
  expect(getPlayingTracks(app).map((track) => Math.round(track.getPositionS()))).toEqual([100]);
});

test('an interrupted track is announced', async () => {
  const app = await startSpeedTest();
  await act(async () => app.services.audio.setInterrupted(true));
  await advanceTime(2_000);
  expect(screen.getByText(/The beeps cannot play/)).toBeOnTheScreen();
});

test('two clocks sound at once', async () => {
  const app = await startSpeedTest();
  await pressButton('Back');
  await pressButton('Timer');
  await pressButton('Start');
  await advanceTime(1_000);
  expect(getPlayingTracks(app)).toHaveLength(2);
});

test('finishing releases the track', async () => {
  const app = await startSpeedTest();
  await pressButton('Finish');
  await pressButton(/^Finish with no result/);
  expect(app.services.audio.tracks).toMatchObject([{ isReleased: true }]);
});

test('signing out releases the track', async () => {
  const app = await startSpeedTest();
  await act(async () => app.store.dispatch(signedOut()));
  expect(app.services.audio.tracks).toMatchObject([{ isReleased: true }]);
});

test('a clock that another device started is silent', async () => {
  const app = await receiveRemoteClock();
  expect(app.services.audio.tracks).toEqual([]);
});

test('"Play here" sounds a clock that another device started', async () => {
  const app = await receiveRemoteClock();
  await pressButton(/Play here$/);
  await advanceTime(0);
  expect(getPlayingTracks(app)).toHaveLength(1);
});

test('a clock that is started in an ended session has its bar', async () => {
  const { classId, changes } = buildClassFixture({ studentCount: 3 });
  const session = buildSession(classId, toTimestamp(Date.now() - 1));
  await renderApp({
    changes: [...changes, { table: 'session', row: session }],
    url: `/classes/${classId}/tools/speedTest?sessionId=${session.id}&instanceId=${randomUUID()}`,
  });
  await pressButton('Start');
  await act(async () => router.navigate('/'));
  expect(await screen.findByRole('button', { name: /^Back to Speed test/ })).toBeOnTheScreen();
});
