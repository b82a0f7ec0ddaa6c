// Hermes has no `Intl.PluralRules`, which i18next needs when it is initialised.
import 'intl-pluralrules';
import { formatNumber, type Language, languageSchema } from '@ritumitra/domain';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as en from './locales/en';
import * as gu from './locales/gu';
import * as hi from './locales/hi';
import * as kn from './locales/kn';
import * as mr from './locales/mr';
import * as te from './locales/te';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS: Record<Language, Translation<typeof en>> = { hi, mr, te, gu, kn, en };

/** Each language's name in its own script. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  hi: 'हिन्दी',
  mr: 'मराठी',
  te: 'తెలుగు',
  gu: 'ગુજરાતી',
  kn: 'ಕನ್ನಡ',
  en: 'English',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: mapValues(TRANSLATIONS, (translation) => ({ translation: { ...translation } })),
  // React Native renders text as text.
  interpolation: { escapeValue: false },
});

// `{{count, number}}` in Latin digits with lakh grouping, in every language.
i18n.services.formatter?.add('number', (value: number) => formatNumber(value, 2));

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
