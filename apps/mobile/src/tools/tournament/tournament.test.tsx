import { filterResults, toCalendarDate } from '@chalkline/domain';
import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { buildLateArrival, buildSavedTeamsFixture } from '@dev/testing/teamFixtures';
import { pressButton, pressRadio, typeOnKeypad } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

async function openTournament(studentCount: number, excusedIndexes: number[] = []) {
  const fixture = buildClassFixture({ studentCount, excusedIndexes });
  const { classId, studentIds } = fixture;
  const saved = buildSavedTeamsFixture(fixture, 2);
  const app = await renderApp({
    changes: [...fixture.changes, ...saved.changes],
    url: `/classes/${classId}`,
  });
  await pressButton('Tournament');
  const getRanks = () => {
    const results = filterResults(app.getClassRows('result', classId), 'tournament');
    return studentIds.map((id) => results.find((row) => row.studentId === id)?.payload.rank);
  };
  return { app, fixture, saved, getRanks, getMatches: () => app.getClassRows('match', classId) };
}

async function typeScore(homeScore: string, awayScore: string) {
  await typeOnKeypad(homeScore);
  await pressButton(/^Next: /);
  await typeOnKeypad(awayScore);
  await pressButton('Save');
}

describe('round-robin', () => {
  /** Red (Adam, excused Alice) beats Blue (Amir, Camille) 1–0. */
  async function playMatch() {
    const opened = await openTournament(4, [1]);
    await pressButton('Create 1 match');
    await pressButton(/^Start /);
    await pressButton('One more for Red');
    await pressButton(/^End match/);
    return opened;
  }

  async function openFinishedMatch() {
    await pressRadio(/^Matches/);
    await pressButton(/^\w+, \d – \d, /);
  }

  test('each present member gets the rank of the team', async () => {
    const { getRanks } = await playMatch();
    expect(getRanks()).toEqual([1, undefined, 2, 2]);
  });

  test('correcting a finished match recomputes the ranks', async () => {
    const { getRanks } = await playMatch();
    await openFinishedMatch();
    await typeScore('2', '2');
    expect(getRanks()).toEqual([1, undefined, 1, 1]);
  });

  test('erasing the only score removes the ranks', async () => {
    const { getRanks } = await playMatch();
    await openFinishedMatch();
    await pressButton('Erase this score');
    await pressButton('Erase');
    expect(getRanks().filter(Boolean)).toEqual([]);
  });

  test('undo reopens an ended match', async () => {
    const { getMatches } = await playMatch();
    await pressButton(/^Undo .* v /);
    expect(getMatches()).toMatchObject([{ status: 'live' }]);
  });

  test('editing the saved teams afterwards does not change the ranks', async () => {
    const { app, fixture, saved, getRanks } = await playMatch();
    const row = { ...saved.teams[0]!, studentIds: fixture.studentIds };
    await act(() => app.syncEngine.writeRows([{ table: 'team', row }]));
    await pressButton('Done');
    expect(getRanks()).toEqual([1, undefined, 2, 2]);
  });

  test('a member who turns out to be present gets the rank on leaving', async () => {
    const { app, fixture, getRanks } = await playMatch();
    const [exemption] = app.getClassRows('exemption', fixture.classId);
    await act(() =>
      app.syncEngine.writeRows([{ table: 'exemption', row: { ...exemption!, deleted: true } }]),
    );
    await pressButton('Done');
    expect(getRanks()).toEqual([1, 1, 2, 2]);
  });

  test('leaving does not restore a rank that was deleted from a record', async () => {
    const { app, fixture } = await playMatch();
    const [result] = app.getClassRows('result', fixture.classId);
    await act(() =>
      app.syncEngine.writeRows([{ table: 'result', row: { ...result!, deleted: true } }]),
    );
    await pressButton('Done');
    expect(app.getClassRows('result', fixture.classId)).toHaveLength(2);
  });

  test('a deleted tournament is replaced by a new one without its ranks', async () => {
    const { getMatches, getRanks } = await playMatch();
    await pressButton('Tournament options');
    await pressButton('Delete and start over');
    await pressButton('Delete');
    await pressButton('Create 1 match');
    expect(getMatches()).toMatchObject([{ status: 'scheduled' }]);
    expect(getRanks().filter(Boolean)).toEqual([]);
  });

  test('a final score needs both sides', async () => {
    await openTournament(4);
    await pressButton('Create 1 match');
    await pressButton(/Type the score/);
    await typeScore('3', '');
    expect(screen.getByText('Type a score for both sides.')).toBeOnTheScreen();
  });

  test('a late arrival plays everyone, and finished matches keep their score', async () => {
    const { app, fixture, getMatches } = await openTournament(3);
    await pressRadio(/^Students/);
    await pressButton('Create 3 matches');
    await pressButton(/Type the score/);
    await typeScore('11', '7');
    await act(() => app.syncEngine.writeRows([buildLateArrival(fixture.classId)]));
    await pressButton('Tournament options');
    await pressButton('Add a late arrival');
    await pressButton('Zoé Z.');
    expect(getMatches()).toHaveLength(6);
    expect(getMatches().filter(({ status }) => status === 'done')).toMatchObject([
      { homeScore: 11 },
    ]);
  });
});

describe('challenge', () => {
  const getRankedNames = () =>
    screen
      .getAllByRole('button', { name: /^\d+(st|nd|rd|th), / })
      .map((row) => String(row.props.accessibilityLabel).split(', ')[1]);

  async function openChallengeRanking() {
    const opened = await openTournament(4);
    await pressRadio(/^Students/);
    await pressRadio(/^Challenge/);
    await pressButton('Open the ladder');
    return { ...opened, names: getRankedNames() };
  }

  async function playFourthAgainstSecond(homeScore: string, awayScore: string) {
    await pressButton(/^4th, /);
    await pressButton(/^Type the score against .*2nd$/);
    await typeScore(homeScore, awayScore);
  }

  test('only the two ranks above can be challenged', async () => {
    const { names } = await openChallengeRanking();
    await pressButton(/^4th, /);
    expect(
      screen.getAllByRole('button', { name: /^Play / }).map((row) => row.props.accessibilityLabel),
    ).toEqual([`Play ${names[1]}, 2nd`, `Play ${names[2]}, 3rd`]);
  });

  test('a challenger who wins swaps with the defender', async () => {
    const { names } = await openChallengeRanking();
    await playFourthAgainstSecond('11', '5');
    expect(getRankedNames()).toEqual([names[0], names[3], names[2], names[1]]);
  });

  test('an absent student is skipped when counting ranks', async () => {
    const { app, fixture, names } = await openChallengeRanking();
    const student = app
      .getClassRows('student', fixture.classId)
      .find(({ firstName }) => names[1]!.startsWith(firstName))!;
    const date = toCalendarDate(Date.now());
    const absence = {
      id: app.services.generateId(),
      studentId: student.id,
      fromDate: date,
      toDate: date,
    };
    await act(() => app.syncEngine.writeRows([{ table: 'exemption', row: absence }]));
    await pressButton(/^3rd, /);
    expect(screen.getByRole('button', { name: `Play ${names[0]}, 1st` })).toBeOnTheScreen();
  });

  test('a new challenge ranking continues the last one, with newcomers at the bottom', async () => {
    const { app, fixture } = await openChallengeRanking();
    await playFourthAgainstSecond('11', '5');
    const expected = [...getRankedNames(), 'Zoé Z.'];
    await pressButton('Done');
    await act(() => app.syncEngine.writeRows([buildLateArrival(fixture.classId)]));
    await pressButton('Tournament');
    await pressButton('Start a new one');
    await pressButton('Open the ladder');
    expect(getRankedNames()).toEqual(expected);
  });
});
