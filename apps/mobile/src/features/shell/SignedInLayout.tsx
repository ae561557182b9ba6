import { selectStoreStatus } from '@chalkline/sync';
import { useEffect, type ReactElement } from 'react';
import { ReadErrorScreen } from '@/components/ErrorScreens';
import { SheetHost } from '@/components/sheets';
import { LoadingState, Screen } from '@/components/ui';
import { RunningClocksHost } from '@/features/runningClocks/RunningClocksHost';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncEngine } from '@/hooks/useRuntime';
import { HeaderlessStack } from './HeaderlessStack';
import { StorageErrorBanner } from './StorageErrorBanner';
import { useSyncTriggers } from './useSyncTriggers';

/** Opens the signed-in teacher's local store before any screen reads it. */
export function SignedInLayout(): ReactElement {
  const syncEngine = useSyncEngine();
  const teacherId = useAppSelector((state) => state.auth.credentials?.teacher.id);
  const token = useAppSelector((state) => state.auth.credentials?.token);
  const status = useAppSelector(selectStoreStatus);

  useEffect(() => {
    if (!teacherId || !token) return;
    void syncEngine.open({ teacherId, token });
    // Closing empties the store, so that the next teacher to sign in never sees these rows.
    return () => void syncEngine.close({ removeData: 'never' });
  }, [syncEngine, teacherId, token]);
  useSyncTriggers(token);

  if (status === 'error' && teacherId && token) {
    return <ReadErrorScreen onRetry={() => void syncEngine.open({ teacherId, token })} />;
  }
  if (status !== 'ready') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <>
      <SheetHost>
        <RunningClocksHost>
          <HeaderlessStack />
        </RunningClocksHost>
      </SheetHost>
      <StorageErrorBanner />
    </>
  );
}
