import { buildBeepSchedule, getElapsedMs, pauseTimer, startTimer } from '@chalkline/domain';
import { createFakeAudio } from '@dev/testing/fakeAudio';
import { ClockPlayer } from './clockPlayer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createPlayer() {
  const audio = createFakeAudio();
  const onInterruptionChange = jest.fn();
  const player = new ClockPlayer(
    { audio, getNow: () => Date.now() },
    { title: 'Test', schedule: { beeps: buildBeepSchedule('run6') } },
    onInterruptionChange,
  );
  return { audio, player, onInterruptionChange };
}

test('the clock starts when playback does', async () => {
  const { audio, player } = createPlayer();
  audio.latencyMs = 700;
  const playback = player.play(-3_000);
  await jest.advanceTimersByTimeAsync(700);
  expect(getElapsedMs((await playback)!, Date.now())).toBe(-3_000);
});

test('the track rejoins the clock after a call', async () => {
  const { audio, player } = createPlayer();
  await player.play(-3_000);
  audio.setInterrupted(true);
  await jest.advanceTimersByTimeAsync(20_000);
  audio.setInterrupted(false);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(audio.tracks[0]!.getPositionS()).toBeCloseTo(22);
});

test('a lost speaker restarts the track with no JavaScript timer', async () => {
  const { audio, player } = createPlayer();
  await player.play(-3_000);
  jest.setSystemTime(Date.now() + 60_000);
  audio.tracks[0]!.pause();
  await jest.advanceTimersByTimeAsync(0);
  expect(audio.tracks[0]!.isPlaying()).toBe(true);
});

test('a slow seek is compensated', async () => {
  const { audio, player } = createPlayer();
  audio.latencyMs = 400;
  player.follow(startTimer(Date.now()));
  await jest.advanceTimersByTimeAsync(5_000);
  expect(audio.tracks[0]!.getPositionS()).toBeCloseTo(8);
});

test('pausing the clock pauses the track', async () => {
  const { audio, player } = createPlayer();
  const timerState = await player.play(-3_000);
  player.follow(pauseTimer(timerState!, Date.now()));
  expect(audio.tracks[0]!.isPlaying()).toBe(false);
});

test('the track is released after its last sound', async () => {
  const { audio, player } = createPlayer();
  await player.play(359_000);
  await jest.advanceTimersByTimeAsync(4_000);
  expect(audio.tracks).toMatchObject([{ isReleased: true }]);
});

test('a track that cannot be written is reported as an interruption', async () => {
  const { audio, player, onInterruptionChange } = createPlayer();
  audio.loadTrack = () => Promise.reject(new Error('No space left on device'));
  await player.play(-3_000);
  expect(onInterruptionChange).toHaveBeenLastCalledWith(true);
});

test('a track that loads after the release is released', async () => {
  const { audio, player } = createPlayer();
  player.follow(startTimer(Date.now()));
  player.release();
  await jest.advanceTimersByTimeAsync(0);
  expect(audio.tracks).toMatchObject([{ isReleased: true }]);
});
