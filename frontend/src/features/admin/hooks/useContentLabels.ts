import { type Content, getPublicationState, MINUTE_MS } from '@ritumitra/domain';
import { useNow } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import type { TranslationState } from '../contentStyles';

/** `useNow` can lag behind the server by this much, which must not make a new item look scheduled. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

type TranslationSummary = Pick<Content, 'lang' | 'publishedAt'>;

export function useContentLabels() {
  const language = useLanguage();
  const latestServerTime = new Date(useNow().getTime() + CLOCK_TOLERANCE_MS);

  return {
    /** Returns the translation that names a group: the admin's language, English, or any. */
    findMainItem: <Item extends TranslationSummary>(items: Item[]): Item | undefined =>
      items.find(({ lang }) => lang === language) ??
      items.find(({ lang }) => lang === 'en') ??
      items[0],

    getTranslationState: (item: TranslationSummary | undefined): TranslationState =>
      item ? getPublicationState(item, latestServerTime) : 'missing',
  };
}
