import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { pressButton, pressRadio } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

async function openDraw(studentCount: number) {
  const fixture = buildClassFixture({ studentCount, excusedIndexes: [1] });
  const app = await renderApp({ changes: fixture.changes, url: `/classes/${fixture.classId}` });
  await pressButton('Draw');
  return { fixture, getTeams: () => app.getClassRows('team', fixture.classId) };
}

async function finishAnimation() {
  for (let frameIndex = 0; frameIndex < 10; frameIndex++) await advanceTime(100);
}

async function drawAndSaveGroups() {
  await pressRadio('Groups');
  await pressButton('Draw groups');
  await pressButton('Save as teams');
}

test('the drawn name appears after the animation', async () => {
  await openDraw(2);
  await pressButton('Draw a student');
  expect(screen.queryByRole('heading', { name: 'Adam B.' })).toBeNull();
  await finishAnimation();
  expect(screen.getByRole('heading', { name: 'Adam B.' })).toBeOnTheScreen();
});

test('a double tap draws one student', async () => {
  await openDraw(5);
  await pressButton('Draw a student');
  await pressButton('Draw again');
  await finishAnimation();
  expect(screen.getByText('1 of 4 drawn')).toBeOnTheScreen();
});

test('leaving the screen keeps who was drawn', async () => {
  await openDraw(5);
  await pressButton('Draw a student');
  await pressButton('Back');
  await pressButton('Draw');
  expect(await screen.findByText('1 of 4 drawn')).toBeOnTheScreen();
});

test('groups saved as teams hold every present student and no other', async () => {
  const { fixture, getTeams } = await openDraw(9);
  await drawAndSaveGroups();
  const expected = fixture.studentIds.filter((_, index) => index !== 1);
  expect(
    getTeams()
      .flatMap((team) => team.studentIds)
      .sort(),
  ).toEqual(expected.sort());
});

test('saving a second draw replaces the teams once confirmed', async () => {
  const { getTeams } = await openDraw(9);
  await drawAndSaveGroups();
  await pressButton('Decrease Number of groups');
  await pressButton('Draw again');
  await pressButton('Save as teams');
  expect(getTeams()).toHaveLength(4);
  await pressButton('Replace');
  expect(getTeams()).toHaveLength(3);
});

test('more groups than students shows an error', async () => {
  await openDraw(4);
  await pressRadio('Groups');
  expect(screen.getByText('Too few students are present for 4 groups.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Draw groups' })).toBeDisabled();
});
