import type { Person } from '@unaga/core/exercises/emotion-recognition/faces';
import { oval } from '../../parts/paths';
import type { Stroke } from './Strokes';

interface Character {
  skin: { fill: string; shade: string; line: string };
  head: string;
  brow: string;
  browWeight: number;
  lashes: boolean;
  deel: string;
  trim: string;
  behind: Stroke[];
  /** Hair and hats end above the highest brows. */
  inFront: Stroke[];
}

const fair = { fill: '#FCDDBF', shade: '#F0C39E', line: '#C58A63' };
const golden = { fill: '#F5CBA0', shade: '#E6B082', line: '#B67A4F' };
const tanned = { fill: '#E6B183', shade: '#D39A69', line: '#9E6339' };

const BLACK = '#2F2A35';
const BROWN = '#4D342B';
const SILVER = '#D5D8E0';
const GOLD = '#F8C843';
const CORAL = '#E5484D';

const ROUND =
  'M0 20C24 20 39 33 39 58C39 65 41 71 40 78C38 96 21 105 0 105C-21 105-38 96-40 78C-41 71-39 65-39 58C-39 33-24 20 0 20z';
const OVAL =
  'M0 19C24 19 38 32 38 58C38 64 39 69 38 76C35 96 17 107 0 107C-17 107-35 96-38 76C-39 69-38 64-38 58C-38 32-24 19 0 19z';
const BROAD =
  'M0 19C25 19 39 32 39 58L39 78C38 98 22 107 0 107C-22 107-38 98-39 78L-39 58C-39 32-25 19 0 19z';
const PARTED =
  'M0 12C-29 12-45 31-41 63C-37 58-35 50-34 41C-28 31-9 32 0 23C9 32 28 31 34 41C35 50 37 58 41 63C45 31 29 12 0 12z';
const TEMPLES =
  'M-36 28C-42 38-42 52-39 63L-35 56C-35 46-34 38-29 30zM36 28C42 38 42 52 39 63L35 56C35 46 34 38 29 30z';
const LAUGH_LINES =
  'M-31 62l-3.5-1.5M-31 65.5l-3.5 1M31 62l3.5-1.5M31 65.5l3.5 1';

/** Discs of one size, each with its mirror image. */
const beads = (r: number, ...centres: [x: number, y: number][]) =>
  centres.map(([x, y]) => oval(x, y, r) + oval(-x, y, r)).join('');

const girl = { head: ROUND, brow: BLACK, browWeight: 2.8, lashes: true };
const boy = { head: ROUND, brow: BLACK, browWeight: 3.3, lashes: false };

export const cast: Record<Person, Character> = {
  girlWithBraids: {
    ...girl,
    skin: golden,
    deel: '#E2557F',
    trim: GOLD,
    behind: [
      [BLACK, beads(7.5, [42, 79], [44, 89], [45, 99])],
      [BLACK, 'M45 106q8 6 3 13-9-3-3-13zM-45 106q-8 6-3 13 9-3 3-13z'],
      ['#35B8AE', 'M41 107h8M-41 107h-8', 4.5],
    ],
    inFront: [
      [BLACK, PARTED],
      ['#57505F', 'M-28 26q7-7 17-8M28 26q-7-7-17-8', 2],
    ],
  },
  boyInCap: {
    ...boy,
    skin: tanned,
    deel: '#3B82D6',
    trim: GOLD,
    behind: [],
    inFront: [
      [BLACK, TEMPLES],
      ['#3B82D6', 'M-36 30C-33 14-16 7 0 7C16 7 33 14 36 30Q0 18-36 30z'],
      [GOLD, 'M0 8V22M-3 8Q-16 13-20 24M3 8Q16 13 20 24', 1.5],
      [CORAL, 'M-39 28Q0 13 39 28L40 38Q0 23-40 38z'],
      [GOLD, 'M-36 31.5Q0 19 36 31.5', 1.6],
      [CORAL, oval(0, 5, 4.2)],
    ],
  },
  girlWithBows: {
    ...girl,
    skin: fair,
    brow: BROWN,
    deel: '#8B62D0',
    trim: '#FFD9E6',
    behind: [
      [
        BROWN,
        'M36 24C58 24 60 52 52 68C50 56 44 50 38 46zM-36 24C-58 24-60 52-52 68C-50 56-44 50-38 46z',
      ],
    ],
    inFront: [
      [
        BROWN,
        'M0 12C-29 12-45 31-41 63C-36 56-34 46-33 35Q-24 31-14 31L-12 26L-9 30.5Q16 29 33 35C34 46 36 56 41 63C45 31 29 12 0 12z',
      ],
      [
        '#FF9EBD',
        beads(5, [35, 15], [41, 19.5], [39, 26.5], [31, 26.5], [29, 19.5]),
      ],
      ['#FFF4F8', beads(3.6, [35, 21.5])],
    ],
  },
  boyWithTuft: {
    ...boy,
    skin: golden,
    deel: '#F08A30',
    trim: '#FFF0C9',
    behind: [],
    inFront: [
      [
        BLACK,
        'M-39 63C-47 34-33 15-11 13Q-12 7-7 4Q-5 10 0 11Q4 3 14 4Q9 8 10 13C33 14 47 34 39 63L35 55Q35 42 30 32Q22 34 14 28Q10 33-2 29Q-16 35-30 32Q-35 42-35 55z',
      ],
      ['#57505F', 'M-27 25q7-6 16-6', 2],
    ],
  },
  girlInFurHat: {
    ...girl,
    skin: tanned,
    deel: '#17A08F',
    trim: '#FFF0C9',
    behind: [
      ['#E3CDAA', beads(10, [42, 42], [44, 54], [44, 66], [42, 78])],
      [CORAL, 'M43 88q3 7 1 14M-43 88q-3 7-1 14', 2],
      [CORAL, beads(3.6, [44, 104])],
    ],
    inFront: [
      [BLACK, TEMPLES],
      [CORAL, 'M-32 24C-26 9-10 7 0 1C10 7 26 9 32 24z'],
      ['#E3CDAA', beads(8.6, [6, 22.5], [17, 23.5], [28, 26.5], [38, 33])],
      ['#F7EAD3', beads(7.4, [6, 21], [17, 22], [28, 25], [38, 31.5])],
    ],
  },
  mother: {
    ...girl,
    skin: fair,
    head: OVAL,
    deel: '#C8324F',
    trim: GOLD,
    behind: [
      [
        BLACK,
        'M-40 44C-48 66-48 88-42 102Q-32 108-20 102H20Q32 108 42 102C48 88 48 66 40 44z',
      ],
    ],
    inFront: [
      [
        BLACK,
        'M0 10C-29 10-45 30-41 63C-36 56-34 48-33 38C-20 31 2 34 15 24C20 31 29 33 33 40C34 50 37 58 41 63C45 30 29 10 0 10z',
      ],
      [GOLD, 'M-37 32Q0 2 37 32M41 74v7M-41 74v7', 1.8],
      [CORAL, beads(2.8, [7, 17.5], [29, 26.5]) + beads(3.2, [41, 83])],
      ['#4FD1C5', beads(2.6, [18.5, 20.7], [41, 89])],
    ],
  },
  father: {
    ...boy,
    skin: tanned,
    head: BROAD,
    browWeight: 4,
    deel: '#35568F',
    trim: '#C9D8EE',
    behind: [],
    inFront: [
      [BLACK, TEMPLES],
      ['#A9784C', 'M-32 25L-27 8Q-24 1-14 3Q0 7 14 3Q24 1 27 8L32 25z'],
      [BROWN, 'M-30 16Q0 12 30 16L32 25H-32z'],
      [
        '#BF8D5D',
        'M-56 27Q-44 27-32 23Q0 18 32 23Q44 27 56 27Q54 38 38 35Q0 26-38 35Q-54 38-56 27z',
      ],
    ],
  },
  grandmother: {
    ...girl,
    skin: golden,
    brow: '#5F5A66',
    deel: '#3E9560',
    trim: GOLD,
    behind: [['#B9BDC9', oval(0, 12, 15, 11)]],
    inFront: [
      [SILVER, PARTED],
      ['#AEB3C0', 'M0 13v9M-7 20Q-27 22-36 38M7 20Q27 22 36 38', 1.3],
      [golden.line, LAUGH_LINES, 0.9],
      [CORAL, beads(3, [42, 76])],
    ],
  },
  grandfather: {
    ...boy,
    skin: tanned,
    head: OVAL,
    brow: '#5F5A66',
    browWeight: 4.2,
    deel: '#8A4B38',
    trim: GOLD,
    behind: [],
    inFront: [
      [SILVER, TEMPLES],
      ['#F1F2F6', 'M-10 103Q0 100 10 103Q8 113 0 118Q-8 113-10 103z'],
      [tanned.line, LAUGH_LINES, 0.9],
      [GOLD, 'M-30 24Q-10 16-3 6H3Q10 16 30 24z'],
      [CORAL, oval(0, 5, 4)],
      [BROWN, 'M-39 37L-44 20Q-22 12 0 22Q22 12 44 20L39 37Q0 24-39 37z'],
    ],
  },
};
