import { filterResults } from '@chalkline/domain';
import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { buildLateArrival, buildSavedTeamsFixture } from '@dev/testing/teamFixtures';
import { pressButton, pressRadio, typeOnKeypad } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Red (Adam, excused Alice, Amir) scores 7, and Blue (three students) scores 9. */
async function scoreTeams() {
  const fixture = buildClassFixture({ studentCount: 6, excusedIndexes: [1] });
  const saved = buildSavedTeamsFixture(fixture, 2);
  const changes = [...fixture.changes, ...saved.changes];
  const app = await renderApp({ changes, url: `/classes/${fixture.classId}` });
  await pressButton('Scores');
  await pressRadio('Team');
  await pressButton('Enter scores');
  await typeOnKeypad('7');
  await pressButton('Next: Blue');
  await typeOnKeypad('9');
  await pressButton('Save');
  const getPayload = (studentId: string) =>
    filterResults(app.getClassRows('result', fixture.classId), 'score').find(
      (result) => result.studentId === studentId,
    )?.payload;
  const getValues = () => fixture.studentIds.map((id) => getPayload(id)?.value);
  return { app, fixture, saved, getPayload, getValues };
}

test('each present member gets the score of the team', async () => {
  const { getValues } = await scoreTeams();
  expect(getValues()).toEqual([7, undefined, 7, 9, 9, 9]);
});

test('teams are ranked as scores are entered', async () => {
  await scoreTeams();
  expect(screen.getByRole('button', { name: /^Red, .*2nd/ })).toBeOnTheScreen();
});

test('editing the saved teams afterwards does not change the sheet', async () => {
  const { app, saved } = await scoreTeams();
  const row = { ...saved.teams[0]!, name: 'Lions', studentIds: [] };
  await act(() => app.syncEngine.writeRows([{ table: 'team', row }]));
  expect(screen.getByRole('button', { name: /^Red, Adam B., Amir K./ })).toBeOnTheScreen();
});

test('a late arrival gets the score of the team joined', async () => {
  const { app, fixture, getPayload } = await scoreTeams();
  const lateArrival = buildLateArrival(fixture.classId);
  await act(() => app.syncEngine.writeRows([lateArrival]));
  await pressButton('Add a late arrival');
  await pressButton('Zoé Z.');
  await pressButton(/^Red/);
  expect(getPayload(lateArrival.row.id)).toMatchObject({ value: 7, teamName: 'Red' });
});

test('a correction in the record reaches every member', async () => {
  const { fixture, getValues } = await scoreTeams();
  await act(() => router.push(`/classes/${fixture.classId}/students/${fixture.studentIds[0]}`));
  await pressButton(/Red · 2nd of 2/);
  await pressButton('View and correct');
  await typeOnKeypad('8');
  await pressButton('Save');
  expect(getValues()).toEqual([8, undefined, 8, 9, 9, 9]);
});

test('without saved teams, the set-up leads to the Teams tool and back', async () => {
  const fixture = buildClassFixture({ studentCount: 8 });
  await renderApp({ changes: fixture.changes, url: `/classes/${fixture.classId}` });
  await pressButton('Scores');
  await pressRadio('Team');
  expect(screen.getByRole('button', { name: 'Enter scores' })).toBeDisabled();
  await pressButton('Build teams');
  await pressButton('Build teams');
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: /^4 teams, This session/ })).toBeOnTheScreen();
});
