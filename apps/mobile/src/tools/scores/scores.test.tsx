import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton, pressRadio, typeOnKeypad } from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function openScores(unit = 'Points') {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [1] });
  const app = await renderApp({ changes: fixture.changes, url: `/classes/${fixture.classId}` });
  await pressButton('Scores');
  await pressRadio(unit);
  await pressButton('Enter scores');
  const getValues = () =>
    app.getClassRows('result', fixture.classId).map((result) => result.payload);
  return { getValues };
}

test('Next skips an excused student', async () => {
  await openScores();
  expect(screen.getByRole('button', { name: 'Next: Amir K.' })).toBeOnTheScreen();
});

test('an excused student cannot be scored', async () => {
  await openScores();
  expect(screen.getByRole('button', { name: 'Alice R., Excused' })).toBeDisabled();
});

test('a time typed with a colon is stored in seconds', async () => {
  const { getValues } = await openScores('Seconds');
  await typeOnKeypad('1:05.3');
  await pressButton(/^Next/);
  expect(getValues()).toMatchObject([{ value: 65.3, direction: 'lower' }]);
});

test('an invalid time shows an error and stores nothing', async () => {
  const { getValues } = await openScores('Seconds');
  await typeOnKeypad('1:75');
  await pressButton(/^Next/);
  expect(screen.getByText(/seconds from 00 to 59/)).toBeOnTheScreen();
  expect(getValues()).toEqual([]);
});

test('leaving the screen stores the value being typed', async () => {
  const { getValues } = await openScores();
  await typeOnKeypad('12');
  await pressButton('Back');
  expect(getValues()).toMatchObject([{ value: 12 }]);
});

test('undo removes the last score', async () => {
  const { getValues } = await openScores();
  await typeOnKeypad('12');
  await pressButton('Save and hide the keypad');
  await pressButton('Undo Adam B.');
  expect(getValues()).toEqual([]);
});

test('changing the direction updates the stored results', async () => {
  const { getValues } = await openScores();
  await typeOnKeypad('12');
  await pressButton('Settings');
  await fireEvent.press(screen.getByRole('radio', { name: 'Lower is better' }));
  await pressButton('Save');
  expect(getValues()).toMatchObject([{ value: 12, direction: 'lower' }]);
});
