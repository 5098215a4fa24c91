import type { PictureName } from './pictures';

/** What a child's own steppe gains, and after how many completed days. */
const gifts = [
  { days: 1, picture: 'lamb' },
  { days: 2, picture: 'ger' },
  { days: 3, picture: 'tulip' },
  { days: 4, picture: 'herding-dog' },
  { days: 5, picture: 'two-hump-camel' },
  { days: 7, picture: 'marmot' },
  { days: 9, picture: 'evergreen-tree' },
  { days: 12, picture: 'butterfly' },
  { days: 15, picture: 'yak' },
  { days: 18, picture: 'kite' },
  { days: 21, picture: 'cart' },
  { days: 25, picture: 'goat' },
  { days: 30, picture: 'ovoo' },
  { days: 40, picture: 'hedgehog' },
  { days: 50, picture: 'eagle' },
  { days: 60, picture: 'well' },
  { days: 75, picture: 'sunflower' },
  { days: 100, picture: 'horse' },
  { days: 125, picture: 'crane' },
  { days: 150, picture: 'deciduous-tree' },
  { days: 200, picture: 'fiddle' },
  { days: 250, picture: 'mushroom' },
  { days: 300, picture: 'crescent-moon' },
  { days: 365, picture: 'glowing-star' },
] as const satisfies { days: number; picture: PictureName }[];

export type SteppeGift = (typeof gifts)[number];

/** Every gift earned so far, oldest first. */
export const steppeGifts = (completedDays: number): SteppeGift[] =>
  gifts.filter(gift => gift.days <= completedDays);

export const nextSteppeGift = (completedDays: number): SteppeGift | null =>
  gifts.find(gift => gift.days > completedDays) ?? null;

/** The gift that this very day brings, if any. */
export const giftEarnedAt = (completedDays: number): SteppeGift | null =>
  gifts.find(gift => gift.days === completedDays) ?? null;
