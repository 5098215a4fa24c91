import type { PictureName } from './pictures';

/** What a child's own steppe gains, and after how many completed days. */
const gifts = [
  { days: 1, picture: 'lamb' },
  { days: 2, picture: 'ger' },
  { days: 3, picture: 'camel-calf' },
  { days: 4, picture: 'kite' },
  { days: 5, picture: 'herding-dog' },
  { days: 7, picture: 'marmot' },
  { days: 9, picture: 'evergreen-tree' },
  { days: 12, picture: 'tulip' },
  { days: 15, picture: 'yak' },
  { days: 18, picture: 'mushroom' },
  { days: 21, picture: 'cart' },
  { days: 25, picture: 'butterfly' },
  { days: 30, picture: 'crane' },
  { days: 40, picture: 'ovoo' },
  { days: 50, picture: 'goat' },
  { days: 60, picture: 'eagle' },
  { days: 75, picture: 'well' },
  { days: 100, picture: 'horse' },
  { days: 125, picture: 'duck' },
  { days: 150, picture: 'sunflower' },
  { days: 200, picture: 'fiddle' },
  { days: 250, picture: 'deciduous-tree' },
  { days: 300, picture: 'hedgehog' },
  { days: 365, picture: 'snow-leopard' },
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
