import { createContext, use } from 'react';
import { createLocale, type Locale } from '@/locales';

export const LocaleContext = createContext(createLocale('en', 'en-GB'));

export function useLocale(): Locale {
  return use(LocaleContext);
}
