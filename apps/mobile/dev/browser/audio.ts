import { renderBeepTrack } from '@chalkline/domain';
import type { AudioService } from '@/services/types';

/** Plays the app's own track from a Blob, since a browser has no file system. */
export const browserAudio: AudioService = {
  async loadTrack({ beeps }) {
    const url = URL.createObjectURL(new Blob([...renderBeepTrack(beeps)], { type: 'audio/wav' }));
    const element = new Audio(url);
    return {
      getPositionS: () => element.currentTime,
      isPlaying: () => !element.paused,
      playFrom(positionS) {
        element.currentTime = positionS;
        return element.play();
      },
      pause: () => element.pause(),
      subscribe(listener) {
        element.addEventListener('timeupdate', listener);
        return () => element.removeEventListener('timeupdate', listener);
      },
      release() {
        element.pause();
        element.removeAttribute('src');
        element.load();
        URL.revokeObjectURL(url);
      },
    };
  },
};
