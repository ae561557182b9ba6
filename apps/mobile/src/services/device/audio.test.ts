import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { deviceAudio } from './audio';

const mockFileUris = new Set<string>();
const mockWriteBytes = jest.fn();

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => ({
  Paths: {},
  FileMode: {},
  Directory: class {
    create() {}
  },
  File: class {
    uri;
    constructor(_directory: unknown, name: string) {
      this.uri = name;
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    create = () => mockFileUris.add(this.uri);
    delete = () => mockFileUris.delete(this.uri);
    open = () => ({ writeBytes: mockWriteBytes, close() {} });
  },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    isLoaded: true,
    playing: true,
    currentTime: Infinity,
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls() {},
    play() {},
    pause() {},
    release() {},
  })),
}));

async function loadTrack(mixesWithMusic = false) {
  const beeps = [{ offsetS: 0, kind: 'start' as const }];
  const track = await deviceAudio.loadTrack({ title: 'Test', beeps, mixesWithMusic });
  return { track, player: jest.mocked(createAudioPlayer).mock.results.at(-1)!.value };
}

test('releasing a track deletes its file', async () => {
  const { track } = await loadTrack();
  expect(mockFileUris.size).toBe(1);
  track.release();
  expect(mockFileUris.size).toBe(0);
});

test('a failed write leaves no file', async () => {
  mockWriteBytes.mockRejectedValueOnce(new Error('No space left on device'));
  await expect(loadTrack()).rejects.toThrow('No space left');
  expect(mockFileUris.size).toBe(0);
});

test('a seek has no tolerance', async () => {
  const { track, player } = await loadTrack();
  await track.playFrom(12);
  track.release();
  expect(player.seekTo).toHaveBeenCalledWith(12, 0, 0);
});

test('a mixing track keeps the exclusive mode of a track that is already loaded', async () => {
  const exclusive = await loadTrack();
  const mixing = await loadTrack(true);
  await mixing.track.playFrom(0);
  exclusive.track.release();
  mixing.track.release();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ interruptionMode: 'doNotMix' }),
  );
});

test('the lock screen passes to the remaining track', async () => {
  const first = await loadTrack();
  const second = await loadTrack();
  first.track.release();
  second.track.release();
  expect(second.player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

test('a second playback does not set the audio mode again', async () => {
  const { track } = await loadTrack();
  await track.playFrom(0);
  jest.mocked(setAudioModeAsync).mockClear();
  await track.playFrom(5);
  track.release();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});
