// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { formatDuration, parseDate } from '@chalkline/domain';
import { createInstance, type TFunction } from 'i18next';
import * as en from './en';
import * as fr from './fr';
import { memoize } from './memoize';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'fr';

const DATE_FORMATS = {
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Thursday 7 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 7 */
  day: { day: 'numeric' },
  /** January 2027 */
  monthAndYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** 14:05 */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Locale {
  language: Language;
  languageTag: string;
  decimalSeparator: string;
  t: TFunction;
  /** Shows exactly `fractionDigits` decimals, or up to two when it is omitted. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Like formatNumber, with + or − before a value that does not round to zero. */
  formatSigned: (value: number, fractionDigits?: number) => string;
  /** Formats seconds as m:ss. */
  formatDuration: (durationS: number, fractionDigits?: number) => string;
  /** Accepts a YYYY-MM-DD date or an ISO timestamp. */
  formatDate: (isoText: string, format: keyof typeof DATE_FORMATS) => string;
  formatRank: (rank: number) => string;
}

const i18n = createInstance({
  resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text as text, and the reports package escapes its own output.
  interpolation: { escapeValue: false },
});
void i18n.init();

/**
 * Texts and formatters are cached. A long list or report repeats a few texts thousands of times,
 * i18next is slow in an interpreter, and Intl crosses into native code on Hermes.
 */
export function createLocale(language: Language, languageTag: string): Locale {
  const t = memoize(i18n.getFixedT(language));
  const getNumberFormat = memoize(
    (fractionDigits: number | undefined) =>
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? 2,
      }),
  );
  const getDateFormat = memoize(
    (format: keyof typeof DATE_FORMATS) =>
      new Intl.DateTimeFormat(languageTag, DATE_FORMATS[format]),
  );
  const formatNumber: Locale['formatNumber'] = (value, fractionDigits) =>
    getNumberFormat(fractionDigits).format(value);
  const decimalSeparator = formatNumber(0.5, 1).charAt(1);
  return {
    language,
    languageTag,
    decimalSeparator,
    t,
    formatNumber,
    formatSigned(value, fractionDigits) {
      const magnitude = formatNumber(Math.abs(value), fractionDigits);
      if (magnitude === formatNumber(0, fractionDigits)) return magnitude;
      return (value > 0 ? '+' : '−') + magnitude;
    },
    formatDuration: (durationS, fractionDigits) =>
      formatDuration(durationS, { fractionDigits }).replace('.', decimalSeparator),
    formatDate: memoize<Locale['formatDate']>((isoText, format) =>
      getDateFormat(format).format(parseDate(isoText)),
    ),
    formatRank: (rank) => t('common.rank', { count: rank, ordinal: true }),
  };
}
