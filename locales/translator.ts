import { I18n } from 'i18n-js';

import { en, type Catalogue } from './en';
import { fr } from './fr';
import { addNoBreakSpaces } from './no-break-spaces';

export type Language = 'en' | 'fr';

interface PluralMessage {
  one: string;
  other: string;
}

export interface HelpContent {
  title: string;
  tips: { heading: string; body: string }[];
}

/** Dotted paths to the values of type `Leaf` in `Tree`. */
type PathsTo<Tree, Leaf> = {
  [Key in keyof Tree & string]: Tree[Key] extends Leaf
    ? Key
    : Tree[Key] extends string | PluralMessage | HelpContent
      ? never
      : `${Key}.${PathsTo<Tree[Key], Leaf>}`;
}[keyof Tree & string];

export type MessageKey = PathsTo<Catalogue, string | PluralMessage>;
export type HelpKey = PathsTo<Catalogue, HelpContent>;

/** `count` also selects the plural form. */
export type MessageParams = Record<string, string | number>;

export interface Translator {
  language: Language;
  /** The BCP 47 tag that `formatDate` uses. */
  dateLocale: string;
  t: (key: MessageKey, params?: MessageParams) => string;
  getHelp: (key: HelpKey) => HelpContent;
  /** No digit grouping. Trailing zeros are dropped down to `minDecimals`. */
  formatNumber: (value: number, maxDecimals?: number, minDecimals?: number) => string;
  /** Whole metres below 1 km, otherwise kilometres with one or two decimals. */
  formatDistance: (metres: number) => string;
  formatDate: (date: Date) => string;
}

const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

/** Dates use the first of the device's locales that is in the selected language. */
export function selectLocale(languageChoice: Language | 'system', deviceLocales: string[]) {
  const deviceLanguages = deviceLocales.map((tag) => tag.split('-')[0]);
  const deviceLanguage = deviceLanguages.find((code) => code === 'en' || code === 'fr') ?? 'en';
  const language = languageChoice === 'system' ? deviceLanguage : languageChoice;
  const dateLocale = deviceLocales.find((tag) => tag.startsWith(`${language}-`));
  return { language, dateLocale: dateLocale ?? LOCALE_TAGS[language] };
}

export function createTranslator(
  language: Language,
  dateLocale = LOCALE_TAGS[language],
): Translator {
  const catalogue = language === 'fr' ? addNoBreakSpaces(fr) : en;
  const i18n = new I18n({ [language]: catalogue }, { locale: language });
  // French uses the singular for zero.
  i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);
  // `i18n.t` parses the key and copies its options on every call, so only plurals go through it.
  const messages: Partial<Record<MessageKey, string | PluralMessage>> = {};
  const t: Translator['t'] = (key, params = {}) => {
    const message = (messages[key] ??= i18n.get(key));
    return typeof message === 'string'
      ? i18n.interpolate(i18n, message, params)
      : i18n.t(key, params);
  };

  // Constructing an Intl formatter is slow on Hermes, so each one is created once.
  const dateFormat = new Intl.DateTimeFormat(dateLocale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const numberFormats: Record<string, Intl.NumberFormat> = {};
  const formatNumber = (value: number, maxDecimals = 0, minDecimals = 0) => {
    const format = (numberFormats[`${minDecimals}-${maxDecimals}`] ??= new Intl.NumberFormat(
      LOCALE_TAGS[language],
      {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
        useGrouping: false,
      },
    ));
    return format.format(value);
  };

  return {
    language,
    dateLocale,
    t,
    getHelp: (key) => i18n.get(key),
    formatNumber,
    formatDistance: (metres) =>
      Math.round(metres) < 1000
        ? t('common.metres', { value: formatNumber(metres) })
        : t('common.kilometres', { value: formatNumber(metres / 1000, 2, 1) }),
    formatDate: (date) => dateFormat.format(date),
  };
}
