import { filterResults } from '@chalkline/domain';
import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp, skipTime } from '@dev/testing/renderApp';
import { buildTeamSetChanges } from '@dev/testing/teamSetFixture';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressRadio,
  startClock,
  typeOnKeypad,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

const LEAD_IN_S = 3;

/** Controls 31 to 33. Red is Adam, Amir (excused) and Chloé; Blue is Alice and Camille. */
async function openOrienteering() {
  const fixture = buildClassFixture({ studentCount: 5, excusedIndexes: [2] });
  const { classId } = fixture;
  const app = await renderApp({
    changes: [...fixture.changes, ...buildTeamSetChanges(fixture, 2)],
    url: `/classes/${classId}`,
  });
  await pressButton('Orienteering');
  await addControls('31-33');
  return {
    app,
    fixture,
    getResults: () => filterResults(app.getClassRows('result', classId), 'orienteering'),
    getPunches: () => app.getClassRows('punch', classId),
    getAlarmOffsetsS: () =>
      app.services.audio.tracks
        .filter((track) => !track.isReleased)
        .flatMap((track) => track.request.beeps)
        .filter((beep) => beep.kind === 'timeLimit')
        .map((beep) => beep.offsetS - LEAD_IN_S),
  };
}

async function addControls(codes: string) {
  await pressButton(/^Add controls/);
  await fillField('Codes', codes);
  await pressButton('Save');
}

async function tapControls(...codes: number[]) {
  for (const code of codes) {
    const name = new RegExp(`^Control ${code}`);
    await pressCheckbox(name);
  }
}

async function addCourse(...codes: number[]) {
  await pressButton('Add a course');
  await tapControls(...codes);
  await pressButton('Save');
}

describe('set-up', () => {
  test('a code that is already used is refused', async () => {
    await openOrienteering();
    await addControls('33');
    expect(screen.getByText('Code 33 is already used.')).toBeOnTheScreen();
  });

  test('controls are stored before the start', async () => {
    const { app, fixture } = await openOrienteering();
    const controls = app.getClassRows('orienteeringControl', fixture.classId);
    expect(controls.map(({ order, code }) => `${order}:${code}`).sort()).toEqual([
      '1:31',
      '2:32',
      '3:33',
    ]);
  });

  test('a new event opens on the controls and courses of the previous one', async () => {
    await openOrienteering();
    await addCourse(33, 31);
    await pressButton('Back');
    await pressButton('Orienteering');
    await pressButton('Start a new one');
    expect(await screen.findByRole('button', { name: 'Course B, 33, 31' })).toBeOnTheScreen();
  });

  test('reusing earlier controls replaces the current ones', async () => {
    await openOrienteering();
    await pressButton('Back');
    await pressButton('Orienteering');
    await pressButton('Start a new one');
    await addControls('40');
    await pressButton('Reuse earlier controls');
    await pressButton(/31, 32, 33$/);
    expect(screen.getAllByRole('button', { name: /^Control / })).toHaveLength(3);
  });
});

describe('punches', () => {
  test("a team's punch writes one row for each present member", async () => {
    const { fixture, getPunches } = await openOrienteering();
    await pressRadio('Teams');
    await startClock();
    await pressButton(/^Red/);
    await tapControls(31);
    expect(
      getPunches()
        .map((punch) => punch.studentId)
        .sort(),
    ).toEqual([fixture.studentIds[0], fixture.studentIds[4]].sort());
  });

  test('a second tap on a control adds no punch', async () => {
    const { getPunches } = await openOrienteering();
    await startClock();
    await pressButton(/^Adam/);
    await tapControls(31, 31);
    expect(getPunches()).toHaveLength(1);
  });

  test('undo removes the punch and leaves the clock running', async () => {
    const { getPunches } = await openOrienteering();
    await startClock();
    await pressButton(/^Adam/);
    await tapControls(31);
    await pressButton('Close');
    await skipTime(90);
    await pressButton('Undo Adam B.');
    expect(getPunches()).toEqual([]);
    expect(screen.getByRole('timer')).toHaveTextContent('01:30');
  });

  test('a set course flags a missed and a wrong control', async () => {
    await openOrienteering();
    await addCourse(31, 32);
    await pressRadio('Set course');
    await pressRadio(/Staggered/);
    await startClock();
    await pressButton(/^Adam/);
    await pressButton(/^Course B/);
    await pressButton(/^Adam/);
    await tapControls(33, 32);
    await pressButton('Close');
    await pressRadio('Ranking');
    expect(screen.getByText('Not back · Missed: 31 · Wrong: 33')).toBeOnTheScreen();
  });

  test('a whole card is ticked after the finish', async () => {
    await openOrienteering();
    await startClock();
    await skipTime(125);
    await pressButton(/^Alice/);
    await pressButton('Finish now');
    await pressButton('Tick all');
    await pressButton('Done');
    await pressRadio('Ranking');
    expect(screen.getByRole('button', { name: '1st, Alice R., 2:05, 3/3' })).toBeOnTheScreen();
  });

  test('a control on two courses scores once', async () => {
    await openOrienteering();
    await addCourse(31, 32);
    await pressRadio('Relay score');
    await startClock();
    await pressButton(/^Adam/);
    await tapControls(31);
    await pressButton('Finish now');
    await pressButton('Send out again');
    await pressButton(/^Course B/);
    await pressButton(/^Adam/);
    await tapControls(31, 32);
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Adam B., 20 pts, Out' })).toBeOnTheScreen();
  });

  test('a control found on an earlier run says so', async () => {
    await openOrienteering();
    await startClock();
    await pressButton(/^Adam/);
    await tapControls(31);
    await pressButton('Finish now');
    await pressButton('Send out again');
    await pressButton(/^Adam/);
    expect(screen.getByRole('checkbox', { name: 'Control 31, Counted' })).toBeOnTheScreen();
  });

  test("changing a control's points updates the recorded scores", async () => {
    await openOrienteering();
    await pressRadio('Relay score');
    await startClock();
    await pressButton(/^Adam/);
    await tapControls(31);
    await pressButton('Close');
    await pressButton('Settings');
    await pressButton(/^Control 31/);
    await pressButton(/^Change the points/);
    await typeOnKeypad('50');
    await pressButton('Save');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Adam B., 50 pts, Out' })).toBeOnTheScreen();
  });

  test('deleting the only run deletes the Result and its punches', async () => {
    const { getResults, getPunches } = await openOrienteering();
    await pressRadio(/Staggered/);
    await startClock();
    await pressButton(/^Adam/);
    await pressButton(/^Adam/);
    await tapControls(31);
    await pressButton('Correct this run');
    await pressButton('Delete this run');
    await pressButton('Delete');
    expect([...getResults(), ...getPunches()]).toEqual([]);
  });
});

describe('time limit', () => {
  /** The limit is 5 minutes. Camille starts at 10 s and Adam at 70 s. */
  async function startTwoRunners() {
    const context = await openOrienteering();
    await pressButton('Increase Time limit');
    await pressRadio(/Staggered/);
    await startClock();
    await skipTime(9.5);
    await pressButton(/^Camille/);
    await skipTime(60);
    await pressButton(/^Adam/);
    await advanceTime(0);
    return context;
  }

  test("the track holds an alarm at each runner's limit", async () => {
    const { getAlarmOffsetsS } = await startTwoRunners();
    expect(getAlarmOffsetsS()).toEqual([310, 370]);
  });

  test('the track with the alarms holds the audio session, which a locked phone requires', async () => {
    const { app } = await startTwoRunners();
    const track = app.services.audio.tracks.at(-1);
    expect(track?.isPlaying()).toBe(true);
    expect(track?.request.mixesWithMusic).toBeFalsy();
  });

  test('a runner who is back has no alarm', async () => {
    const { getAlarmOffsetsS } = await startTwoRunners();
    await pressRadio(/^Still out/);
    await pressButton('Camille D. is back');
    await advanceTime(0);
    expect(getAlarmOffsetsS()).toEqual([370]);
  });

  test('a mass start loads one track', async () => {
    const { app, getAlarmOffsetsS } = await openOrienteering();
    await pressButton('Increase Time limit');
    await startClock();
    expect(getAlarmOffsetsS()).toEqual([300]);
    expect(app.services.audio.tracks).toHaveLength(1);
  });

  test('the list of unfinished runners is longest first and marks those past the limit', async () => {
    await startTwoRunners();
    await skipTime(250);
    await pressRadio('Still out · 2');
    const [first, second] = screen.getAllByRole('button', { name: /Course A/ });
    expect(first).toHaveAccessibleName(/^Camille D., Over the limit/);
    expect(second).toHaveAccessibleName(/^Adam B., Course A/);
  });

  test('finishing names the unfinished runners', async () => {
    await startTwoRunners();
    await pressButton('Finish');
    expect(screen.getByText(/^Still out: Camille D., Adam B./)).toBeOnTheScreen();
  });
});

test("a team's rank reaches each member's record", async () => {
  const { app, fixture } = await openOrienteering();
  await pressRadio('Teams');
  await startClock();
  await pressButton(/^Blue/);
  await tapControls(31);
  await app.relaunch(`/classes/${fixture.classId}/students/${fixture.studentIds[3]}`);
  expect(await screen.findByText(/Blue · 1st of 2/)).toBeOnTheScreen();
});

test('ending the session names the runners who are still out', async () => {
  await openOrienteering();
  await startClock();
  await pressButton('Back');
  await pressButton('End session');
  expect(screen.getByText('Still out: Adam B., Alice R., Camille D., Chloé V.')).toBeOnTheScreen();
});
