export * from './auth';
export * from './children';
export type * from './endpoint';
export * from './errors';
export * from './families';
export * as fields from './fields';
export * from './live';
export * from './location';
export * from './practice';
