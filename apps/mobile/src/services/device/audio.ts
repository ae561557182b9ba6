import { renderBeepTrack, type Beep } from '@chalkline/domain';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type InterruptionMode,
} from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { AudioService, AudioTrack, TrackRequest } from '../types';

const STATUS_INTERVAL_MS = 250;
const STATUS_TIMEOUT_MS = 4_000;
// A seek lands on a millisecond boundary, which must not count as playback.
const MIN_PLAYED_S = 0.01;

/** The loaded players that silence other apps, oldest first. The oldest holds the lock screen. */
const titleByExclusivePlayer = new Map<AudioPlayer, string>();
let trackDirectory: Directory | undefined;
let appliedInterruptionMode: InterruptionMode | undefined;

/** The first call deletes the tracks of a process that was killed. */
function getTrackDirectory(): Directory {
  if (!trackDirectory) {
    trackDirectory = new Directory(Paths.cache, 'tracks');
    if (trackDirectory.exists) trackDirectory.delete();
  }
  trackDirectory.create({ idempotent: true });
  return trackDirectory;
}

/** Each write runs on a native thread, so the JavaScript thread holds one chunk at a time. */
async function writeTrack(file: File, beeps: readonly Beep[]): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (const chunk of renderBeepTrack(beeps)) await handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

function waitForStatus(player: AudioPlayer, isExpected: () => boolean): Promise<void> {
  return new Promise((resolve, reject) => {
    if (isExpected()) return resolve();
    const settlePromise = (error?: Error): void => {
      clearTimeout(timeout);
      subscription.remove();
      if (error) reject(error);
      else resolve();
    };
    const timeout = setTimeout(
      () => settlePromise(new Error(`Player status timed out after ${STATUS_TIMEOUT_MS} ms`)),
      STATUS_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) settlePromise(new Error(`Playback failed: ${error}`));
      else if (isExpected()) settlePromise();
    });
  });
}

/**
 * The mode is global to the app, so one exclusive track makes every track exclusive. It is set on
 * change only: on Android each call turns the speakerphone on, and playback retries during a call.
 */
async function applyAudioMode(): Promise<void> {
  const interruptionMode = titleByExclusivePlayer.size > 0 ? 'doNotMix' : 'mixWithOthers';
  if (interruptionMode === appliedInterruptionMode) return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
  appliedInterruptionMode = interruptionMode;
}

/** Android stops background playback after about 3 minutes unless a player holds the lock screen. */
function assignLockScreen(): void {
  const [entry] = titleByExclusivePlayer;
  if (!entry) return;
  const [player, title] = entry;
  player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
}

function createTrack(file: File, request: TrackRequest): AudioTrack & { player: AudioPlayer } {
  const player = createAudioPlayer({ uri: file.uri }, { updateInterval: STATUS_INTERVAL_MS });
  let isReleased = false;
  if (!request.mixesWithMusic) titleByExclusivePlayer.set(player, request.title);
  return {
    player,
    getPositionS: () => player.currentTime,
    isPlaying: () => player.playing,
    async playFrom(positionS) {
      await applyAudioMode();
      // Without the two tolerances of 0, iOS may seek to any nearby position.
      await player.seekTo(positionS, 0, 0);
      if (isReleased) return;
      if (!request.mixesWithMusic) assignLockScreen();
      player.play();
      await waitForStatus(
        player,
        () => isReleased || (player.playing && player.currentTime > positionS + MIN_PLAYED_S),
      );
    },
    pause: () => player.pause(),
    subscribe(listener) {
      const subscription = player.addListener('playbackStatusUpdate', listener);
      return () => subscription.remove();
    },
    release() {
      isReleased = true;
      player.pause();
      player.clearLockScreenControls();
      player.release();
      if (titleByExclusivePlayer.delete(player)) assignLockScreen();
      if (file.exists) file.delete();
    },
  };
}

export const deviceAudio: AudioService = {
  async loadTrack(request) {
    const file = new File(getTrackDirectory(), `${randomUUID()}.wav`);
    let track: ReturnType<typeof createTrack> | undefined;
    try {
      await writeTrack(file, request.beeps);
      track = createTrack(file, request);
      const { player } = track;
      await waitForStatus(player, () => player.isLoaded);
      return track;
    } catch (error) {
      track?.release();
      if (file.exists) file.delete();
      throw error;
    }
  },
};
