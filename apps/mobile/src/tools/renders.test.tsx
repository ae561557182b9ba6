import { buildClassFixture, STUDENT_NAMES } from '@dev/testing/fixtures';
import { advanceTime, renderApp, skipTime } from '@dev/testing/renderApp';
import { listRenderedLabels } from '@dev/testing/renders';
import { pressButton, pressRadio } from '@dev/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';

const STUDENT_COUNT = 5;
const CLOCK_TEXT = /(\d\d:\d\d|^\.\d)$/;

/** Classes, Class Home and the session stay mounted below the tool. */
async function openTool(name: string) {
  const { changes } = buildClassFixture({ studentCount: STUDENT_COUNT });
  const app = await renderApp({ changes });
  // A sync that ends during a test would render the sync badge.
  await act(() => app.services.setOnline(false));
  await pressButton(/^5e B/);
  await pressButton('Start session');
  await pressButton(name);
}

async function startClock() {
  await pressButton('Start');
  await skipTime(130);
}

async function listRenderedStudents(action: () => Promise<unknown>) {
  // The Undo and Next buttons name a student, but are not that student's tile or row.
  const labels = (await listRenderedLabels(action)).filter((label) => !/^(Undo|Next)/.test(label));
  return STUDENT_NAMES.filter((name) => labels.some((label) => label.includes(name)));
}

describe('a tap renders no other student', () => {
  test('in the speed test', async () => {
    await openTool('Speed test');
    await startClock();
    expect(await listRenderedStudents(() => pressButton('Alice R.'))).toEqual(['Alice R']);
  });

  test('in laps', async () => {
    await openTool('Laps');
    await startClock();
    expect(await listRenderedStudents(() => pressButton(/^Alice R\./))).toEqual(['Alice R']);
  });

  test('in observation', async () => {
    await openTool('Observation');
    await pressButton(/^Quick start/);
    expect(await listRenderedStudents(() => pressRadio('Alice R., 2 stars'))).toEqual(['Alice R']);
  });

  test('in the counter', async () => {
    await openTool('Counter');
    await pressButton('Add Passes');
    await pressButton('Start counting');
    expect(await listRenderedStudents(() => pressButton('Increase Alice R.'))).toEqual(['Alice R']);
  });

  test('in swimming', async () => {
    await openTool('Swimming');
    await pressRadio('By step');
    const validateStep = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));
    // The first tap creates the tool instance, which every tile depends on.
    await validateStep('Adam B.');
    expect(await listRenderedStudents(() => validateStep('Alice R.'))).toEqual(['Alice R']);
  });

  test('in teams', async () => {
    await openTool('Teams');
    await pressButton('Build teams');
    const selectStudent = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Alice R.' }));
    expect(await listRenderedStudents(selectStudent)).toEqual(['Alice R']);
  });

  test('on the keypad of a score sheet', async () => {
    await openTool('Scores');
    await pressButton('Enter scores');
    expect(await listRenderedStudents(() => pressButton('7'))).toEqual(['Adam B']);
  });
});

test('saving a score renders that row and the next one', async () => {
  await openTool('Scores');
  await pressButton('Enter scores');
  await pressButton('7');
  expect(await listRenderedStudents(() => pressButton(/^Next/))).toEqual(['Adam B', 'Alice R']);
});

test('a running clock renders its time and nothing else', async () => {
  await openTool('Laps');
  await startClock();
  const labels = await listRenderedLabels(() => advanceTime(1_000));
  expect(labels.filter((label) => !CLOCK_TEXT.test(label))).toEqual([]);
  expect(labels).toContain('02:08');
});
