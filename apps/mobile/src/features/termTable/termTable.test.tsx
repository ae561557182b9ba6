import { buildClassFixture } from '@dev/testing/fixtures';
import { buildRunUse, buildScoreUse, buildSessionChanges } from '@dev/testing/historyFixture';
import { renderApp } from '@dev/testing/renderApp';
import { pickDate, pressButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

async function openTermTable() {
  const fixture = buildClassFixture({ studentCount: 3 });
  const app = await renderApp({
    changes: [
      ...fixture.changes,
      ...buildSessionChanges(fixture, {
        date: '2025-09-15',
        activity: 'Running',
        toolUses: [buildRunUse([11, 13])],
        levels: [2, 4],
      }),
      ...buildSessionChanges(fixture, {
        date: '2025-11-17',
        activity: 'Jumping',
        toolUses: [buildScoreUse('Long jump', [3.4, 2.9, 3.85])],
        levels: [3, 4],
      }),
    ],
    url: `/classes/${fixture.classId}/term`,
  });
  const exportCsv = async () => {
    await pressButton('Print or export');
    await pressButton(/CSV/);
    return app.services.createdTexts[0]!.trim().split('\r\n');
  };
  return { app, fixture, exportCsv };
}

function getNames() {
  return screen.getAllByText(/^A\w+ \w\.$/).map((name) => name.props.children);
}

test('a column sorts from the highest value, with missing values last', async () => {
  await openTermTable();
  await pressButton('Sort by MAS (km/h)');
  expect(getNames()).toEqual(['Alice R.', 'Adam B.', 'Amir K.']);
});

test('a second tap on the sorted column reverses the order', async () => {
  await openTermTable();
  await pressButton(/^Student, sorted/);
  expect(getNames()).toEqual(['Amir K.', 'Alice R.', 'Adam B.']);
});

test('the activity filter applies to engagement', async () => {
  await openTermTable();
  await pressButton('All activities');
  await pressButton(/^Jumping/);
  expect(screen.getByLabelText('Adam B., Engagement, 3.0')).toBeOnTheScreen();
});

test('the date filter removes the columns of later sessions', async () => {
  const { exportCsv } = await openTermTable();
  await pressButton(/^Dates/);
  await pickDate('To', '2025-10-31');
  await pressButton('Show these dates');
  expect((await exportCsv())[0]).not.toContain('Long jump');
});

test('an end before the start is refused', async () => {
  await openTermTable();
  await pressButton(/^Dates/);
  await pickDate('To', '2025-01-01');
  await pressButton('Show these dates');
  expect(screen.getByText('The end comes before the start.')).toBeOnTheScreen();
});

test('the CSV holds plain numbers in the order of the screen', async () => {
  const { exportCsv } = await openTermTable();
  await pressButton('Sort by MAS (km/h)');
  expect((await exportCsv()).slice(1)).toEqual([
    'Alice R.,13.0,0,4.0,0,0,2.9,13',
    'Adam B.,11.0,0,2.5,0,0,3.4,11',
    'Amir K.,,0,,0,0,3.85,',
  ]);
});

test('the CSV names the unit of each result column', async () => {
  const { exportCsv } = await openTermTable();
  expect((await exportCsv())[0]).toMatch(/"Long jump \([^)]+, m\)","[^"]+, km\/h\)"$/);
});

test('a result written while the table is open appears in it', async () => {
  const { app, fixture } = await openTermTable();
  const session = { date: '2025-12-01', activity: 'Running', toolUses: [buildRunUse([15])] };
  await act(async () => app.syncEngine.writeRows(buildSessionChanges(fixture, session)));
  expect(screen.getByLabelText('Adam B., MAS, 15.0')).toBeOnTheScreen();
});
