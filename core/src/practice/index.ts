export * from './turns';
export * as pace from './pace';
export * from './interruptions';
