import type { Content, User } from '@ritumitra/domain';

const TRIGRAM_LENGTH = 3;

/** A record and the terms under which the search index lists it. */
export interface IndexEntry {
  id: string | number;
  terms: string[];
}

/** Returns each run of three characters in `text`, in lower case. */
export function listTrigrams(text: string): string[] {
  const characters = [...text.toLowerCase()];
  return characters
    .slice(TRIGRAM_LENGTH - 1)
    .map((_, index) => characters.slice(index, index + TRIGRAM_LENGTH).join(''));
}

export function getCropTerm(cropId: string): string {
  return `crop:${cropId}`;
}

export function toUserEntry({ id, name, phone }: Pick<User, 'id' | 'name' | 'phone'>): IndexEntry {
  return { id, terms: [...listTrigrams(name ?? ''), ...listTrigrams(phone)] };
}

export function toStationEntry({ id, serial }: { id: number; serial: string }): IndexEntry {
  return { id, terms: listTrigrams(serial) };
}

export function toContentEntry({
  id,
  title,
  cropIds,
}: Pick<Content, 'id' | 'title' | 'cropIds'>): IndexEntry {
  return { id, terms: [...listTrigrams(title), ...cropIds.map(getCropTerm)] };
}
