import { selectSyncSummary, type RemoveData } from '@chalkline/sync';
import { useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { signedOut } from '@/state/authSlice';

/** Returns the function that closes the local store and leads to sign-in. */
export function useEndSignIn(): (removeData: RemoveData) => Promise<void> {
  const { t } = useLocale();
  const { store, syncEngine } = useRuntime();
  const showToast = useToast();
  return async (removeData) => {
    await syncEngine
      .close({ removeData })
      .catch(() => showToast(t('account.signOut.removalFailed'), 'danger'));
    store.dispatch(signedOut());
  };
}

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
