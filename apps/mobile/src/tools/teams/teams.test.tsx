import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { buildLateArrival, buildSavedTeamsFixture } from '@dev/testing/teamFixtures';
import { pressButton, pressCheckbox, pressRadio } from '@dev/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openTeams(options: Parameters<typeof buildClassFixture>[0] = { studentCount: 8 }) {
  const fixture = buildClassFixture(options);
  const saved = buildSavedTeamsFixture(fixture, 2);
  const changes = [...fixture.changes, ...saved.changes];
  const app = await renderApp({ changes, url: `/classes/${fixture.classId}` });
  await pressButton('Teams');
  const getAllTeams = () => app.getClassRows('team', fixture.classId);
  const getTeams = () =>
    getAllTeams().filter(({ id }) => !saved.teams.some((row) => row.id === id));
  const getTeamName = (studentIndex: number) =>
    getTeams().find((team) => team.studentIds.includes(fixture.studentIds[studentIndex]!))?.name;
  return { app, fixture, saved, getAllTeams, getTeams, getTeamName };
}

/** Opens on Red (Adam, Alice, Amir, Camille) and Blue (Chloé, Eden, Elias, Emma). */
async function reuseSavedTeams(excusedIndexes: number[] = []) {
  const opened = await openTeams({ studentCount: 8, excusedIndexes });
  await pressButton(/^Reuse saved teams/);
  await pressButton(/^2 teams/);
  return opened;
}

test('an excused student is greyed out and not placed', async () => {
  const { getTeamName } = await openTeams({ studentCount: 8, excusedIndexes: [1] });
  await pressButton('Build teams');
  expect(screen.getByLabelText('Alice R. · Excused')).toBeDisabled();
  expect(getTeamName(1)).toBeUndefined();
});

test('fewer students than teams shows an error', async () => {
  await openTeams({ studentCount: 2 });
  await pressButton('Increase Number of teams');
  expect(screen.getByText(/too few for 3 teams/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Build teams' })).toBeDisabled();
});

test('tapping a student and then a team moves the student', async () => {
  const { getTeamName } = await reuseSavedTeams();
  await pressCheckbox('Adam B.');
  await pressButton('Move to Blue');
  expect(getTeamName(0)).toBe('Blue');
});

test('tapping students of two teams swaps them', async () => {
  const { getTeamName } = await reuseSavedTeams();
  await pressCheckbox('Adam B.');
  await pressCheckbox('Emma L.');
  expect([getTeamName(0), getTeamName(7)]).toEqual(['Blue', 'Red']);
});

test('editing reused teams leaves the earlier session unchanged', async () => {
  const { saved, getAllTeams } = await reuseSavedTeams();
  await pressButton('One more team');
  for (const team of saved.teams)
    expect(getAllTeams()).toContainEqual(expect.objectContaining(team));
});

test('optimizing keeps an excused member in the reused team', async () => {
  const { getTeamName } = await reuseSavedTeams([1]);
  await pressButton('Even out');
  expect(getTeamName(1)).toBe('Red');
});

test('undo restores a removed team', async () => {
  const { getTeams } = await openTeams();
  await pressButton('Increase Number of teams');
  await pressButton('Build teams');
  const getMemberships = () => new Map(getTeams().map((team) => [team.name, team.studentIds]));
  const expected = getMemberships();
  await pressButton('One team fewer');
  await pressButton('Undo shuffle');
  expect(getMemberships()).toEqual(expected);
});

test('a late arrival joins without moving anyone', async () => {
  const { app, fixture, getTeams, getTeamName } = await reuseSavedTeams();
  const expected = fixture.studentIds.map((_, index) => getTeamName(index));
  await act(() => app.syncEngine.writeRows([buildLateArrival(fixture.classId)]));
  await pressButton('Add');
  expect(getTeams().flatMap((team) => team.studentIds)).toHaveLength(9);
  expect(fixture.studentIds.map((_, index) => getTeamName(index))).toEqual(expected);
});

test('optimizing separates a pair to keep apart', async () => {
  const { getTeamName } = await reuseSavedTeams();
  await pressButton('Options');
  await pressButton(/^Keep apart/);
  await pressCheckbox('Adam B.');
  await pressCheckbox('Alice R.');
  await pressButton('Done');
  await pressButton('Done');
  await pressButton('Even out');
  expect(getTeamName(0)).not.toBe(getTeamName(1));
});

test('taking the colour of another team exchanges the two colours', async () => {
  const { getTeamName } = await reuseSavedTeams();
  await pressButton(/^Edit Red/);
  await pressRadio('Blue');
  await pressButton('Save');
  expect([getTeamName(0), getTeamName(7)]).toEqual(['Blue', 'Red']);
});

test('a team keeps its new name through a shuffle', async () => {
  const { getTeams } = await reuseSavedTeams();
  await pressButton(/^Edit Red/);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Lions');
  await pressButton('Save');
  await pressButton('Shuffle');
  expect(
    getTeams()
      .map((team) => team.name)
      .sort(),
  ).toEqual(['Blue', 'Lions']);
});
