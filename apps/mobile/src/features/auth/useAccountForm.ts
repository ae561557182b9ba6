import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control, type DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/locales';
import { describeAccountError } from './accountErrors';

export const MIN_PASSWORD_LENGTH = 8;

function createFieldSchemas({ t }: Locale) {
  const requiredText = z.string().min(1, t('common.required'));
  const newPassword = z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('account.errors.shortPassword', { count: MIN_PASSWORD_LENGTH }));
  return {
    email: z
      .string()
      .trim()
      .regex(z.regexes.unicodeEmail, t('account.errors.invalidEmail'))
      .regex(/@.+\../, t('account.errors.invalidEmail')),
    password: requiredText,
    newPassword,
    displayName: z.string().trim().min(1, t('common.required')),
    code: z
      .string()
      .trim()
      .regex(/^\d{8}$/, t('account.errors.invalidCodeFormat')),
  };
}

type FieldName = keyof ReturnType<typeof createFieldSchemas>;

interface AccountForm<Values extends Record<string, string>> {
  control: Control<Values>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last call failed, in the teacher's words. */
  requestError: string | null;
  submit: () => void;
}

/** A form with the fields of `defaultValues`, each validated by the rule of its name. */
export function useAccountForm<Name extends FieldName>(
  defaultValues: Record<Name, string>,
  sendRequest: (values: Record<Name, string>) => Promise<void>,
): AccountForm<Record<Name, string>> {
  type Values = Record<Name, string>;
  const locale = useLocale();
  const accountState = useAppSelector((state) =>
    state.auth.credentials ? 'signedIn' : 'signedOut',
  );
  const [requestError, setRequestError] = useState<string | null>(null);
  const fieldSchemas = Object.entries(createFieldSchemas(locale)).filter(
    ([name]) => name in defaultValues,
  );
  const schema = z.object(Object.fromEntries(fieldSchemas)) as z.ZodType as z.ZodType<
    Values,
    Values
  >;
  const { control, formState, handleSubmit } = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  const submit = handleSubmit(async (values) => {
    setRequestError(null);
    await sendRequest(values).catch((error: unknown) =>
      setRequestError(describeAccountError(error, accountState, locale)),
    );
  });
  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    requestError,
    submit: () => void submit(),
  };
}
