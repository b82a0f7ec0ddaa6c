import { createRequire } from 'node:module';
import type { Language } from '@ritumitra/domain';
import type * as english from '@ritumitra/frontend/src/i18n/locales/en';
import type { Translation } from '@ritumitra/frontend/src/i18n/translation';

// The frontend is not an ES module package, so Playwright compiles its files only for `require`.
const require = createRequire(import.meta.url);

export function loadTranslation(language: Language) {
  return require(`../../../frontend/src/i18n/locales/${language}`) as Translation<typeof english>;
}
