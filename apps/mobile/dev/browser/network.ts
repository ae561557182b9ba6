import type { NetworkMonitor } from '@/services/types';

/** NetInfo does not listen to Chromium's online and offline events. */
export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
