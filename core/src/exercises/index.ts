export { ANSWER } from './answers';
export * from './catalogue';
export { guessLimits } from './define';
export * from './scoring';
export type * from './types';
export { FIELD, type Point, type Size } from './geometry';
export * from './touch';
