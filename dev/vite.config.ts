import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const inPreview = (file: string) =>
  fileURLToPath(new URL(`preview/${file}`, import.meta.url));

const pages = readdirSync(inPreview(''))
  .filter(file => file.endsWith('.html'))
  .map(inPreview);

// Libraries keep their browser code in `.web` files beside the native ones.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// Some of them ship JSX in plain `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Does for the browser what babel.config.js does for the phone: without it nothing animates. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /client\/src\/.*\.tsx?$/,
        code: /react-native-(reanimated|gesture-handler)|'worklet'/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: inPreview(''),
  plugins: [worklets(), react()],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      input: pages,
    },
  },
}));
