import type { BySkill, PictureName } from '@unaga/core';
import type { TextStyle } from 'react-native';

export const colors = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  line: '#E2E8F0',
  text: '#2D3748',
  quiet: '#5A667A',
  fieldEdge: '#8793A5',
  onDark: '#FFFFFF',
  track: 'rgba(45, 55, 72, 0.14)',
  veil: 'rgba(45, 55, 72, 0.55)',
  parent: '#C92A64',
  parentDeep: '#A61E4D',
  parentAccent: '#FF6B9A',
  parentTint: '#FFE4EC',
  child: '#4ECDC4',
  childEdge: '#2FA59D',
  childDeep: '#0B7F78',
  childTint: '#CCF2EF',
  keyEdge: '#A9DEDA',
  amber: '#FFB74D',
  amberDeep: '#C96A06',
  sun: '#FCD53F',
  violet: '#7E57C2',
  violetDeep: '#5E35B1',
  violetEdge: '#D6CBF0',
  violetTint: '#EEE9FB',
  right: '#2B7A3D',
  error: '#C53030',
  errorTint: '#FFF1F1',
  tileBlue: '#DBEAFE',
  tileYellow: '#FEF3C7',
  tileGreen: '#D1FAE5',
  sky: '#DFF3FF',
  mountain: '#BCD9F0',
  hill: '#B7E4B0',
  grass: '#8FD694',
  water: '#8DD3F5',
} as const;

export const radius = {
  small: 12,
  card: 20,
  header: 30,
  tray: 40,
  round: 999,
} as const;
export const space = {
  tiny: 4,
  small: 8,
  gap: 12,
  inset: 16,
  side: 20,
  large: 28,
} as const;

/** The smallest touch area anywhere in the app. */
export const MIN_TOUCH = 48;
/** Keeps a column readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
/** The maximum content width of each page layout: `narrow` for a form, `regular` for text and `wide` for two columns. */
export const layoutWidths = {
  narrow: 540,
  regular: MAX_CONTENT_WIDTH,
  wide: 1080,
} as const;

export const shadows = { card: '0 2px 10px rgba(45, 55, 72, 0.10)' } as const;

// Each weight is its own family, so no style sets fontWeight.
export const fonts = {
  regular: 'Nunito-SemiBold',
  bold: 'Nunito-ExtraBold',
} as const;

export const type = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

/** Body text scales to 200%. Larger variants scale less, as the system's own text styles do, so that their words still fit a line. */
export const maxFontScales: Record<keyof typeof type, number> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  strong: 2,
  body: 2,
  label: 2,
  caption: 2,
};

export const skillPictures: BySkill<PictureName> = {
  attention: 'magnifying-glass-tilted-left',
  working_memory: 'paw-prints',
  logic: 'puzzle-piece',
  spatial: 'compass',
  processing_speed: 'high-voltage',
  planning: 'world-map',
  emotion_recognition: 'smiling-face-with-smiling-eyes',
  inhibition: 'raised-hand',
  flexibility: 'butterfly',
  visual_memory: 'framed-picture',
};
