import { randomUUID } from 'node:crypto';
import type { Countdown } from '@chalkline/domain';
import { selectRootRows } from '@chalkline/sync';
import { advanceTime, renderApp, skipTime } from '@dev/testing/renderApp';
import { pressButton, pressRadio, typeOnKeypad } from '@dev/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { signedOut } from '@/state/authSlice';

async function openPreset(countdown: Countdown = { workS: 30, restS: 15, rounds: 2 }) {
  const app = await renderApp({
    url: '/timer',
    changes: [{ table: 'timerPreset', row: { id: randomUUID(), ...countdown } }],
  });
  await pressRadio(/×/);
  return app;
}

async function startStopwatch() {
  await renderApp({ url: '/timer' });
  await pressRadio('Stopwatch');
  await pressButton('Start');
}

test('30/15 × 2 plays the lead-in, four phase beeps and the end sound', async () => {
  const app = await openPreset();
  await pressButton('Start');
  const beeps = app.services.audio.tracks[0]!.request.beeps;
  expect(beeps.map(({ kind, offsetS }) => `${kind} ${offsetS - 3}`).join(', ')).toBe(
    'leadIn -3, leadIn -2, leadIn -1, work 0, rest 30, work 45, rest 75, end 90',
  );
});

test('the dial shows the round and the time left in the phase', async () => {
  await openPreset();
  await pressButton('Start');
  await skipTime(3 + 57);
  expect(screen.getByText('Round 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:18');
});

test('a finished countdown can start again', async () => {
  const app = await openPreset();
  await pressButton('Start');
  await skipTime(3 + 95);
  await advanceTime(1_000);
  await pressButton('Start again');
  await advanceTime(1_000);
  expect(app.services.audio.tracks.at(-1)!.getPositionS()).toBeCloseTo(1);
});

test('a countdown over 2 hours cannot start', async () => {
  await openPreset({ workS: 3600, restS: 0, rounds: 2 });
  await pressButton('Increase Rest');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('"Play over my music" asks for a track that mixes', async () => {
  const app = await openPreset();
  await fireEvent.press(screen.getByRole('switch', { name: 'Play over my music' }));
  await pressButton('Start');
  expect(app.services.audio.tracks[0]!.request.mixesWithMusic).toBe(true);
});

test('a typed work time can be saved as a preset', async () => {
  const app = await renderApp({ url: '/timer' });
  await pressButton('Work, 0:30');
  await typeOnKeypad('1:30');
  await pressButton('Save');
  await pressButton('Save as a preset');
  expect(selectRootRows(app.store.getState(), 'timerPreset')).toMatchObject([{ workS: 90 }]);
});

test('a preset can be deleted', async () => {
  const app = await openPreset();
  await pressButton('Delete this preset');
  await pressButton('Delete');
  expect(selectRootRows(app.store.getState(), 'timerPreset')).toEqual([]);
});

test('a muted phone shows the banner', async () => {
  const app = await openPreset();
  await act(async () => app.services.volume.setMuted(true));
  expect(screen.getByText('Your phone is muted. Beeps may be silent.')).toBeOnTheScreen();
});

test('the sound check releases its track when it ends', async () => {
  const app = await openPreset();
  await pressButton(/^Check the sound/);
  await advanceTime(6_000);
  expect(app.services.audio.tracks).toMatchObject([{ isReleased: true }]);
});

test('signing out clears the timer', async () => {
  const app = await openPreset();
  await pressButton('Start');
  await act(async () => app.store.dispatch(signedOut()));
  expect(app.store.getState().deviceTimer.timerState).toBeNull();
});

test('a split shows the time since the previous one', async () => {
  await startStopwatch();
  await advanceTime(1_000);
  await pressButton('Split');
  await advanceTime(2_500);
  await pressButton('Split');
  expect(screen.getByText('+0:02.50')).toBeOnTheScreen();
});

test('a paused stopwatch does not count the pause', async () => {
  await startStopwatch();
  await advanceTime(1_000);
  await pressButton('Pause');
  await skipTime(60);
  await pressButton('Resume');
  await advanceTime(1_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:02.0');
});
