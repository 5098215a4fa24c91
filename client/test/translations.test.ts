import { readdirSync } from 'node:fs';
import path from 'node:path';
import { difference, isEqual, pickBy, uniq } from 'es-toolkit';
import { openSync } from 'fontkit';
import plist from 'plist';
import { wording } from '../../backend/src/mail/wording';
import { spokenLinesOf, textsOf } from '../../scripts/speech/lines';
import { toPhonemes } from '../../scripts/speech/phonemes';
import { createTranslator, translations } from '../src/i18n';
import { read } from './native/projectFiles';

const FONTS = path.join(__dirname, '../assets/fonts');
const ANDROID_DIRECTORIES = { en: 'values', mn: 'values-mn' };

// Stems, matched anywhere in a word: \b does not see Cyrillic.
const bannedWords = {
  en: /diagnos|disorder|percentile|deficit|retard|impair|abnormal|symptom|\bIQ\b|\bADHD\b/i,
  mn: /онош|эмгэг|центил|хоцрогд|дутмагш|согог/i,
};

const placeholdersOf = text => uniq(text.match(/{{.*?}}/g) ?? []).sort();

function getMailTexts(locale) {
  const mail = wording[locale];
  return {
    ...textsOf({ mail }),
    'mail.invitation.from': mail.invitation.from('{{name}}', '{{family}}'),
  };
}

function parseEntries(source, entryPattern) {
  return Object.fromEntries(
    [...source.matchAll(entryPattern)].map(([, key, text]) => [key, text]),
  );
}

const getIosTexts = locale =>
  parseEntries(
    read(`ios/Unaga/${locale}.lproj/InfoPlist.strings`),
    /^(\w+) = "(.*)";$/gm,
  );

const getAndroidTexts = locale =>
  parseEntries(
    read(
      'android/app/src/main/res',
      ANDROID_DIRECTORIES[locale],
      'strings.xml',
    ),
    /<string name="(\w+)">(.*?)<\/string>/gs,
  );

const getAllTexts = locale => ({
  ...textsOf(translations[locale]),
  ...getMailTexts(locale),
  ...textsOf({ ios: getIosTexts(locale), android: getAndroidTexts(locale) }),
});

describe.each([
  ['en', 'mn'],
  ['mn', 'en'],
])('%s', (locale, otherLocale) => {
  const texts = getAllTexts(locale);
  const keys = Object.keys(texts);

  test(`has every key of ${otherLocale}`, () => {
    expect(difference(Object.keys(getAllTexts(otherLocale)), keys)).toEqual([]);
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

  test('uses no banned word', () => {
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
  const mongolian = getAllTexts('mn');
  expect(
    pickBy(
      getAllTexts('en'),
      (text, key) =>
        key in mongolian &&
        !isEqual(placeholdersOf(text), placeholdersOf(mongolian[key])),
    ),
  ).toEqual({});
});

test('no Mongolian suffix or question particle depends on a placeholder', () => {
  // The ordinal -р is the same after every number.
  const dependentSuffix =
    /\}\}»?(?!-р )(-?\p{L}| (уу|үү|юу|юү|руу|рүү)(?!\p{L}))/u;
  expect(pickBy(getAllTexts('mn'), text => dependentSuffix.test(text))).toEqual(
    {},
  );
});

test('every iOS permission prompt is localised', () => {
  const prompts = pickBy(plist.parse(read('ios/Unaga/Info.plist')), (_, key) =>
    key.endsWith('UsageDescription'),
  );
  expect(getIosTexts('en')).toMatchObject(prompts);
});

describe('without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  beforeEach(() => {
    delete Intl.PluralRules;
  });
  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['en', ['0 days', '1 day', '21 days']],
    ['mn', ['0 өдөр', '1 өдөр', '21 өдөр']],
  ])('%s selects the plural form', (locale, expected) => {
    const { t } = createTranslator(locale);
    expect([0, 1, 21].map(count => t('common.days', { count }))).toEqual(
      expected,
    );
  });
});

test('every Mongolian spoken line can be pronounced', () => {
  expect(() =>
    Object.values(spokenLinesOf(translations.mn)).map(toPhonemes),
  ).not.toThrow();
});
