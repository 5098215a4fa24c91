export * from './bands';
export * from './exercises';
export * from './locales';
export * from './pictures';
export * from './practice';
export * from './random';
export * from './skills';
export * from './steppe';
