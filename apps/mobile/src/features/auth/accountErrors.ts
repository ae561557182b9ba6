import { ApiError } from '@chalkline/api';
import type { Locale } from '@/locales';

/** A signed-in teacher types only a password, and a signed-out one is trying to sign in. */
export type AccountState = 'signedIn' | 'signedOut';

/** Words the failure of an account call for the teacher. */
export function describeAccountError(
  error: unknown,
  accountState: AccountState,
  { t }: Locale,
): string {
  const isSignedIn = accountState === 'signedIn';
  if (!(error instanceof ApiError)) return t('account.errors.unavailable');
  if (error.kind !== 'http')
    return t(isSignedIn ? 'account.errors.offline' : 'account.errors.signInOffline');
  switch (error.code) {
    case 'invalid_credentials':
      return t(isSignedIn ? 'account.errors.wrongPassword' : 'account.errors.wrongCredentials');
    case 'email_taken':
      return t('account.errors.emailTaken');
    case 'invalid_code':
      return t('account.errors.invalidCode');
    default:
      return t(error.status === 429 ? 'account.errors.rateLimited' : 'account.errors.unavailable');
  }
}
