import type { LocalizedText } from '@ritumitra/domain';
import { createUuid } from '../../../services/createUuid';

const MAX_SLUG_LENGTH = 60;

/** Returns `pearl_millet` for "Pearl millet", and a random key for a name without Latin letters. */
export function createSlug(names: LocalizedText): string {
  const words = names.en.toLowerCase().match(/[a-z0-9]+/g);
  return words?.join('_').slice(0, MAX_SLUG_LENGTH) ?? createUuid();
}
