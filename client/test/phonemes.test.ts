import fc from 'fast-check';
import { toPhonemes } from '../../scripts/speech/phonemes';

test('a sentence keeps its words and its full stop', () => {
  expect(toPhonemes('Ижил зургийг олоорой.')).toBe(
    "[['idZil#]] [[dzUrg'i:g]] [[ol#'o:roj]].",
  );
});

test.each([
  ['a later short vowel is reduced', 'хүүхэд', "x'u:x@d"],
  ['a later и is not', 'ажил', "'adZil#"],
  ['the first long vowel takes the stress', 'дараарай', "dar'a:raj"],
  ['a diphthong takes it too', 'нохой', "nox'oj"],
  ['long у is doubled', 'шувуу', "SUw'UU"],
  ['long ө is doubled', 'өнөөдөр', "8n'88d@r"],
  ['ы is long и', 'малыг', "mal#'i:g"],
  ['эй is long э', 'хэрэгтэй', "xEr@gt'E:"],
  ['a last vowel after н is silent', 'байна', "b'ajn"],
  ['a last vowel after г is silent', 'Унага', "'Un@g"],
  ['a last н is said at the back', 'сайн', "s'ajN"],
  ['so is н before г', 'өнгө', "'8Ng"],
  ['so is н before х', 'анхаар', "aNx'a:r"],
  ['ь softens, and keeps н at the front', 'хонь', "x'onj"],
  ['я is two sounds', 'ямаа', "jam'a:"],
  ['ё is two sounds', 'хоёр', "x'oj@r"],
  ['ю is back in a back word', 'юу', "j'UU"],
  ['ю is front in a front word', 'юүлэх', "j'u:l#@x"],
  ['е is two sounds at the start', 'ес', "j'Es"],
  ['е is one sound after a consonant', 'тест', "t'Est"],
  ['ъ is silent', 'явъя', "j'awj@"],
  ['ь before е adds nothing', 'эхэлье', "'Ex@l#j@"],
  ['a last ё makes no diphthong', 'тоглоё', "t'ogl#@j@"],
  ['иа is a soft consonant and long а', 'тариа', "tarj'a:"],
])('%s: %s', (_, word, phonemes) => {
  expect(toPhonemes(word)).toBe(`[[${phonemes}]]`);
});

test('нь joins the word before it', () => {
  expect(toPhonemes('Өнгө нь')).toBe("[['8Ng@n]]");
  expect(toPhonemes('дараа нь')).toBe("[[dar'a:n]]");
});

test('quotes are silent, a dash is a pause and a question stays one', () => {
  expect(toPhonemes('«Нар» — сар уу?')).toBe("[[n'ar]], [[s'ar]] [['UU]]?");
});

test.each([
  ['3 хонь', '3'],
  ['PIN код', 'p'],
  ['Сайн {{name}}', '{'],
])('refuses %s', (text, letter) => {
  expect(() => toPhonemes(text)).toThrow(`Cannot pronounce "${letter}"`);
});

test('any string of Mongolian letters gives only codes that the voice has', () => {
  const letter = fc.constantFrom(...'абвгдеёжзийклмноөпрстуүфхцчшщъыьэюя');
  fc.assert(
    fc.property(fc.string({ unit: letter, minLength: 1 }), word => {
      expect(toPhonemes(word)).toMatch(
        /^\[\[(l#|dZ|dz|[aEiou]:?|[U8@'bwgdjkmnNprstfxS])*]]$/,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
