import { selectConflictCopies, selectFailedItems } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { EmptyState, Screen, SectionHeader } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { ConflictCard } from './ConflictCard';
import { FailedItemCard } from './FailedItemCard';
import { SyncStatusCard } from './SyncStatusCard';

// Further items appear as these are resolved.
const MAX_VISIBLE_ITEM_COUNT = 40;

export function SyncReviewScreen(): ReactElement {
  const { t } = useLocale();
  const copies = useAppSelector(selectConflictCopies);
  const failedItems = useAppSelector(selectFailedItems);
  return (
    <Screen title={t('sync.title')}>
      <SyncStatusCard />
      {copies.length > 0 && (
        <SectionHeader
          title={`${t('sync.conflicts.title')} · ${copies.length}`}
          subtitle={t('sync.conflicts.hint')}
        />
      )}
      {copies.slice(0, MAX_VISIBLE_ITEM_COUNT).map((copy) => (
        <ConflictCard key={copy.id} copy={copy} />
      ))}
      {failedItems.length > 0 && (
        <SectionHeader
          title={`${t('sync.failed.title')} · ${failedItems.length}`}
          subtitle={t('sync.failed.hint')}
        />
      )}
      {failedItems.slice(0, MAX_VISIBLE_ITEM_COUNT).map((item) => (
        <FailedItemCard key={item.id} item={item} />
      ))}
      {copies.length + failedItems.length === 0 && (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('sync.nothingToReviewTitle')}
          message={t('sync.nothingToReviewMessage')}
        />
      )}
    </Screen>
  );
}
