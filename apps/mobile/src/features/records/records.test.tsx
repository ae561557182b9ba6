import { buildClassFixture } from '@dev/testing/fixtures';
import {
  buildRunUse,
  buildScoreUse,
  buildSessionChanges,
  buildSwimChanges,
} from '@dev/testing/historyFixture';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { pressButton, typeOnKeypad } from '@dev/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openRecord(studentIndex = 0) {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [2] });
  const studentId = fixture.studentIds[studentIndex]!;
  const app = await renderApp({
    changes: [
      ...fixture.changes,
      ...buildSessionChanges(fixture, {
        date: '2025-09-15',
        activity: 'Athletics',
        toolUses: [buildRunUse([11, 13]), buildScoreUse('Long jump', [3.4, 3.85])],
      }),
      ...buildSessionChanges(fixture, {
        date: '2025-11-17',
        activity: 'Athletics',
        toolUses: [buildRunUse([12.5])],
      }),
      ...buildSwimChanges(fixture.studentIds[0]!, 9, '2025-10-06'),
    ],
    url: `/classes/${fixture.classId}/students/${studentId}`,
  });
  const getResults = () =>
    app.getClassRows('result', fixture.classId).filter((row) => row.studentId === studentId);
  return { app, getResults };
}

test.each(['12.5', '43.8', '9/10', '+1.5 km/h'])('the record shows the figure %s', async (text) => {
  await openRecord();
  expect(screen.getAllByText(text)).not.toHaveLength(0);
});

test('a score shows its rank', async () => {
  await openRecord();
  expect(screen.getByRole('button', { name: /Long jump.*2nd of 2, 3.4/ })).toBeOnTheScreen();
});

test('the filter hides the results of other tools', async () => {
  await openRecord();
  await fireEvent.press(screen.getByRole('radio', { name: 'MAS' }));
  expect(screen.queryByText('Long jump')).toBeNull();
});

test('a result can be corrected', async () => {
  await openRecord();
  await pressButton(/^Long jump/);
  await pressButton('View and correct');
  await typeOnKeypad('4.1');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /Long jump.*1st of 2.*4.1/ })).toBeOnTheScreen();
});

test('a result opens in its tool', async () => {
  await openRecord();
  await pressButton(/^Long jump/);
  await pressButton('Open in Scores');
  expect(await screen.findByRole('heading', { name: 'Long jump' })).toBeOnTheScreen();
});

test('deleting the last result of the filtered tool clears the filter', async () => {
  await openRecord();
  await fireEvent.press(screen.getByRole('radio', { name: 'Scores' }));
  await pressButton(/^Long jump/);
  await pressButton('Delete this result');
  await pressButton('Delete');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('a known MAS is stored without a session', async () => {
  const { getResults } = await openRecord(2);
  await pressButton('Type in a known MAS');
  await typeOnKeypad('14');
  await pressButton('Save');
  expect(getResults()).toMatchObject([
    { sessionId: null, payload: { protocol: 'manual', masKmh: 14, vo2max: 49 } },
  ]);
});

test('an implausible MAS is refused', async () => {
  const { getResults } = await openRecord(2);
  await pressButton('Type in a known MAS');
  await typeOnKeypad('125');
  await pressButton('Save');
  expect(getResults()).toEqual([]);
});

test('a result is marked until it has synced', async () => {
  await openRecord(2);
  await pressButton('Type in a known MAS');
  await typeOnKeypad('14');
  await pressButton('Save');
  expect(screen.getByText(/Waiting to sync/)).toBeOnTheScreen();
  await advanceTime(5000);
  expect(screen.queryByText(/Waiting to sync/)).toBeNull();
});

test('a result that has a conflict copy is marked', async () => {
  const { app, getResults } = await openRecord();
  const score = getResults().find(({ tool }) => tool === 'score')!;
  const row = { ...score, id: app.services.generateId(), originalResultId: score.id };
  await act(async () => app.syncEngine.writeRows([{ table: 'result', row }]));
  expect(screen.getByRole('button', { name: /^Long jump.*Two versions/ })).toBeOnTheScreen();
});

test('a current exemption shows its last day', async () => {
  await openRecord(2);
  expect(screen.getByText(/^Excused until/)).toBeOnTheScreen();
});

test('the exported record names no other student', async () => {
  const { app } = await openRecord();
  await pressButton('Export the folder as a PDF');
  await pressButton('Print');
  const reportText = JSON.stringify(app.services.createdReports);
  expect(new Set(reportText.match(/Adam|Alice|Amir/g))).toEqual(new Set(['Adam']));
});
