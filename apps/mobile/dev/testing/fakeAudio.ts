import type { AudioService, AudioTrack, TrackRequest, VolumeMonitor } from '@/services/types';

interface FakeTrack extends AudioTrack {
  request: TrackRequest;
  isReleased: boolean;
}

export interface FakeAudio extends AudioService {
  /** Every track that was loaded, oldest first. */
  tracks: FakeTrack[];
  /** The time that `playFrom` takes to begin playback. */
  latencyMs: number;
  /** While true, as during a call, tracks are paused and `playFrom` rejects. */
  setInterrupted: (isInterrupted: boolean) => void;
}

/** Tracks advance with Jest's fake timers. */
export function createFakeAudio(): FakeAudio {
  let isInterrupted = false;

  function createTrack(request: TrackRequest): FakeTrack {
    const listeners = new Set<() => void>();
    let startPositionS = 0;
    let playingSinceMs: number | null = null;
    const track: FakeTrack = {
      request,
      isReleased: false,
      getPositionS: () =>
        startPositionS + (playingSinceMs === null ? 0 : (Date.now() - playingSinceMs) / 1000),
      isPlaying: () => playingSinceMs !== null,
      async playFrom(positionS) {
        if (isInterrupted) throw new Error('The audio session is interrupted');
        if (audio.latencyMs > 0)
          await new Promise((resolve) => setTimeout(resolve, audio.latencyMs));
        startPositionS = positionS;
        playingSinceMs = track.isReleased ? null : Date.now();
      },
      pause() {
        startPositionS = track.getPositionS();
        playingSinceMs = null;
        for (const listener of listeners) listener();
      },
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      release() {
        track.isReleased = true;
        playingSinceMs = null;
      },
    };
    return track;
  }

  const audio: FakeAudio = {
    tracks: [],
    latencyMs: 0,
    async loadTrack(request) {
      const track = createTrack(request);
      audio.tracks.push(track);
      return track;
    },
    setInterrupted(value) {
      isInterrupted = value;
      if (value) for (const track of audio.tracks) track.pause();
    },
  };
  return audio;
}

export interface FakeVolume extends VolumeMonitor {
  setMuted: (isMuted: boolean) => void;
}

export function createFakeVolume(): FakeVolume {
  const listeners = new Set<(isMuted: boolean) => void>();
  let isMuted = false;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isMuted);
      return () => listeners.delete(listener);
    },
    setMuted(value) {
      isMuted = value;
      for (const listener of listeners) listener(value);
    },
  };
}
