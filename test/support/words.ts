import { createRequire } from 'node:module';

// The client is CommonJS, as Metro's tools expect, and Playwright compiles that only through require.
export const { createTranslator, translations } = createRequire(
  import.meta.url,
)('../../client/src/i18n/index.ts');
