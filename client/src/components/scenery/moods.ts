import { colors } from '../../theme';

const day = {
  sky: colors.sky,
  glow: '#F1FAFF',
  cloud: colors.card,
  sun: colors.sun,
  farMountain: '#CFE5F7',
  mountain: colors.mountain,
  mountainShade: '#ACCDE9',
  farHill: '#CBEBC0',
  hill: colors.hill,
  grass: colors.grass,
  tuft: '#6FC27C',
  petal: colors.card,
};

export type Palette = Record<keyof typeof day, string>;

const dusk: Palette = {
  sky: '#DDD4F5',
  glow: '#FBE6E2',
  cloud: colors.violetTint,
  sun: '#FFC98B',
  farMountain: '#CFC1EA',
  mountain: '#B3A5DC',
  mountainShade: '#A294D1',
  farHill: '#ABC2CE',
  hill: '#98BDBB',
  grass: '#82B1A7',
  tuft: '#679B93',
  petal: colors.violetTint,
};

export const moods = { day, dusk };
export type SteppeMood = keyof typeof moods;
