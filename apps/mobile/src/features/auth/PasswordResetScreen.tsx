import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { signedIn } from '@/state/authSlice';
import { EmailField, PasswordField } from './AccountFields';
import { AuthCard } from './AuthCard';
import { useAccountForm } from './useAccountForm';

export function PasswordResetScreen(): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  if (isCodeSent)
    return (
      <NewPasswordForm email={email} onRestart={() => setProgress({ email, isCodeSent: false })} />
    );
  return (
    <CodeRequestForm
      email={email}
      onSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
    />
  );
}

function CodeRequestForm({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactElement {
  const { t, language } = useLocale();
  const { api } = useServices();
  const form = useAccountForm({ email }, async (values) => {
    await api.requestPasswordReset({ ...values, language });
    onSent(values.email);
  });
  return (
    <AuthCard
      title={t('account.reset.title')}
      message={t('account.reset.message')}
      form={form}
      submitLabel={t('account.reset.sendCode')}
      links={[
        {
          label: t('account.reset.backToSignIn'),
          onPress: () => router.dismissTo('/auth/sign-in'),
        },
      ]}
    >
      <EmailField control={form.control} name="email" onSubmitEditing={form.submit} />
    </AuthCard>
  );
}

function NewPasswordForm({
  email,
  onRestart,
}: {
  email: string;
  onRestart: () => void;
}): ReactElement {
  const { t } = useLocale();
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const form = useAccountForm({ code: '', newPassword: '' }, async (values) => {
    dispatch(signedIn(await api.confirmPasswordReset({ email, ...values })));
  });
  return (
    <AuthCard
      title={t('account.reset.codeTitle')}
      message={t('account.reset.codeMessage', { email })}
      form={form}
      submitLabel={t('account.reset.submit')}
      links={[{ label: t('account.reset.restart'), onPress: onRestart }]}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('account.reset.code')}
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('account.newPassword')}
        onSubmitEditing={form.submit}
      />
    </AuthCard>
  );
}
