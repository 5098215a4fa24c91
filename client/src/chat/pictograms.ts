import type { PictureName } from '@unaga/core';

/** Ordinary emoji on the wire. A child under 6 is offered the first eight. */
export const pictograms = [
  { emoji: '❤️', picture: 'red-heart', meaning: 'love' },
  { emoji: '👍', picture: 'thumbs-up', meaning: 'yes' },
  { emoji: '😊', picture: 'smiling-face-with-smiling-eyes', meaning: 'happy' },
  { emoji: '👋', picture: 'waving-hand', meaning: 'hello' },
  { emoji: '😢', picture: 'crying-face', meaning: 'sad' },
  { emoji: '🏡', picture: 'house-with-garden', meaning: 'home' },
  { emoji: '🥟', picture: 'dumpling', meaning: 'eat' },
  { emoji: '🧸', picture: 'teddy-bear', meaning: 'play' },
  { emoji: '😂', picture: 'face-with-tears-of-joy', meaning: 'funny' },
  { emoji: '⭐', picture: 'star', meaning: 'wellDone' },
  { emoji: '🎉', picture: 'party-popper', meaning: 'hooray' },
  { emoji: '🌙', picture: 'crescent-moon', meaning: 'goodNight' },
] as const satisfies { emoji: string; picture: PictureName; meaning: string }[];

const MOST_DRAWN = 8;

// Keyboards differ in whether they add the emoji presentation selector.
const bare = (text: string) => text.replace(/\s|\uFE0F/g, '');

/** The pictures of a body that holds a few pictograms and nothing else. */
export function pictogramsOf(body: string) {
  const found = [...bare(body)].map(sign =>
    pictograms.find(({ emoji }) => emoji.startsWith(sign)),
  );
  return found.length <= MOST_DRAWN && found.every(one => one !== undefined)
    ? found
    : null;
}
