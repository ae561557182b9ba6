import { filterResults } from '@chalkline/domain';
import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton, pressRadio } from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function openImpacts(excusedIndexes = [1]) {
  const { classId, studentIds, changes } = buildClassFixture({ studentCount: 3, excusedIndexes });
  const app = await renderApp({ changes, url: `/classes/${classId}` });
  await pressButton('Impacts');
  const getResults = () => filterResults(app.getClassRows('result', classId), 'impact');
  return { app, studentIds, getResults };
}

/** The court measures 100 by 100. */
async function tapCourt(locationX: number, locationY: number) {
  const court = await screen.findByRole('img', { name: 'Court' });
  await fireEvent(court, 'layout', { nativeEvent: { layout: { width: 100, height: 100 } } });
  await fireEvent(court, 'pressIn', { nativeEvent: { locationX, locationY } });
  await fireEvent.press(court);
}

test('a tap places an impact for the selected student', async () => {
  const { studentIds, getResults } = await openImpacts();
  await pressRadio('Amir K.');
  await tapCourt(40, 20);
  expect(getResults()).toMatchObject([
    {
      studentId: studentIds[2],
      payload: { impacts: [{ zone: 'baseline', isIn: true, x: 0.4, y: 0.2 }] },
    },
  ]);
});

test('accuracy shows a percentage for a zone with shots and a dash for the others', async () => {
  await openImpacts();
  await tapCourt(50, 50);
  await tapCourt(5, 50);
  expect(screen.getByText('50%')).toBeOnTheScreen();
  expect(screen.getAllByText('–')).toHaveLength(2);
});

test('undo removes the last impact', async () => {
  const { getResults } = await openImpacts();
  await tapCourt(50, 50);
  await tapCourt(5, 50);
  await pressButton('Undo Adam B.');
  expect(getResults()[0]?.payload.impacts).toMatchObject([{ isIn: true }]);
});

test('a screen reader action places an impact', async () => {
  const { getResults } = await openImpacts();
  await fireEvent(await screen.findByRole('img', { name: 'Court' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'net-out' },
  });
  expect(getResults()[0]?.payload.impacts).toMatchObject([{ zone: 'net', isIn: false }]);
});

test('an excused student cannot be selected', async () => {
  await openImpacts();
  expect(await screen.findByRole('radio', { name: 'Alice R. · Excused' })).toBeDisabled();
});

test('the court is hidden when nobody is present', async () => {
  await openImpacts([0, 1, 2]);
  expect(await screen.findByText('Nobody is present')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Court' })).toBeNull();
});

test('naming the drill updates the stored results', async () => {
  const { getResults } = await openImpacts();
  await tapCourt(50, 50);
  await pressButton('Name this drill');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Serves');
  await pressButton('Save');
  expect(getResults()[0]?.payload.title).toBe('Serves');
});

test('the CSV export has the counts and the percentage of each zone', async () => {
  const { app } = await openImpacts();
  await tapCourt(50, 50);
  await tapCourt(5, 50);
  await pressButton('Print or export');
  await pressButton(/CSV/);
  expect(app.services.createdTexts[0]).toContain('Adam B.,0,0,,1,1,50,0,0,,1,1,50,');
});

test('removing the only impact in the record deletes the Result', async () => {
  const { getResults } = await openImpacts();
  await tapCourt(50, 50);
  await pressButton('Done');
  await pressButton('Adam B.');
  await pressButton(/^Impact marker,/);
  await pressButton('View and correct');
  await pressButton('Remove the last impact');
  await pressButton('Save');
  expect(getResults()).toEqual([]);
});
