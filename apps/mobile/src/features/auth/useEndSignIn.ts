import type { RemoveData } from '@chalkline/sync';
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
