import type { VolumeMonitor } from '@/services/types';
import { MUTED_STORAGE_KEY } from './storageKeys';

/** A browser cannot read the volume. */
export const browserVolume: VolumeMonitor = {
  subscribe(listener) {
    listener(localStorage.getItem(MUTED_STORAGE_KEY) !== null);
    return () => {};
  },
};
