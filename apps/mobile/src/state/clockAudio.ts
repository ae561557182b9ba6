import { ClockPlayer, type ClockSound } from '@/services/clockPlayer';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store';
import { interruptionChanged } from './soundInterruptionsSlice';

/** One player for each clock. Clocks that run at the same time are all heard. */
export interface ClockAudio {
  /** Returns the clock's player, and replaces it when `sound.schedule` has changed. */
  getPlayer: (clockId: string, sound: ClockSound) => ClockPlayer;
  releasePlayer: (clockId: string) => void;
  releaseAllPlayers: () => void;
}

export function createClockAudio(services: Services, store: AppStore): ClockAudio {
  const entryByClockId = new Map<string, { player: ClockPlayer; scheduleKey: string }>();

  function releasePlayer(clockId: string): void {
    entryByClockId.get(clockId)?.player.release();
    entryByClockId.delete(clockId);
  }

  return {
    getPlayer(clockId, sound) {
      const scheduleKey = JSON.stringify(sound.schedule);
      const entry = entryByClockId.get(clockId);
      if (entry?.scheduleKey === scheduleKey) return entry.player;
      releasePlayer(clockId);
      const player = new ClockPlayer(services, sound, (isInterrupted) => {
        if (isInterrupted === store.getState().soundInterruptions.includes(clockId)) return;
        store.dispatch(interruptionChanged({ clockId, isInterrupted }));
      });
      entryByClockId.set(clockId, { player, scheduleKey });
      return player;
    },
    releasePlayer,
    releaseAllPlayers() {
      for (const clockId of entryByClockId.keys()) releasePlayer(clockId);
    },
  };
}
