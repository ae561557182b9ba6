import { useState, type ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField, IconButton } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { MIN_PASSWORD_LENGTH } from './useAccountForm';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 256;

interface AccountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing?: () => void;
}

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useLocale();
  return (
    <FormTextField
      {...props}
      label={t('account.email')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      maxLength={MAX_EMAIL_LENGTH}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: AccountFieldProps<Values> & { label: string; isNew?: boolean }): ReactElement {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      hint={isNew ? t('account.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
