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
  book: [
    ['#FFFFFF', 'M-43 37Q-18 33 0 42Q18 33 43 37V90H-43z'],
    ['#4ECDC4', 'M-47 41L0 47L47 41V100L0 108L-47 100z'],
    ['#2FA59D', 'M0 49V106M-37 60l26 3.5M-37 71l26 3.5M-37 82l16 2', 3.5],
    ['#FCD53F', 'M27 61a6 6 0 1 0 12 0a6 6 0 1 0-12 0z'],
    ['#FFFFFF', 'M8 96L19 72L28 85L33 78L41 91z'],
    ['#E5484D', 'M-46 90l3 8M46 90l-3 8', 15],
  ],
  blindfold: [
    ['#C92A64', 'M38 58l17-10 2 11-13 3 12 9-8 8z'],
    ['#E0447E', 'M-40 50Q0 45 40 50L41 71Q16 76 0 69Q-16 76-41 71z'],
    [
      '#FFE4EC',
      'M-28 57h.1M-14 65h.1M0 56h.1M14 65h.1M28 57h.1M-33 66h.1M33 66h.1',
      4.5,
    ],
  ],
} satisfies Record<string, Stroke[]>;

export type Cover = keyof typeof covers;
