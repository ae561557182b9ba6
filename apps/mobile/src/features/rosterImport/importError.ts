import { RosterError } from '@chalkline/domain';
import type { Locale } from '@/locales';

/** Names the cause and the next step. Any error but a RosterError comes from opening the file. */
export function describeImportError(error: unknown, t: Locale['t']): string {
  if (!(error instanceof RosterError)) return t('rosterImport.errors.unreadableFile');
  const { code, ...parameters } = error.details;
  return t(`rosterImport.errors.${code}`, { replace: parameters });
}
