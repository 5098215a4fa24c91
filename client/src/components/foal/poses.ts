export type FoalPose =
  'waiting' | 'pointing' | 'cheering' | 'thinking' | 'resting';

/** The side of the square that every coordinate of the foal is measured in. */
export const CANVAS = 200;

/** Where a part is pinned, and its clockwise turn in degrees. */
export type Joint = readonly [x: number, y: number, turn: number];

export const pinnedAt = ([x, y, turn]: Joint) =>
  `translate(${x} ${y}) rotate(${turn})`;

export interface Leg {
  /** The leg's centre line, less its last point, which is the ankle. */
  line: string;
  ankle: Joint;
  /** An outline that widens the leg into the trunk. */
  thigh?: string;
}

export interface Face {
  eyes: 'open' | 'ahead' | 'raised' | 'laughing' | 'asleep';
  mouth: 'smile' | 'open' | 'wondering';
}

export interface Stance extends Face {
  trunk: Joint;
  head: Joint;
  tail: Joint;
  farLegs: Leg[];
  nearLegs: Leg[];
  /** Lines that set folded legs apart from the trunk. */
  creases?: string;
}

const farHind: Leg = {
  line: 'M68 130L67 164',
  ankle: [67, 180, 0],
  thigh: 'M58 134H86C84 152 73 154 73 170H61z',
};
const nearHind: Leg = {
  line: 'M52 130Q48 150',
  ankle: [48, 182, 0],
  thigh: 'M43 126H72C72 150 54 152 54 172H42C42 156 44 146 43 126z',
};
const farFore: Leg = { line: 'M114 130Q119 158', ankle: [120, 180, 0] };
const nearFore: Leg = {
  line: 'M101 130L',
  ankle: [101, 182, 0],
  thigh: 'M90 130H113Q107 152 107 170H95Q95 152 90 130z',
};

const standing: Stance = {
  trunk: [84, 126, 0],
  head: [112, 88, 0],
  tail: [49, 115, 0],
  farLegs: [farHind, farFore],
  nearLegs: [nearHind, nearFore],
  eyes: 'open',
  mouth: 'smile',
};

export const stances: Record<FoalPose, Stance> = {
  waiting: standing,
  pointing: {
    ...standing,
    head: [111, 88, -5],
    tail: [49, 115, 12],
    farLegs: [farHind, { line: 'M114 130Q138 136', ankle: [160, 131, -102] }],
    eyes: 'ahead',
    mouth: 'open',
  },
  cheering: {
    trunk: [90, 129, -24],
    head: [103, 88, -10],
    tail: [54, 133, 38],
    farLegs: [
      {
        line: 'M82 140L',
        ankle: [83, 181, 0],
        thigh: 'M74 140H99C98 158 89 160 89 174H77z',
      },
      { line: 'M118 118L144 117Q152 117', ankle: [156, 127, -22] },
    ],
    nearLegs: [
      {
        line: 'M64 142Q61 160',
        ankle: [61, 182, 0],
        thigh:
          'M51.5 142L80 136C84 158 67 162 67 178H55C55 160 56 154 51.5 142z',
      },
      { line: 'M110 129L129 137Q136 140', ankle: [135, 149, 8] },
    ],
    eyes: 'laughing',
    mouth: 'open',
  },
  thinking: {
    ...standing,
    head: [114, 89, -15],
    farLegs: [
      farHind,
      { line: 'M114 130L134 135Q144 137', ankle: [145, 116, -176] },
    ],
    eyes: 'raised',
    mouth: 'wondering',
  },
  resting: {
    trunk: [86, 176, 0],
    head: [116, 141, 11],
    tail: [51, 167, 14],
    farLegs: [{ line: 'M114 186L', ankle: [142, 184, -94] }],
    nearLegs: [
      { line: 'M54 178Q54 193', ankle: [74, 192.5, -90] },
      { line: 'M104 184Q106 194', ankle: [132, 192.5, -90] },
    ],
    creases: 'M77 175q4 10-9 11',
    eyes: 'asleep',
    mouth: 'smile',
  },
};
