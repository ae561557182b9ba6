import { selectSyncSummary } from '@chalkline/sync';
import type { IconName } from '@/components/ui';
import type { RootState } from '@/store';
import type { Tone } from '@/theme';

export const SYNC_STATUS_STYLES = {
  review: { tone: 'danger', icon: 'alert-circle-outline' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
  syncing: { tone: 'info', icon: 'cloud-sync-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  unreachable: { tone: 'warning', icon: 'cloud-alert-outline' },
  synced: { tone: 'success', icon: 'cloud-check-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export function selectSyncStatus(state: RootState): keyof typeof SYNC_STATUS_STYLES {
  const summary = selectSyncSummary(state);
  if (summary.conflictCount + summary.failedCount > 0) return 'review';
  if (summary.pendingCount > 0)
    return summary.isSyncing && !summary.lastError ? 'syncing' : 'pending';
  if (!summary.isOnline) return 'offline';
  if (summary.lastError) return 'unreachable';
  return summary.hasCompletedFirstPull ? 'synced' : 'syncing';
}
