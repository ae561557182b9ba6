import type { ReactElement } from 'react';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { Banner } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { PasswordField } from './AccountFields';
import { useAccountForm } from './useAccountForm';

export function PasswordChangeSheet({ token }: { token: string }): ReactElement {
  const { t } = useLocale();
  const { api } = useServices();
  const closeSheet = useCloseSheet();
  const showToast = useToast();
  const form = useAccountForm(
    { password: '', newPassword: '' },
    async ({ password, newPassword }) => {
      await api.changePassword(token, { currentPassword: password, newPassword });
      closeSheet();
      showToast(t('account.change.done'));
    },
  );
  return (
    <FormSheet
      title={t('account.change.title')}
      message={t('account.change.message')}
      isDirty={form.isDirty}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submit}
    >
      <PasswordField control={form.control} name="password" label={t('account.currentPassword')} />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('account.newPassword')}
        onSubmitEditing={form.submit}
      />
      {form.requestError && <Banner tone="danger" message={form.requestError} />}
    </FormSheet>
  );
}
