import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormTextField } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { signedIn } from '@/state/authSlice';
import { EmailField, PasswordField } from './AccountFields';
import { AuthCard } from './AuthCard';
import { useAccountForm } from './useAccountForm';

const MAX_DISPLAY_NAME_LENGTH = 100;

export function SignUpScreen(): ReactElement {
  const { t } = useLocale();
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const form = useAccountForm(
    { displayName: '', email: '', newPassword: '' },
    async ({ displayName, email, newPassword }) => {
      dispatch(signedIn(await api.signUp({ displayName, email, password: newPassword })));
    },
  );
  return (
    <AuthCard
      title={t('account.signUp.title')}
      message={t('account.signUp.message')}
      form={form}
      submitLabel={t('account.signUp.submit')}
      links={[
        { label: t('account.signUp.signIn'), onPress: () => router.dismissTo('/auth/sign-in') },
      ]}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
      />
      <EmailField control={form.control} name="email" />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('account.password')}
        onSubmitEditing={form.submit}
      />
    </AuthCard>
  );
}
