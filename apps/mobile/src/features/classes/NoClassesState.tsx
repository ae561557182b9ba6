import { selectSyncSummary } from '@chalkline/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Button, EmptyState, LoadingState } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useSyncEngine } from '@/hooks/useRuntime';
import { ClassFormSheet } from './ClassFormSheet';
import { TrackIllustration } from './TrackIllustration';

/** An empty list means an empty account only once this device has completed a pull. */
export function NoClassesState({ hasArchive }: { hasArchive: boolean }): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const syncEngine = useSyncEngine();
  const { hasCompletedFirstPull, isOnline, isSyncing, lastError } =
    useAppSelector(selectSyncSummary);
  const openClassForm = (): void => sheets.open(<ClassFormSheet />);

  if (hasCompletedFirstPull) {
    return (
      <EmptyState
        illustration={<TrackIllustration />}
        title={t(hasArchive ? 'classes.empty.newYearTitle' : 'classes.empty.title')}
        message={t(hasArchive ? 'classes.empty.newYearMessage' : 'classes.empty.message')}
      >
        <Button icon="plus" label={t('classes.empty.create')} onPress={openClassForm} />
        <Button
          variant="secondary"
          icon="file-import-outline"
          label={t('classes.empty.import')}
          onPress={() => router.push('/import')}
        />
      </EmptyState>
    );
  }
  if (isOnline && !lastError) return <LoadingState message={t('classes.firstPull.loading')} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('classes.firstPull.offlineTitle')}
      message={t(isOnline ? 'classes.firstPull.failedMessage' : 'classes.firstPull.offlineMessage')}
    >
      <Button
        icon="refresh"
        label={t('common.retry')}
        isLoading={isSyncing}
        onPress={() => void syncEngine.syncNow()}
      />
      <Button
        variant="secondary"
        icon="plus"
        label={t('classes.empty.create')}
        onPress={openClassForm}
      />
    </EmptyState>
  );
}
