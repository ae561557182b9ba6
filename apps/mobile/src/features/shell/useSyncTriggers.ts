import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/hooks/useRuntime';

/** Starts a sync on reconnect, on return to the foreground and on a live update. */
export function useSyncTriggers(token: string | undefined): void {
  const { services, syncEngine } = useRuntime();
  useEffect(() => {
    const unsubscribeNetwork = services.network.subscribe(syncEngine.setOnline);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void syncEngine.syncNow();
    });
    return () => {
      unsubscribeNetwork();
      subscription.remove();
    };
  }, [services, syncEngine]);

  useEffect(() => {
    if (token) return services.liveUpdates.subscribe(token, () => void syncEngine.syncNow());
  }, [services, syncEngine, token]);
}
