import { LANGUAGES } from '@ritumitra/domain';
import isEqual from 'lodash/isEqual.js';
import { describe, expect, it } from 'vitest';
import { SEED_CROPS, SEED_GUIDANCE } from '..';

const SCRIPT_PATTERNS = {
  en: /[A-Za-z]/g,
  hi: /[\p{Script=Devanagari}।]/gu,
  mr: /\p{Script=Devanagari}/gu,
  te: /\p{Script=Telugu}/gu,
  gu: /\p{Script=Gujarati}/gu,
  kn: /\p{Script=Kannada}/gu,
};
const DIGITS_AND_PUNCTUATION_PATTERN = /^[0-9 \n.,;:'-]*$/;
const NON_LATIN_DIGIT_PATTERN = /(?![0-9])\p{Number}/u;

/** Names and name fragments of the active ingredients common in Indian crop advisories. */
const PESTICIDE_NAME_FRAGMENTS = [
  'azadirachtin',
  'bordeaux',
  'captan',
  'carb',
  'cartap',
  'chlor',
  'cloprid',
  'conazole',
  'dimethoate',
  'fipronil',
  'fos',
  'glyphosate',
  'liprole',
  'mancozeb',
  'mectin',
  'metalaxyl',
  'methalin',
  'methoxam',
  'neem',
  'paraquat',
  'quinalphos',
  'spinosad',
  'strobin',
  'sulfan',
  'thion',
  'thiram',
  'thrin',
  'tophos',
  'trichoderma',
];

const RULES = SEED_CROPS.flatMap((crop) => crop.rules);
const PEST_CONDITIONS = RULES.filter((rule) => rule.type === 'pest').map((rule) => rule.condition);
const TRANSLATIONS = [
  ...SEED_CROPS.map((crop) => crop.names),
  ...SEED_CROPS.flatMap((crop) => crop.stages).map((stage) => stage.names),
  ...RULES.map((rule) => rule.actionText),
  ...PEST_CONDITIONS.flatMap((condition) => [condition.names, condition.symptoms]),
  ...SEED_GUIDANCE.flatMap((guidance) => [guidance.titles, guidance.bodies]),
];

/** Returns the numbers in `text`, sorted because word order differs between languages. */
const listNumbers = (text) => (text.match(/\d+/g) ?? []).toSorted();

describe.each(LANGUAGES)('seeded text in %s', (language) => {
  const scriptPattern = SCRIPT_PATTERNS[language];
  const texts = TRANSLATIONS.map((translations) => translations[language]);

  it("is written in the language's script", () => {
    expect(texts.filter((text) => !text.match(scriptPattern))).toEqual([]);
  });

  it('has no symbol and no character of another script', () => {
    const invalidTexts = texts.filter(
      (text) => !DIGITS_AND_PUNCTUATION_PATTERN.test(text.replaceAll(scriptPattern, '')),
    );

    expect(invalidTexts).toEqual([]);
  });

  it('has Latin digits only', () => {
    expect(texts.filter((text) => NON_LATIN_DIGIT_PATTERN.test(text))).toEqual([]);
  });
});

describe('seeded text', () => {
  it.each(LANGUAGES.filter((language) => language !== 'en'))(
    'has the same numbers in %s as in English',
    (language) => {
      const mismatches = TRANSLATIONS.filter(
        (translations) =>
          !isEqual(listNumbers(translations[language]), listNumbers(translations.en)),
      );

      expect(mismatches).toEqual([]);
    },
  );

  it('names no pesticide in English', () => {
    const englishText = TRANSLATIONS.map(({ en }) => en.toLowerCase()).join(' ');

    expect(PESTICIDE_NAME_FRAGMENTS.filter((name) => englishText.includes(name))).toEqual([]);
  });
});
