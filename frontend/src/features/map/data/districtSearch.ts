import type { Language } from '@ritumitra/domain';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import districtList from '../../../../assets/map/districts.json';
import type { District, PlaceName, StateDistricts } from './fileFormats';
import { localizePlaceName } from './places';

export interface DistrictEntry extends District {
  state: PlaceName;
  /** The search keys of the current names. */
  nameKeys: string[];
  /** The search keys of the current names and the aliases. */
  allKeys: string[];
}

/** Unicode gives each Indic script a block of this size, with the letters in the same order. */
const INDIC_BLOCK_SIZE = 0x80;
const DEVANAGARI_BLOCK_START = 0x900;

/** The nukta, the virama, and all that is neither a Latin nor a Devanagari letter. */
const IGNORED_CHARACTERS = /\u093c|\u094d|[^\u0900-\u097fa-z]/g;

/** Letters that writers, or the languages, use for one another. */
const EQUIVALENT_LETTERS: Record<string, string> = {
  'ी': 'ि',
  'ू': 'ु',
  'ॆ': 'े',
  'ॊ': 'ो',
  'ँ': 'ं',
  ई: 'इ',
  ऊ: 'उ',
  श: 'स',
  ळ: 'ल',
  ण: 'न',
};

/** Reduces `text` to the Latin or Devanagari letters that its usual spellings share. */
function toSearchKey(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\u0900-\u0cff]/g, (letter) => {
      const devanagariLetter = String.fromCharCode(
        DEVANAGARI_BLOCK_START + (letter.charCodeAt(0) % INDIC_BLOCK_SIZE),
      );
      return EQUIVALENT_LETTERS[devanagariLetter] ?? devanagariLetter;
    })
    .replace(IGNORED_CHARACTERS, '');
}

function listNameKeys({ name, localName }: PlaceName): string[] {
  return (localName ? [name, localName] : [name]).map(toSearchKey);
}

const listDistricts = once((): DistrictEntry[] =>
  districtList.flatMap(({ districts, ...state }: StateDistricts) =>
    districts.map((district) => {
      const nameKeys = listNameKeys(district);
      return {
        ...district,
        state,
        nameKeys,
        allKeys: [...nameKeys, ...(district.aliases ?? []).map(toSearchKey)],
      };
    }),
  ),
);

/** Returns the districts whose name starts with `text`, best first, or else looser matches. */
export function searchDistricts(text: string): DistrictEntry[] {
  const query = toSearchKey(text);
  if (query === '') return [];
  const districts = listDistricts();
  const startsWithQuery = (key: string) => key.startsWith(query);

  const prefixMatches = uniq([
    ...findNamedDistricts(text),
    // A match in the script of `text` ranks above a transliterated one.
    ...districts.filter(({ localName }) => localName?.startsWith(text.trim())),
    ...districts.filter(({ nameKeys }) => nameKeys.some(startsWithQuery)),
    ...districts.filter(({ allKeys }) => allKeys.some(startsWithQuery)),
  ]);
  if (prefixMatches.length > 0) return prefixMatches;

  return uniq([
    ...districts.filter(({ allKeys }) => allKeys.some((key) => key.includes(query))),
    ...text.split(/[\s,.]+/).flatMap(findNamedDistricts),
  ]);
}

/** Returns the district's name in `language`, followed by its state's when another district shares it. */
export function formatDistrict(district: DistrictEntry, language: Language): string {
  const name = localizePlaceName(district, language);
  return findNamedDistricts(name).length > 1
    ? `${name}, ${localizePlaceName(district.state, language)}`
    : name;
}

/** `text` is "District" or "District, State". */
function findNamedDistricts(text: string): DistrictEntry[] {
  const [districtKey = '', stateKey] = text.split(',').map(toSearchKey);
  return listDistricts().filter(
    ({ allKeys, state }) =>
      allKeys.includes(districtKey) && (!stateKey || listNameKeys(state).includes(stateKey)),
  );
}
