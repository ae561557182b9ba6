import { filterResults } from '@chalkline/domain';
import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function openCounter(labels = ['Passes', 'Shots']) {
  const { classId, changes } = buildClassFixture({ studentCount: 3, excusedIndexes: [1] });
  const app = await renderApp({ changes, url: `/classes/${classId}` });
  await pressButton('Counter');
  for (const label of labels) await pressButton(`Add ${label}`);
  await pressButton('Start counting');
  const getCounts = () =>
    filterResults(app.getClassRows('result', classId), 'counter').map(({ payload }) =>
      payload.counts.map(({ label, value }) => `${label} ${value}`),
    );
  return { app, getCounts };
}

test('plus counts the selected action', async () => {
  const { getCounts } = await openCounter();
  await fireEvent.press(screen.getByRole('radio', { name: 'Shots' }));
  await pressButton('Increase Adam B.');
  await pressButton('Increase Adam B.');
  expect(getCounts()).toEqual([['Passes 0', 'Shots 2']]);
});

test('minus is disabled at zero', async () => {
  await openCounter();
  expect(screen.getByRole('button', { name: 'Decrease Adam B.' })).toBeDisabled();
});

test('undo reverts the last tap', async () => {
  const { getCounts } = await openCounter();
  await pressButton('Increase Adam B.');
  await pressButton('Decrease Adam B.');
  await pressButton(/^Undo Adam B\., −1/);
  expect(getCounts()).toEqual([['Passes 1', 'Shots 0']]);
});

test('an excused student has no buttons', async () => {
  await openCounter();
  expect(screen.getByText('Excused')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Increase Alice R.' })).toBeNull();
});

test('a seventh action cannot be added', async () => {
  await openCounter(['Passes', 'Shots', 'Goals', 'Interceptions', 'Lost balls', 'Fouls']);
  await pressButton('Edit the actions');
  expect(screen.queryByLabelText('New action')).toBeNull();
  expect(screen.getByText('The list is full: 6 at most.')).toBeOnTheScreen();
});

test("removing an action keeps the other actions' counts", async () => {
  const { getCounts } = await openCounter();
  await fireEvent.press(screen.getByRole('radio', { name: 'By student' }));
  await pressButton('Increase Passes');
  await pressButton('Increase Shots');
  await pressButton('Edit the actions');
  await pressButton('Remove: Passes');
  await pressButton('Remove');
  await advanceTime(0);
  await pressButton('Save');
  expect(getCounts()).toEqual([['Shots 1']]);
});

test("the report ends with the class's totals", async () => {
  const { app } = await openCounter();
  await pressButton('Increase Adam B.');
  await pressButton('Increase Amir K.');
  await pressButton('Print or export');
  await pressButton('Print');
  expect(app.services.createdReports[0]?.sections[0]?.blocks[0]).toHaveProperty('rows.3', [
    'Class total',
    2,
    0,
    2,
  ]);
});

test('a new counter opens on the last actions', async () => {
  await openCounter(['Goals']);
  await pressButton('Done');
  await pressButton('Counter');
  await pressButton('Start a new one');
  expect(await screen.findByRole('button', { name: 'Remove: Goals' })).toBeOnTheScreen();
});

test('a count is corrected in the record', async () => {
  const { getCounts } = await openCounter();
  await pressButton('Increase Adam B.');
  await pressButton('Done');
  await pressButton('Adam B.');
  await pressButton(/^Action counter,/);
  await pressButton('View and correct');
  await pressButton('Increase Shots');
  await pressButton('Save');
  expect(getCounts()).toEqual([['Passes 1', 'Shots 1']]);
});
