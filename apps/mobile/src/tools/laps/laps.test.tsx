import { buildClassFixture } from '@dev/testing/fixtures';
import { buildMasChanges } from '@dev/testing/masFixtures';
import { renderApp, skipTime } from '@dev/testing/renderApp';
import { pressButton, pressRadio, startClock, typeOnKeypad } from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

/** Adam has a MAS of 12, so his target over the default 200 m is 60 s. Alice has none. */
async function openLaps() {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [2] });
  const app = await renderApp({
    changes: [...fixture.changes, ...buildMasChanges(fixture.studentIds, [12])],
    url: `/classes/${fixture.classId}`,
  });
  await pressButton('Laps');
  const getLaps = () =>
    app
      .getClassRows('result', fixture.classId)
      .flatMap((result) =>
        result.tool === 'lap' ? [result.payload.lapTimesS.map(Math.round)] : [],
      );
  return { app, fixture, getLaps };
}

async function timeLaps(name: string, lapTimesS: number[]) {
  for (const timeS of lapTimesS) {
    await skipTime(timeS);
    await pressButton(new RegExp(`^${name}`));
  }
}

async function openAdamsLaps() {
  await fireEvent(screen.getByRole('button', { name: /^Adam/ }), 'longPress');
}

async function finishRun() {
  await pressButton('Finish');
  await pressButton('Finish');
}

test('400 m at 100% gives a student with a MAS of 12 a target of 120 s', async () => {
  await openLaps();
  await pressButton('Lap distance, 200 m');
  await typeOnKeypad('400');
  await pressButton('Save');
  expect(screen.getByText('120 s')).toBeOnTheScreen();
});

test('a tile shows the lap time, the target and the signed difference', async () => {
  await openLaps();
  await startClock();
  await timeLaps('Adam', [65]);
  expect(
    screen.getByRole('button', { name: 'Adam B., 1:05/1:00, +5 s, Lap 1, too slow' }),
  ).toBeOnTheScreen();
});

test('a student without a MAS is timed without a target', async () => {
  await openLaps();
  await startClock();
  await timeLaps('Alice', [65]);
  expect(screen.getByRole('button', { name: 'Alice R., 1:05, No MAS, Lap 1' })).toBeOnTheScreen();
});

test('an excused student cannot be tapped', async () => {
  await openLaps();
  await startClock();
  expect(screen.getByRole('button', { name: 'Amir K., Excused' })).toBeDisabled();
});

test('a double tap is not a lap', async () => {
  const { getLaps } = await openLaps();
  await startClock();
  await timeLaps('Adam', [60, 0.4]);
  expect(getLaps()).toEqual([[60]]);
});

test('undo removes the lap, and the next tap still measures from the start', async () => {
  const { getLaps } = await openLaps();
  await startClock();
  await timeLaps('Adam', [20]);
  await pressButton('Undo Adam B.');
  await timeLaps('Adam', [40]);
  expect(getLaps()).toEqual([[60]]);
});

test('a pause is not part of a lap', async () => {
  const { getLaps } = await openLaps();
  await startClock();
  await skipTime(30);
  await pressButton('Pause');
  await timeLaps('Adam', [100]);
  await pressButton('Resume');
  await timeLaps('Adam', [31]);
  expect(getLaps()).toEqual([[61]]);
});

test('with a staggered start, the first tap starts the student', async () => {
  const { getLaps } = await openLaps();
  await pressRadio(/Staggered/);
  await startClock();
  await timeLaps('Adam', [15, 58]);
  expect(getLaps()).toEqual([[58]]);
});

test('finishing leaves no Result for a student who started and ran no lap', async () => {
  const { getLaps } = await openLaps();
  await pressRadio(/Staggered/);
  await startClock();
  await timeLaps('Adam', [15]);
  await finishRun();
  expect(await screen.findByText('No laps timed')).toBeOnTheScreen();
  expect(getLaps()).toEqual([]);
});

test('a tap after the last lap adds none', async () => {
  const { getLaps } = await openLaps();
  await pressButton('Increase Laps');
  await startClock();
  await timeLaps('Adam', [60, 60]);
  expect(getLaps()).toEqual([[60]]);
});

test('a missed tap is corrected by splitting the lap', async () => {
  const { getLaps } = await openLaps();
  await startClock();
  await timeLaps('Adam', [124]);
  await openAdamsLaps();
  await pressButton(/^Lap 1/);
  await pressButton(/^I missed a tap/);
  expect(getLaps()).toEqual([[62, 62]]);
});

test('an extra tap is corrected by joining two laps', async () => {
  const { getLaps } = await openLaps();
  await startClock();
  await timeLaps('Adam', [20, 41]);
  await openAdamsLaps();
  await pressButton(/^Lap 1/);
  await pressButton(/^This tap was extra/);
  expect(getLaps()).toEqual([[61]]);
});

test('a lap can be added after the finish', async () => {
  const { getLaps } = await openLaps();
  await startClock();
  await timeLaps('Adam', [60]);
  await finishRun();
  await pressButton(/^Adam B., 1 lap/);
  await pressButton('Add a lap');
  await typeOnKeypad('1:02');
  await pressButton('Save');
  expect(getLaps()).toEqual([[60, 62]]);
});

test('correcting the distance updates the targets of laps already timed', async () => {
  await openLaps();
  await startClock();
  await timeLaps('Adam', [75]);
  await pressButton('Settings');
  await pressButton('Increase Lap distance');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^Adam B., 1:15\/1:15, 0 s/ })).toBeOnTheScreen();
});

test('a run continues after a relaunch', async () => {
  const { app, fixture } = await openLaps();
  await startClock();
  await timeLaps('Adam', [60]);
  await app.relaunch(`/classes/${fixture.classId}`);
  await pressButton('Laps');
  expect(await screen.findByRole('button', { name: /^Adam B., 1:00.*Lap 1/ })).toBeOnTheScreen();
});

test('the printed student record charts the laps against percentages of MAS', async () => {
  const { app, fixture } = await openLaps();
  await startClock();
  await timeLaps('Adam', [60, 75]);
  await finishRun();
  await app.relaunch(`/classes/${fixture.classId}/students/${fixture.studentIds[0]}`);
  await pressButton('Export the folder as a PDF');
  await pressButton('Share the PDF');
  const blocks = app.services.createdReports[0]?.sections.flatMap((section) => section.blocks);
  expect(blocks?.find((block) => block.type === 'lineChart')).toMatchObject({
    points: [{ valueText: '100' }, { valueText: '80' }],
    referenceLines: expect.arrayContaining([{ label: '100%', value: 100 }]),
  });
});

test('the CSV export gives each lap in seconds', async () => {
  const { app } = await openLaps();
  await startClock();
  await timeLaps('Adam', [58, 62]);
  await finishRun();
  await pressButton('Print or export');
  await pressButton(/CSV/);
  expect(app.services.createdTexts[0]).toMatch(/Adam B\.,12\.0,60\.0,120\.\d,100,58\.\d,62\.\d/);
});
