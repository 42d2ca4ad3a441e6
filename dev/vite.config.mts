import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their browser builds as `.web.*` files. */
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
/** react-native-actions-sheet ships JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated needs the closure metadata that its Babel plugin adds under Metro. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isOwnSource = !id.includes('node_modules') && /\.tsx?$/.test(id);
    const isCandidate = isOwnSource || id.includes('node_modules/react-native-actions-sheet/');
    if (!isCandidate || !/react-native-reanimated|'worklet'/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: id.endsWith('.ts') ? [] : ['jsx'] },
      presets: ['@babel/preset-typescript'],
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env': JSON.stringify({ NODE_ENV: mode }),
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: '../build/vite',
    plugins: [workletsPlugin],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      // Each icon is an entry point, so a new import would rebundle every dependency.
      exclude: ['lucide-react-native'],
      rolldownOptions: {
        plugins: [workletsPlugin],
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      // The libraries' 'use client' directives mean nothing without a server renderer.
      rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { moduleLevelDirective: false } },
    },
    server: { host: 'localhost' },
    preview: { host: 'localhost' },
  };
});
