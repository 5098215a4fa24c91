import type { Stroke } from './Strokes';

/** What can hide a part of a face. */
export const covers = {
  scarf: [
    ['#E08A1E', 'M24 98l17-5 12 17-16 7z'],
    ['#E08A1E', 'M39 115l2 4M43 113l2.4 4M47 111.5l2.6 4M51 110l2.8 3.6', 1.8],
    [
      '#F6AE2D',
      'M-40 74Q-20 76 0 71Q20 76 40 74Q48 79 43 88Q46 100 34 105Q0 117-34 105Q-46 100-43 88Q-48 79-40 74z',
    ],
    ['#E08A1E', 'M-42 88Q-4 102 40 94', 2],
    [
      '#FFF6DF',
      `M-36 86${'l6-5 6 5'.repeat(6)}M-27 101${'l4.5 4 4.5-4'.repeat(6)}`,
      2.2,
    ],
  ],
} satisfies Record<string, Stroke[]>;

export type Cover = keyof typeof covers;
