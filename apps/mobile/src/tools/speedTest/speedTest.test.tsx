import { randomUUID } from 'node:crypto';
import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp, skipTime } from '@dev/testing/renderApp';
import { buildLateArrival } from '@dev/testing/teamFixtures';
import { pressButton, pressRadio, startClock, typeOnKeypad } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

async function openSpeedTest(protocol: RegExp) {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [1] });
  const app = await renderApp({ changes: fixture.changes, url: `/classes/${fixture.classId}` });
  await pressButton('Speed test');
  await pressRadio(protocol);
  const getPayloads = () =>
    app.getClassRows('result', fixture.classId).map((result) => result.payload);
  return { app, classId: fixture.classId, getPayloads };
}

async function startTest(protocol: RegExp) {
  const speedTest = await openSpeedTest(protocol);
  await startClock();
  return speedTest;
}

describe('a progressive test', () => {
  test('a stop after the 11.5 km/h stage of VAMEVAL shows 11.5', async () => {
    await startTest(/^VAMEVAL/);
    await skipTime(490);
    await pressButton('Adam B.');
    expect(screen.getByRole('button', { name: 'Adam B., 11.5' })).toBeOnTheScreen();
  });

  test('a stop after half a Léger-Boucher stage adds 0.5', async () => {
    const { getPayloads } = await startTest(/^Léger/);
    await skipTime(300);
    await pressButton('Adam B.');
    expect(getPayloads()).toEqual([{ protocol: 'prog1', stage: 2, masKmh: 9.5, vo2max: 33.3 }]);
  });

  test('a stop within the first stage says that it gives no MAS', async () => {
    const { getPayloads } = await startTest(/^VAMEVAL/);
    await pressButton('Adam B.');
    expect(screen.getByText(/during the first stage, which gives no MAS/)).toBeOnTheScreen();
    expect(getPayloads()).toEqual([]);
  });

  test('"Still running" removes the result', async () => {
    const { getPayloads } = await startTest(/^VAMEVAL/);
    await skipTime(130);
    await pressButton('Adam B.');
    await pressButton('Adam B., 8.5');
    await pressButton('Still running');
    expect(getPayloads()).toEqual([]);
  });

  test('a second tap can choose another stage', async () => {
    const { getPayloads } = await startTest(/^VAMEVAL/);
    await skipTime(130);
    await pressButton('Adam B.');
    await pressButton('Adam B., 8.5');
    await pressRadio('8.0');
    expect(getPayloads()).toMatchObject([{ stage: 1, masKmh: 8 }]);
  });

  test('finishing can give the current MAS to those still running', async () => {
    const { getPayloads } = await startTest(/^VAMEVAL/);
    await skipTime(130);
    await pressButton('Adam B.');
    await skipTime(60);
    await pressButton('Finish');
    await pressButton('Give this student 9.0 km/h');
    expect(getPayloads()).toMatchObject([{ masKmh: 8.5 }, { masKmh: 9 }]);
  });

  test('the results show the change since the last test', async () => {
    await startTest(/^VAMEVAL/);
    await skipTime(70);
    await pressButton('Finish');
    await pressButton(/^Give these 2 students/);
    await pressButton('Done');
    await pressButton('Speed test');
    await pressButton('Start a new one');
    await pressButton('Start');
    await skipTime(190);
    await pressButton('Finish');
    await pressButton(/^Give these 2 students/);
    expect(screen.getAllByText('+1.0')).toHaveLength(2);
  });

  test('a late arrival joins a test for which everyone was chosen', async () => {
    const { app, classId } = await openSpeedTest(/^VAMEVAL/);
    await pressButton(/^Who takes part/);
    await pressButton('Everyone');
    await pressButton('Done');
    await startClock();
    await act(() => app.syncEngine.writeRows([buildLateArrival(classId)]));
    expect(screen.getByText('3 still running')).toBeOnTheScreen();
  });

  test('discarding deletes the results', async () => {
    const { getPayloads } = await startTest(/^VAMEVAL/);
    await skipTime(130);
    await pressButton('Adam B.');
    await pressButton('Finish');
    await pressButton('Discard the test');
    await pressButton('Discard the test');
    expect(getPayloads()).toEqual([]);
  });

  test('a discarded test can be started again', async () => {
    const { app } = await startTest(/^VAMEVAL/);
    await pressButton('Finish');
    await pressButton('Discard the test');
    await pressButton('Discard the test');
    await pressButton('Start');
    expect(await screen.findByText('Get ready')).toBeOnTheScreen();
    expect(app.services.audio.tracks.map((track) => track.isPlaying())).toEqual([false, true]);
  });
});

describe('a timed run', () => {
  test('2,400 m in 12 minutes gives MAS 12 and VO₂max 42', async () => {
    const { getPayloads } = await startTest(/^Cooper/);
    await skipTime(720);
    await typeOnKeypad('2400');
    await pressButton(/^Next/);
    expect(getPayloads()).toEqual([{ protocol: 'run12', distanceM: 2400, masKmh: 12, vo2max: 42 }]);
  });

  test('an implausible distance is not saved unless confirmed', async () => {
    const { getPayloads } = await openSpeedTest(/^Cooper/);
    await pressButton(/Enter the distances/);
    await typeOnKeypad('24000');
    await pressButton(/^Next/);
    await pressButton('Type it again');
    expect(getPayloads()).toEqual([]);
  });

  test('counted laps and extra metres add up', async () => {
    const { getPayloads } = await startTest(/^Half-Cooper/);
    for (let lap = 0; lap < 6; lap++) {
      await skipTime(55);
      await pressButton(/^Adam B\./);
    }
    await skipTime(30);
    await typeOnKeypad('50');
    await pressButton(/^Next/);
    expect(getPayloads()).toMatchObject([{ distanceM: 1250, masKmh: 12.5 }]);
  });

  test('counted laps with no extra metres are saved as whole laps', async () => {
    const { getPayloads } = await openSpeedTest(/^Half-Cooper/);
    await pressButton(/Enter the distances/);
    await pressRadio('Laps of 200 m');
    await typeOnKeypad('5');
    await pressButton('Save and hide the keypad');
    await pressButton('See results');
    await pressButton('Save these distances');
    expect(getPayloads()).toMatchObject([{ distanceM: 1000, masKmh: 10 }]);
  });

  test('clearing the extra metres keeps the counted laps', async () => {
    const { getPayloads } = await startTest(/^Half-Cooper/);
    for (let lap = 0; lap < 6; lap++) {
      await skipTime(55);
      await pressButton(/^Adam B\./);
    }
    await skipTime(30);
    await typeOnKeypad('5');
    await pressButton(/^Next/);
    await pressButton(/^Adam B\./);
    await pressButton('Delete the last digit');
    await pressButton(/^Next/);
    expect(getPayloads()).toEqual([{ lapDistanceM: 200, lapCount: 6 }]);
  });

  test('a double tap counts one lap', async () => {
    await startTest(/^Cooper/);
    await pressButton(/^Adam B\./);
    await pressButton(/^Adam B\./);
    expect(screen.getByRole('button', { name: 'Adam B., 1 lap' })).toBeOnTheScreen();
  });

  test('undoing a lap does not rewind the clock', async () => {
    await startTest(/^Cooper/);
    await skipTime(60);
    await pressButton(/^Adam B\./);
    await pressButton('Pause');
    await skipTime(100);
    await pressButton('Resume');
    await pressButton('Undo Adam B.');
    expect(screen.getByText('11:00')).toBeOnTheScreen();
  });

  test('a result can be corrected from the results', async () => {
    const { getPayloads } = await openSpeedTest(/^Cooper/);
    await pressButton(/Enter the distances/);
    await typeOnKeypad('2400');
    await pressButton('Save and hide the keypad');
    await pressButton('See results');
    await pressButton(/^Adam B\./);
    await typeOnKeypad('2000');
    await pressButton('Save');
    expect(getPayloads()).toMatchObject([{ distanceM: 2000, masKmh: 10, vo2max: 35 }]);
  });
});

test('a known MAS with no session can be corrected in the record', async () => {
  const { classId, studentIds, changes } = buildClassFixture({ studentCount: 1 });
  const row = {
    id: randomUUID(),
    studentId: studentIds[0]!,
    sessionId: null,
    tool: 'mas',
    payload: { protocol: 'manual', masKmh: 11, vo2max: 38.5 },
    createdAt: new Date().toISOString(),
  } as const;
  const app = await renderApp({
    changes: [...changes, { table: 'result', row }],
    url: `/classes/${classId}/students/${row.studentId}`,
  });
  await pressButton(/^Known MAS/);
  await pressButton('View and correct');
  await typeOnKeypad('12');
  await pressButton('Save');
  expect(app.getClassRows('result', classId)).toMatchObject([
    { sessionId: null, payload: { protocol: 'manual', masKmh: 12, vo2max: 42 } },
  ]);
});
