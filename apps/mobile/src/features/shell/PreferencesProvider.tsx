import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '@/hooks/useAppStore';
import { LocaleContext } from '@/hooks/useLocale';
import { createLocale, type Language } from '@/locales';
import { ThemeContext, themes } from '@/theme';

const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

/** Resolves the teacher's theme and language preferences against the device's settings. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const preferences = useAppSelector((state) => state.preferences);
  const deviceScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const deviceLocale = useLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'fr',
  );
  const deviceLanguage = deviceLocale?.languageCode === 'fr' ? 'fr' : 'en';

  const scheme = preferences.theme === 'system' ? deviceScheme : preferences.theme;
  const language = preferences.language === 'system' ? deviceLanguage : preferences.language;
  const languageTag =
    deviceLocale?.languageCode === language
      ? deviceLocale.languageTag
      : DEFAULT_LANGUAGE_TAGS[language];
  const locale = useMemo(() => createLocale(language, languageTag), [language, languageTag]);

  return (
    <ThemeContext value={themes[scheme]}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </ThemeContext>
  );
}
