import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen, ReadErrorScreen } from '@/components/ErrorScreens';
import { LoadingState, Screen } from '@/components/ui';
import { CurrentClassContext } from '@/hooks/useCurrentClass';
import { useLoadedClass } from '@/hooks/useLoadedClass';
import { useRow } from '@/hooks/useRows';
import { useSyncEngine } from '@/hooks/useRuntime';
import { HeaderlessStack } from './HeaderlessStack';

/** Loads the route's class and its history before any of its screens renders. */
export function ClassLayout(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const syncEngine = useSyncEngine();
  const classRow = useRow('class', classId);
  const status = useLoadedClass(classId);
  if (!classRow) return <NotFoundScreen />;
  if (status === 'error')
    return <ReadErrorScreen onRetry={() => void syncEngine.loadClass(classId)} />;
  if (status !== 'ready') {
    return (
      <Screen title={classRow.name} overline={classRow.level}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <CurrentClassContext value={classRow}>
      <HeaderlessStack />
    </CurrentClassContext>
  );
}
