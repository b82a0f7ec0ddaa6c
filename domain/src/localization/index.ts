import type { Language, LocalizedText } from '../schemas/common';

/** Returns `text` in `language`, or in English when that translation is missing. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.en;
}
