import { selectSyncSummary } from '@chalkline/sync';
import { useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { useEndSignIn } from './useEndSignIn';

/** Returns the function that asks, then signs out. Unsynced data stays on the device. */
export function useSignOut(token: string): () => Promise<void> {
  const { t } = useLocale();
  const { services, store } = useRuntime();
  const sheets = useSheets();
  const endSignIn = useEndSignIn();
  return async () => {
    const { pendingCount, failedCount } = selectSyncSummary(store.getState());
    const count = pendingCount + failedCount;
    const isConfirmed = await sheets.confirm({
      title: t('account.signOut.title'),
      message:
        count > 0 ? t('account.signOut.unsyncedMessage', { count }) : t('account.signOut.message'),
      confirmLabel: t('account.signOut.title'),
      isDestructive: count > 0,
    });
    if (!isConfirmed) return;
    await endSignIn('ifSynced');
    // Sign-out works offline: the device has forgotten the token, which then expires unused.
    await services.api.signOut(token).catch(() => {});
  };
}
