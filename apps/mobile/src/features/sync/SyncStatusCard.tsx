import { selectSyncSummary } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { Avatar, Button, Card, Column, Row, Text } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useSyncEngine } from '@/hooks/useRuntime';
import { selectSyncStatus, SYNC_STATUS_STYLES } from './syncStatus';

export function SyncStatusCard({ onReview }: { onReview?: () => void }): ReactElement {
  const { t, formatDate } = useLocale();
  const syncEngine = useSyncEngine();
  const status = useAppSelector(selectSyncStatus);
  const { isSyncing, lastSyncedAt, pendingCount } = useAppSelector(selectSyncSummary);
  return (
    <Card>
      <Row gap="md">
        <Avatar {...SYNC_STATUS_STYLES[status]} />
        <Column gap="none" fill>
          <Text variant="strong">{t(`sync.status.${status}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {lastSyncedAt
              ? t('sync.lastSync', {
                  date: formatDate(lastSyncedAt, 'short'),
                  time: formatDate(lastSyncedAt, 'time'),
                })
              : t('sync.neverSynced')}
          </Text>
        </Column>
      </Row>
      {pendingCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('sync.pendingCount', { count: pendingCount })}
        </Text>
      )}
      <Row align="stretch">
        <Button
          fill
          isCompact
          variant="secondary"
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={isSyncing}
          onPress={syncEngine.syncNow}
        />
        {onReview && status === 'review' && (
          <Button fill isCompact label={t('sync.review')} onPress={onReview} />
        )}
      </Row>
    </Card>
  );
}
