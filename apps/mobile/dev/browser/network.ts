import type { NetworkMonitor } from '@/services/types';

/** NetInfo does not listen to Chromium's online and offline events. */
export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const notify = (): void => listener(navigator.onLine);
    window.addEventListener('online', notify);
    window.addEventListener('offline', notify);
    notify();
    return () => {
      window.removeEventListener('online', notify);
      window.removeEventListener('offline', notify);
    };
  },
};
