import { LANGUAGES } from '@ritumitra/domain';
import { getDateFormats, TRANSLATIONS } from '..';

const SCRIPT_NAMES = {
  hi: 'Devanagari',
  mr: 'Devanagari',
  te: 'Telugu',
  gu: 'Gujarati',
  kn: 'Kannada',
  en: 'Latin',
};

function listEntries(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, [...path, key]));
}

function listParameters(language) {
  return Object.fromEntries(
    listEntries(TRANSLATIONS[language]).map(([key, text]) => [
      key,
      text.match(/{{.*?}}/g)?.sort() ?? [],
    ]),
  );
}

describe.each(LANGUAGES)('the %s translation', (language) => {
  it('has the keys and parameters of English', () => {
    expect(listParameters(language)).toEqual(listParameters('en'));
  });

  it('holds no letter of another Indic script', () => {
    const foreignLetter = new RegExp(
      `(?![\\p{sc=${SCRIPT_NAMES[language]}}\\p{sc=Latin}])[\\p{L}\\p{M}]`,
      'u',
    );
    expect(
      listEntries(TRANSLATIONS[language]).filter(([, text]) => foreignLetter.test(text)),
    ).toEqual([]);
  });

  it('writes dates in Latin digits', () => {
    expect(getDateFormats(language).formatFullDate('2026-07-05')).toMatch(/^5 \S+ 2026$/);
  });
});

describe('untranslated text', () => {
  const latinTermPattern = /{{.*?}}|MP4|HLS|YouTube|https|STD|LPM|Kc|RM-/g;

  it.each(LANGUAGES.filter((language) => language !== 'en'))('is absent from %s', (language) => {
    const englishEntries = listEntries(TRANSLATIONS[language]).filter(([, text]) =>
      /[A-Za-z]{2}/.test(text.replaceAll(latinTermPattern, '')),
    );
    expect(englishEntries).toEqual([]);
  });
});

describe('date formats', () => {
  it("corrects moment's spelling of October in Gujarati", () => {
    expect(getDateFormats('gu').formatDayMonth('2026-10-05')).toBe('5 ઑક્ટોબર');
  });

  it("shows India's time in any time zone", () => {
    expect(getDateFormats('en').formatTime('2026-07-04T18:40:00Z')).toBe('12:10 am');
  });
});

describe('plurals without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  let isolatedI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      isolatedI18n = jest.requireActual('../i18n').i18n;
    });
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  it.each([
    ['en', ['other', 'one', 'other']],
    ['hi', ['one', 'one', 'other']],
    ['mr', ['other', 'one', 'other']],
    ['te', ['other', 'one', 'other']],
    ['gu', ['one', 'one', 'other']],
    ['kn', ['one', 'one', 'other']],
  ])('selects the forms of 0, 1 and 2 in %s', (lng, expectedForms) => {
    const usedKeys = [0, 1, 2].map(
      (count) => isolatedI18n.t('time.hoursAgo', { lng, count, returnDetails: true }).exactUsedKey,
    );
    expect(usedKeys).toEqual(expectedForms.map((form) => `time.hoursAgo_${form}`));
  });
});
