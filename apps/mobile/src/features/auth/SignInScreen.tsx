import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { signedIn } from '@/state/authSlice';
import { EmailField, PasswordField } from './AccountFields';
import { AuthCard } from './AuthCard';
import { useAccountForm } from './useAccountForm';

export function SignInScreen(): ReactElement {
  const { t } = useLocale();
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const expiredEmail = useAppSelector((state) => state.auth.expiredEmail);
  const form = useAccountForm({ email: expiredEmail ?? '', password: '' }, async (credentials) => {
    dispatch(signedIn(await api.signIn(credentials)));
  });
  return (
    <AuthCard
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      form={form}
      submitLabel={t('account.signIn.submit')}
      links={[
        { label: t('account.signIn.createAccount'), onPress: () => router.push('/auth/sign-up') },
        {
          label: t('account.signIn.forgotPassword'),
          onPress: () => router.push('/auth/reset-password'),
        },
      ]}
    >
      {expiredEmail && (
        <Banner tone="info" icon="information-outline" message={t('account.signIn.expired')} />
      )}
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        onSubmitEditing={form.submit}
      />
    </AuthCard>
  );
}
