/**
 * Khalkha Mongolian in Cyrillic, as espeak-ng's phoneme codes for its Kazakh voice.
 * espeak-ng has no Mongolian, and reading the letters by Kazakh rules sounds far worse.
 */

// prettier-ignore
const consonants: Record<string, string> = {
  б: 'b', в: 'w', г: 'g', д: 'd', ж: 'dZ', з: 'dz', й: 'j', к: 'k', л: 'l#',
  м: 'm', н: 'n', п: 'p', р: 'r', с: 's', т: 't', ф: 'f', х: 'x', ц: 'ts',
  ч: 'tS', ш: 'S', щ: 'StS', ъ: '',
  // The voice ignores its own code for a soft consonant at the end of a word.
  ь: 'j',
};

// prettier-ignore
const shortVowels: Record<string, string> = {
  а: 'a', э: 'E', и: 'i', о: 'o', у: 'U', ө: '8', ү: 'u',
};

// The voice's U and 8 are so brief that only doubling makes them long.
// prettier-ignore
const longVowels: Record<string, string> = {
  аа: 'a:', ээ: 'E:', оо: 'o:', уу: 'UU', өө: '88', үү: 'u:',
  ий: 'i:', ы: 'i:', эй: 'E:',
  ай: 'aj', ой: 'oj', уй: 'Uj', үй: 'uj', ау: 'aw',
};

const SOUND = new RegExp([...Object.keys(longVowels), '.'].join('|'), 'gu');

/** Splits the letters that stand for two sounds. Their glide becomes ь, since й would make a diphthong. */
function respell(word: string) {
  const hasFrontVowels = /[эөүе]/.test(word);
  return word
    .replace(/еө/g, 'ьөө')
    .replace(/(?<=[бвгджзклмнпрстфхцчшщ])е/g, 'э')
    .replace(/ь?е/g, 'ьэ')
    .replace(/ь?я/g, 'ьа')
    .replace(/ь?ё/g, 'ьо')
    .replace(/ь?ю/g, hasFrontVowels ? 'ьү' : 'ьу')
    .replace(/и([аоу])/g, 'ь$1$1')
    .replace(/(?<!у)уа(?!й)/g, 'ваа')
    .replace(/уай/g, 'вай');
}

function pronounce(word: string) {
  const sounds = [...(respell(word).match(SOUND) ?? [])];
  const firstLong = sounds.findIndex(sound => sound in longVowels);
  const firstVowel = sounds.findIndex(sound => !(sound in consonants));
  const stressed = firstLong === -1 ? firstVowel : firstLong;

  function codeOf(sound: string, index: number) {
    const next = sounds.at(index + 1);
    if (sound === 'н' && (!next || 'гхк'.includes(next))) {
      return 'N';
    }
    if (sound in shortVowels && sound !== 'и' && index > firstVowel) {
      // After н and г, a last vowel only shows how that consonant is said.
      return !next && 'нг'.includes(sounds[index - 1]) ? '' : '@';
    }
    return consonants[sound] ?? shortVowels[sound] ?? longVowels[sound];
  }

  return sounds
    .map(
      (sound, index) => (index === stressed ? "'" : '') + codeOf(sound, index),
    )
    .join('');
}

/** Words with no vowel of their own, which lean on the word before. */
const particles: Record<string, string> = { нь: 'n', л: 'l#', ч: 'tS' };

const pauses: Record<string, string> = {
  '.': '.',
  '…': '.',
  '!': '!',
  '?': '?',
  ',': ',',
  ':': ',',
  ';': ',',
  '–': ',',
  '—': ',',
};

/** Gives the input for espeak-ng. Throws on a digit, a Latin letter or a symbol. */
export function toPhonemes(text: string) {
  const lowered = text.normalize().toLowerCase();
  const unknown = lowered.match(/[^а-яёөү\s.…!?,:;–—«»“”„"'’()-]/u);
  if (unknown) {
    throw new Error(`Cannot pronounce "${unknown[0]}" in "${text}".`);
  }

  let spoken = '';
  for (const [token] of lowered.matchAll(/[а-яёөү]+|[.…!?,:;–—]/g)) {
    if (token in pauses) {
      spoken += pauses[token];
    } else if (token in particles && spoken.endsWith(']]')) {
      const link = /[aEioU8u@:j]]]$/.test(spoken) ? '' : '@';
      spoken = `${spoken.slice(0, -2)}${link}${particles[token]}]]`;
    } else {
      spoken += ` [[${pronounce(token)}]]`;
    }
  }
  return spoken.trim();
}
