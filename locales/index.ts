import { createInstance, type i18n, type TFunction } from 'i18next';
import { readProblem } from '../domain/problems';
import * as en from './en';
import * as zhHK from './zh-HK';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'zh-HK'] as const;
export type Language = (typeof LANGUAGES)[number];

export const TEXT: Record<Language, Translation<typeof en>> = { en, 'zh-HK': zhHK };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', 'zh-HK': '繁體中文' };

export const LANGUAGE_CHOICES = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

/** The language for a system locale or an `Accept-Language` header. */
export const languageFor = (locale = ''): Language => (/^(zh|yue)/i.test(locale) ? 'zh-HK' : 'en');

export function createTranslations(language: Language): i18n {
  const translations = createInstance();
  void translations.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(each => [each, { translation: { ...TEXT[each] } }]),
    ),
    // Nothing here is written into HTML: React and pdfkit both take plain text.
    interpolation: { escapeValue: false },
  });
  return translations;
}

export function describeProblem(t: TFunction, message: string | undefined): string {
  const { code, limit } = readProblem(message);
  return t(`problems.${code}`, { limit });
}
