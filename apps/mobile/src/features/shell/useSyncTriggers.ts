import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/hooks/useRuntime';

/** Starts a sync on reconnect and on return to the foreground. */
export function useSyncTriggers(): void {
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
}
