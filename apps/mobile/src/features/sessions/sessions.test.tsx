import { randomUUID } from 'node:crypto';
import { getTimerStatus } from '@chalkline/domain';
import { buildClassFixture, getRelativeDate } from '@dev/testing/fixtures';
import { renderApp, skipTime } from '@dev/testing/renderApp';
import { buildSessionFixture } from '@dev/testing/sessionFixture';
import { pickDate, pressButton, pressRadio } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

async function renderClassWithoutSession(path = '') {
  const { classId, changes } = buildClassFixture({ studentCount: 3 });
  const app = await renderApp({ changes, url: `/classes/${classId}${path}` });
  return { getSessions: () => app.getClassRows('session', classId) };
}

async function renderSession(options?: Parameters<typeof buildSessionFixture>[1]) {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [2] });
  const session = buildSessionFixture(fixture, options);
  const app = await renderApp({
    changes: [...fixture.changes, ...session.changes],
    url: `/classes/${fixture.classId}/sessions`,
  });
  await pressButton(/^Athletics/);
  return { ...app, ...session, classId: fixture.classId };
}

async function deleteScoreSheet() {
  await pressButton('Options for Long jump');
  await pressButton('Delete');
  await pressButton('Delete');
}

test('resuming does not create a second session', async () => {
  const { getSessions } = await renderClassWithoutSession();
  await pressButton('Start session');
  await pressButton('Back');
  await pressButton('Resume session');
  expect(getSessions()).toMatchObject([{ date: getRelativeDate(0) }]);
});

test('one tap sets the activity', async () => {
  const { getSessions } = await renderClassWithoutSession();
  await pressButton('Start session');
  await pressRadio('Badminton');
  expect(getSessions()).toMatchObject([{ activity: 'Badminton' }]);
});

test('ending a session opens its summary', async () => {
  const { getClassRows, classId } = await renderSession();
  await pressButton('End session');
  await pressButton('End session');
  expect(await screen.findByRole('heading', { name: 'Session summary' })).toBeOnTheScreen();
  expect(getClassRows('session', classId)).toMatchObject([{ endedAt: expect.any(String) }]);
});

async function startTimer(mode: string) {
  await pressButton('Timer');
  await pressRadio(mode);
  await pressButton('Start');
  await pressButton('Back');
}

test('ending a session stops its running clock', async () => {
  const { getClassRows, classId } = await renderSession();
  await startTimer('Stopwatch');
  await pressButton('End session');
  await pressButton('Stop and end session');
  const timer = getClassRows('toolInstance', classId).find(({ tool }) => tool === 'timer');
  expect(getTimerStatus(timer?.timerState)).toBe('ended');
});

async function endSessionDuring(protocol: RegExp, elapsedS: number) {
  await renderSession();
  await pressButton('Speed test');
  await pressRadio(protocol);
  await pressButton('Start');
  await skipTime(elapsedS);
  await pressButton('Back');
  await pressButton('End session');
}

test('ending a session leads back to the students who are still running', async () => {
  await endSessionDuring(/^VAMEVAL/, 130);
  await pressButton('Record them first');
  expect(await screen.findByText('2 still running')).toBeOnTheScreen();
});

test('ending a session names the students whose distance is missing', async () => {
  await endSessionDuring(/^Cooper/, 730);
  expect(screen.getByText('No MAS yet for Adam B., Alice R.')).toBeOnTheScreen();
});

test('a session that a tool started takes its activity when it ends', async () => {
  const { getSessions } = await renderClassWithoutSession();
  await pressButton('Draw');
  await pressButton('Back');
  await pressButton('End session');
  await pressRadio('Badminton');
  await pressButton('End session');
  expect(getSessions()).toMatchObject([{ activity: 'Badminton', endedAt: expect.any(String) }]);
});

test('a countdown that has run out does not count as a running clock', async () => {
  await renderSession();
  await startTimer('Countdown');
  jest.setSystemTime(Date.now() + 30 * 60_000);
  await pressButton('End session');
  expect(screen.getByText(/^Next comes the summary/)).toBeOnTheScreen();
});

test('a session that ended today can be resumed', async () => {
  await renderSession();
  await pressButton('End session');
  await pressButton('End session');
  await pressButton('Done');
  await pressButton(/^Athletics/);
  await pressButton('Session menu');
  await pressButton('Resume session');
  expect(screen.getByRole('button', { name: 'End session' })).toBeOnTheScreen();
});

test('a past session opens its tools with the attendance of its date', async () => {
  await renderSession({ daysAgo: 3 });
  await pressButton(/^Long jump/);
  expect(await screen.findByRole('radio', { name: 'Enter · 2 of 3' })).toBeOnTheScreen();
});

test('an earlier lesson is created on the chosen date', async () => {
  const { getSessions } = await renderClassWithoutSession('/sessions');
  await pressButton('Enter an earlier lesson');
  await pickDate('Date of the lesson', getRelativeDate(-4));
  await pressButton('Create the session');
  expect(getSessions()).toMatchObject([{ date: getRelativeDate(-4) }]);
});

test('a lesson cannot be entered for a future date', async () => {
  const { getSessions } = await renderClassWithoutSession('/sessions');
  await pressButton('Enter an earlier lesson');
  await pickDate('Date of the lesson', getRelativeDate(1));
  await pressButton('Create the session');
  expect(getSessions()).toEqual([]);
});

test('a recorded tool prints its own report', async () => {
  const { services } = await renderSession();
  await pressButton('Options for Long jump');
  await pressButton('Print or export');
  await pressButton('Print');
  expect(services.createdReports).toMatchObject([{ title: 'Long jump' }]);
});

test('the deletion sheet counts the results that leave the folders', async () => {
  await renderSession();
  await pressButton('Options for Long jump');
  await pressButton('Delete');
  expect(screen.getByText(/2 results also leave the students’ folders/)).toBeOnTheScreen();
});

test('deleting a tool instance deletes its results', async () => {
  const { getClassRows, classId } = await renderSession();
  await deleteScoreSheet();
  expect(getClassRows('toolInstance', classId)).toEqual([]);
  expect(getClassRows('result', classId)).toEqual([]);
});

test('deleting a tool instance deletes its teams and no others', async () => {
  const { getClassRows, syncEngine, classId, sessionId, instanceId } = await renderSession();
  const buildTeam = (name: string, toolInstanceId: string) => ({
    table: 'team' as const,
    row: { id: randomUUID(), sessionId, toolInstanceId, name, studentIds: [] },
  });
  await act(() =>
    syncEngine.writeRows([buildTeam('Own', instanceId), buildTeam('Other', randomUUID())]),
  );
  await deleteScoreSheet();
  expect(getClassRows('team', classId)).toMatchObject([{ name: 'Other' }]);
});

test('deleting a session deletes its results', async () => {
  const { getClassRows, classId } = await renderSession();
  await pressButton('Session menu');
  await pressButton('Delete the session');
  await pressButton('Delete');
  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  expect(getClassRows('result', classId)).toEqual([]);
});
