import type { Person } from '@unaga/core/exercises/emotion-recognition/faces';
import { colors } from '../../../../theme';
import { oval } from '../../parts/paths';
import { cast } from '../face/cast';
import type { Stroke } from '../face/Strokes';

const CHEST = '#E2622B';
const CHEST_DARK = '#9C3D17';
const GOLD = '#FFD66B';

const chestFront: Stroke[] = [
  [CHEST_DARK, 'M3 29h5v3H3zM24 29h5v3h-5z'],
  [CHEST, 'M1 17H31V30H1z'],
  [GOLD, 'M4 20H28V27H4zM16 21.5l2.6 2-2.6 2-2.6-2z', 1],
];

const thought = (tail: string): Stroke[] => [
  ['#A9BCD0', oval(16, 14, 14.5, 13) + tail, 1.2],
  [colors.card, oval(16, 14, 14.5, 13) + tail],
];

/** The stories' own props, each 32 units square like a picture. */
export const sketches = {
  chestFront,
  chestLid: [
    [CHEST, 'M3 17L1 5H31L29 17z'],
    ['#F9D9A8', 'M5.2 17L3.6 7H28.4L26.8 17z'],
  ],
  shutChest: [
    ...chestFront,
    [CHEST_DARK, 'M0 18V15q0-3 3-3H29q3 0 3 3v3z'],
    [GOLD, oval(16, 17, 2)],
  ],
  thoughtFromLeft: thought(oval(4.5, 26.5, 2) + oval(1.8, 30.2, 1.1)),
  thoughtFromRight: thought(oval(27.5, 26.5, 2) + oval(30.2, 30.2, 1.1)),
  query: [
    [colors.card, oval(16, 16, 15)],
    [
      colors.violet,
      'M10.5 12C10.5 5 21.5 5 21.5 11.5C21.5 16 16 15.5 16 19.5M16 25v.1',
      3.4,
    ],
  ],
  stick: [['#A9784C', 'M16 1V32', 3]],
  stink: [
    [
      '#7FA32E',
      'M7 28q-4-5 0-10t0-10M16 25q-4-5.5 0-11t0-11M25 28q-4-5 0-10t0-10',
      2.2,
    ],
  ],
  rottenApple: [
    ['#5B4126', 'M15 10q0-4-3-6', 1.8],
    [
      '#9C7B3C',
      'M15 10C5 5 0 14 3 22C5 30 11 32 15 30C19 32 25 30 27 22C30 14 25 5 15 10z',
    ],
    ['#7E9B45', oval(8, 16, 3.4) + oval(13, 25, 2.8) + oval(22, 25, 1.8)],
    ['#4A341E', oval(20, 18, 3.6)],
    ['#F79AA4', 'M20 18q5 0 4-6t4-6', 4.2],
    ['#2E2020', oval(28, 5.5, 0.7)],
  ],
  trail: [
    ['#8FA8C0', 'M3 30l2-3M8 23l3-2M15 19l3-1.5M22 15l2-3M26 8l1-3', 1.3],
  ],
  puddle: [
    [
      '#F7789F',
      oval(16, 25, 8, 6) +
        oval(16, 28, 14, 3.4) +
        oval(3, 22, 1.3) +
        oval(29, 22, 1.5),
    ],
  ],
  cone: [
    ['#D9964A', 'M9.5 14H22.5L16 32z'],
    ['#B06F2A', 'M11 17l8 5M21 17l-8 5M10 14H22', 0.9],
  ],
  scoop: [
    ['#F7789F', oval(16, 8.5, 7.5, 7)],
    ['#F7789F', 'M9.5 13.5H22.5', 4],
    ['#FFD1E0', 'M12 7q1-2.5 3.5-3', 1.4],
  ],
  openGift: [
    ['#FCD53F', 'M4 18H28V31H4z'],
    ['#FFB02E', 'M4 18L0 13l2-2 5 7zM28 18l4-5-2-2-5 7z'],
    ['#F8312F', 'M14 18h4V31h-4z'],
  ],
  bowl: [
    ['#2F6FBD', 'M1 16Q3 27 11 29v2H21v-2Q29 27 31 16z'],
    ['#8DBCF0', oval(16, 16, 15, 6)],
    [colors.card, oval(16, 16.4, 13, 4.6)],
    [GOLD, 'M7 24q9 4 18 0', 1.2],
  ],
  redBlock: [
    ['#E5484D', 'M3 3H29V29H3z', 5],
    ['#F58A8D', 'M5 5H27V27H5z'],
  ],
  blueBlock: [
    ['#3B82D6', 'M3 3H29V29H3z', 5],
    ['#8DBCF0', 'M5 5H27V27H5z'],
  ],
  roofBlock: [
    ['#F0A91E', 'M16 6L29 29H3z', 5],
    [GOLD, 'M16 8L27 27H5z'],
  ],
} satisfies Record<string, Stroke[]>;

export const armOf = (person: Person): Stroke[] => [
  [cast[person].skin.shade, oval(26.5, 16, 5, 4.4) + oval(25, 11.5, 1.7, 2.4)],
  [cast[person].deel, 'M5 16H17', 8.5],
  [cast[person].trim, 'M21 12.5v7', 3],
];

export type Sketch = keyof typeof sketches;
