import { readdirSync } from 'node:fs';
import path from 'node:path';
import { difference, isEqual, pickBy, uniq } from 'es-toolkit';
import { openSync } from 'fontkit';
import { spokenLinesOf, textsOf } from '../../scripts/speech/lines';
import { toPhonemes } from '../../scripts/speech/phonemes';
import { translations } from '../src/i18n';

const FONTS = path.join(__dirname, '../assets/fonts');

// Stems, matched anywhere in a word: \b does not see Cyrillic.
const bannedWords = {
  en: /diagnos|disorder|percentile|deficit|retard|impair|abnormal|symptom|\bIQ\b|\bADHD\b/i,
  mn: /онош|эмгэг|центил|хоцрогд|дутмагш|согог/i,
};

const placeholdersOf = text => uniq(text.match(/{{.*?}}/g) ?? []).sort();

describe.each([
  ['en', 'mn'],
  ['mn', 'en'],
])('%s', (locale, otherLocale) => {
  const texts = textsOf(translations[locale]);
  const keys = Object.keys(texts);

  test(`has every key of ${otherLocale}`, () => {
    expect(
      difference(Object.keys(textsOf(translations[otherLocale])), keys),
    ).toEqual([]);
  });

  test('has no empty text', () => {
    expect(pickBy(texts, text => !text.trim())).toEqual({});
  });

  test('has both forms of every plural', () => {
    const plural = /_(zero|one|two|few|many|other)$/;
    const forms = keys
      .filter(key => plural.test(key))
      .flatMap(key =>
        ['_one', '_other'].map(form => key.replace(plural, form)),
      );
    expect(difference(forms, keys)).toEqual([]);
  });

  test('uses no word of the clinic', () => {
    expect(pickBy(texts, text => bannedWords[locale].test(text))).toEqual({});
  });

  test.each(readdirSync(FONTS))('uses only letters that %s has', file => {
    const font = openSync(path.join(FONTS, file));
    const isMissing = letter =>
      letter !== '\n' && !font.hasGlyphForCodePoint(letter.codePointAt(0));
    expect(pickBy(texts, text => [...text].some(isMissing))).toEqual({});
  });

  test('fills nothing into a spoken line, and has no digit in one', () => {
    expect(
      pickBy(spokenLinesOf(translations[locale]), text =>
        /{{|\$t\(|\d/.test(text),
      ),
    ).toEqual({});
  });
});

test('both languages fill in the same values', () => {
  const mongolian = textsOf(translations.mn);
  expect(
    pickBy(
      textsOf(translations.en),
      (text, key) =>
        key in mongolian &&
        !isEqual(placeholdersOf(text), placeholdersOf(mongolian[key])),
    ),
  ).toEqual({});
});

test('every Mongolian spoken line can be pronounced', () => {
  expect(() =>
    Object.values(spokenLinesOf(translations.mn)).map(toPhonemes),
  ).not.toThrow();
});
