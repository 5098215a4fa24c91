import { createRequire } from 'node:module';

// The client is CommonJS, as Metro's tools expect, and Playwright compiles that only through require.
const requireModule = createRequire(import.meta.url);

export const { createTranslator, translations } = requireModule(
  '../../client/src/i18n/index.ts',
);
export const { preventOrphan } = requireModule(
  '../../client/src/player/guide/preventOrphan.ts',
);
