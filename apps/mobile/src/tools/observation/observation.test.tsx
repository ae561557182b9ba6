import { filterResults } from '@chalkline/domain';
import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton, pressRadio } from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function openObservation() {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [1] });
  const otherClass = buildClassFixture({ name: '4e C', studentCount: 1 });
  const app = await renderApp({
    changes: [...fixture.changes, ...otherClass.changes],
    url: `/classes/${fixture.classId}`,
  });
  await pressButton('Observation');
  const getMarks = () =>
    filterResults(app.getClassRows('result', fixture.classId), 'observation').flatMap(
      ({ payload }) => payload.marks.map(({ label, value }) => [label, value]),
    );
  return { app, fixture, otherClass, getMarks };
}

async function openQuickStart() {
  const opened = await openObservation();
  await pressButton(/^Quick start/);
  return opened;
}

async function typeCriterion(label: string) {
  await fillField('New criterion', label);
}

test('quick start begins with one tap, on three criteria', async () => {
  await openQuickStart();
  expect(screen.getByRole('button', { name: 'Criterion 1 of 3, Effort' })).toBeOnTheScreen();
});

test('zero stars is a mark', async () => {
  const { getMarks } = await openQuickStart();
  await pressRadio('Adam B., 0 stars');
  expect(getMarks()).toEqual([['Effort', 0]]);
});

test('a tap on the current mark clears it', async () => {
  const { getMarks } = await openQuickStart();
  await pressRadio('Adam B., 2 stars');
  await pressRadio('Adam B., 2 stars');
  expect(getMarks()).toEqual([]);
});

test('undo restores the previous mark', async () => {
  const { getMarks } = await openQuickStart();
  await pressRadio('Adam B., 1 star');
  await pressRadio('Adam B., 3 stars');
  await pressButton('Undo Adam B., Effort');
  expect(getMarks()).toEqual([['Effort', 1]]);
});

test('an excused student has no stars to tap', async () => {
  await openQuickStart();
  expect(screen.getByText('Excused')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Alice R\./ })).toBeNull();
});

test('ticks add up in one cell', async () => {
  const { getMarks } = await openObservation();
  await typeCriterion('Passing');
  await pressRadio(/^Ticks/);
  await pressButton('Start observing');
  await pressButton('Increase Adam B.');
  await pressButton('Increase Adam B.');
  expect(getMarks()).toEqual([['Passing', 2]]);
});

test('a grid without a criterion is refused', async () => {
  await openObservation();
  await pressButton('Start observing');
  expect(screen.getByText('Add at least one to begin.')).toBeOnTheScreen();
});

test('a duplicate criterion is refused', async () => {
  await openQuickStart();
  await pressButton('Edit the grid');
  await typeCriterion('effort');
  await pressButton('Add');
  expect(screen.getByText('This name is already in the list.')).toBeOnTheScreen();
});

test('marks follow their criterion through a rename and a reorder', async () => {
  const { getMarks } = await openQuickStart();
  await pressRadio('By student');
  await pressRadio('Effort, 3 stars');
  await pressRadio('Technique, 1 star');
  await pressButton('Edit the grid');
  await pressButton('Move down: Effort');
  await pressButton('Effort');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Stamina');
  await pressButton('Save');
  await pressButton('Save');
  expect(getMarks()).toEqual([
    ['Technique', 1],
    ['Stamina', 3],
  ]);
});

test('removing a marked criterion asks first', async () => {
  await openQuickStart();
  await pressRadio('Adam B., 2 stars');
  await pressButton('Edit the grid');
  await pressButton('Remove: Effort');
  expect(screen.getByText('Remove “Effort”?')).toBeOnTheScreen();
});

test('stars cannot become ticks once there is a mark', async () => {
  await openQuickStart();
  await pressRadio('Adam B., 2 stars');
  await pressButton('Edit the grid');
  expect(screen.queryByRole('radio', { name: /^Ticks/ })).toBeNull();
});

test('leaving a typed criterion asks first', async () => {
  await openObservation();
  await typeCriterion('Passing');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("another class's grid can be reused", async () => {
  const { app, otherClass } = await openQuickStart();
  await app.relaunch(`/classes/${otherClass.classId}`);
  await pressButton('Observation');
  await pressButton('Reuse a grid');
  await pressRadio('5e B');
  await pressButton(/Effort, Technique, Cooperation$/);
  expect(screen.getByRole('button', { name: 'Move up: Cooperation' })).toBeOnTheScreen();
});

test("leaving the sheet refreshes the grid's cells", async () => {
  const { app, fixture } = await openQuickStart();
  await pressRadio('Adam B., 2 stars');
  await pressButton('Done');
  await advanceTime(0);
  expect(app.getClassRows('observationGrid', fixture.classId)).toMatchObject([
    {
      criteria: ['Effort', 'Technique', 'Cooperation'],
      cells: { [fixture.studentIds[0]!]: [2, null, null] },
    },
  ]);
});

test('the CSV export has numbers and leaves unobserved cells empty', async () => {
  const { app } = await openQuickStart();
  await pressRadio('Adam B., 2 stars');
  await pressButton('Print or export');
  await pressButton(/CSV/);
  expect(app.services.createdTexts[0]).toContain('Adam B.,2,,,2.0,\r\nAlice R.,,,,,Excused');
});

test('a correction in the record can mark an unobserved criterion', async () => {
  const { getMarks } = await openQuickStart();
  await pressRadio('Adam B., 2 stars');
  await pressButton('Done');
  await pressButton('Adam B.');
  await pressButton(/^Observation sheet,/);
  await pressButton('View and correct');
  await pressRadio('Technique, 3 stars');
  await pressButton('Save');
  expect(getMarks()).toEqual([
    ['Effort', 2],
    ['Technique', 3],
  ]);
});
