import type { ReactElement } from 'react';
import { Sheet } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { Banner, Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import type { Credentials } from '@/state/authSlice';
import { PasswordField } from './AccountFields';
import { useAccountForm } from './useAccountForm';
import { useEndSignIn } from './useEndSignIn';

export function AccountDeletionSheet({ token, teacher }: Credentials): ReactElement {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const showToast = useToast();
  const endSignIn = useEndSignIn();
  const form = useAccountForm({ password: '' }, async ({ password }) => {
    await services.api.deleteAccount(token, { email: teacher.email, password });
    showToast(t('account.deletion.done'));
    // A concurrent sync may have met the 401 and closed the store, whose data must still go.
    await syncEngine.open({ teacherId: teacher.id, token });
    await endSignIn('always');
  });
  return (
    <Sheet
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <PasswordField control={form.control} name="password" label={t('account.password')} />
      {form.requestError && <Banner tone="danger" message={form.requestError} />}
    </Sheet>
  );
}
