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
}

const farHind: Leg = {
  line: 'M68 130Q70 150 67 160Q66 170',
  ankle: [68, 180, 0],
};
const nearHind: Leg = {
  line: 'M56 130Q52 150 48 160Q47 170',
  ankle: [48, 182, 0],
};
const farFore: Leg = { line: 'M114 130Q119 158', ankle: [120, 180, 0] };
const nearFore: Leg = { line: 'M101 130Q102 158', ankle: [101, 182, 0] };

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
    trunk: [90, 126, -24],
    head: [104, 86, -10],
    tail: [54, 130, 38],
    farLegs: [
      { line: 'M78 140Q84 156 80 166Q80 174', ankle: [82, 181, 0] },
      { line: 'M118 116Q138 116', ankle: [154, 108, -118] },
    ],
    nearLegs: [
      { line: 'M66 142Q65 156 60 166Q59 174', ankle: [60, 182, 0] },
      { line: 'M110 126L134 133Q141 135', ankle: [142, 144, -4] },
    ],
    eyes: 'laughing',
    mouth: 'open',
  },
  thinking: {
    ...standing,
    head: [114, 88, -15],
    farLegs: [
      farHind,
      { line: 'M114 130L134 139Q143 142', ankle: [145, 122, -174] },
    ],
    eyes: 'raised',
    mouth: 'wondering',
  },
  resting: {
    trunk: [86, 175, 0],
    head: [118, 141, 9],
    tail: [51, 165, 22],
    farLegs: [{ line: 'M114 184Q132 188', ankle: [150, 189, -90] }],
    nearLegs: [
      { line: 'M58 180Q46 194', ankle: [72, 193, -90] },
      { line: 'M104 184Q108 194', ankle: [130, 193, -90] },
    ],
    eyes: 'asleep',
    mouth: 'smile',
  },
};
