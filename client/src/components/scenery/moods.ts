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
  water: colors.water,
  earth: '#C9A26F',
  hole: '#6F4526',
};

export type Palette = Record<keyof typeof day, string>;

const dusk: Palette = {
  sky: '#DDD4F5',
  glow: '#FFE0D6',
  cloud: colors.violetTint,
  sun: '#FFC98B',
  farMountain: '#CFC1EA',
  mountain: '#B3A5DC',
  mountainShade: '#A294D1',
  farHill: '#B9CCD4',
  hill: '#A3C5C1',
  grass: '#8BB9AE',
  tuft: '#679B93',
  petal: colors.violetTint,
  water: '#BDBFEE',
  earth: '#AE9684',
  hole: '#5A4340',
};

export const moods = { day, dusk };
export type SteppeMood = keyof typeof moods;
