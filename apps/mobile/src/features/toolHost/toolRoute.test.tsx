import { randomUUID } from 'node:crypto';
import type { RowChange } from '@chalkline/sync';
import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp, skipTime } from '@dev/testing/renderApp';
import { buildSessionFixture } from '@dev/testing/sessionFixture';
import { pressButton, startClock } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

describe('a link shows "Nothing here"', () => {
  const fixture = buildClassFixture({ studentCount: 1 });
  const otherFixture = buildClassFixture({ name: '4e C', studentCount: 1 });
  const { sessionId, instanceId, changes } = buildSessionFixture(otherFixture);
  const classUrl = `/classes/${fixture.classId}`;

  test.each([
    ['a missing class', `/classes/${randomUUID()}`],
    ['a missing student', `${classUrl}/students/${randomUUID()}`],
    ['a missing session', `${classUrl}/sessions/${randomUUID()}/summary`],
    [
      'a tool of another class',
      `${classUrl}/tools/scores?sessionId=${sessionId}&instanceId=${instanceId}`,
    ],
    [
      'a student of another class',
      `${classUrl}/students/edit?studentId=${otherFixture.studentIds[0]}`,
    ],
  ])('for %s', async (_, url) => {
    await renderApp({ changes: [...fixture.changes, ...otherFixture.changes, ...changes], url });
    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('while a speed test runs', () => {
  async function startSpeedTest() {
    const { classId, changes } = buildClassFixture({ studentCount: 3 });
    const app = await renderApp({ changes, url: `/classes/${classId}` });
    await pressButton('Speed test');
    await startClock();
    await skipTime(130);
    const writeChange = async (change: RowChange) => {
      await act(() => app.syncEngine.writeRows([change]));
      await advanceTime(0);
    };
    return { app, classId, changes, writeChange };
  }

  test('deleting the class silences it', async () => {
    const { app, changes, writeChange } = await startSpeedTest();
    await writeChange({ table: 'class', row: { ...changes[0]!.row, deleted: true } } as RowChange);
    expect(app.services.audio.tracks.map((track) => track.isPlaying())).toEqual([false]);
  });

  test('deleting the session silences it', async () => {
    const { app, classId, writeChange } = await startSpeedTest();
    const [session] = app.getClassRows('session', classId);
    await writeChange({ table: 'session', row: { ...session!, deleted: true } });
    expect(app.services.audio.tracks.map((track) => track.isPlaying())).toEqual([false]);
  });

  test('a deleted student stops counting as a runner', async () => {
    const { app, classId, writeChange } = await startSpeedTest();
    const [student] = app.getClassRows('student', classId);
    await writeChange({ table: 'student', row: { ...student!, deleted: true } });
    expect(screen.getByText('2 still running')).toBeOnTheScreen();
  });
});
