import { resolve } from 'node:path';
import type { InlineConfig } from 'vite';
import babel from 'vite-plugin-babel';
import reactCompiler from '../reactCompiler.config';

// `.web.*` comes first for the libraries' own browser builds. The app has no such twins.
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

const compileScreens = () =>
  babel({
    include: `${resolve('src')}/**`,
    babelConfig: {
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: [reactCompiler],
    },
  });

/** Vite's settings for the entry point in a folder. Its one alias picks the browser's renderer. */
export const browserConfig = (
  folder: string,
  mode: 'development' | 'production',
): InlineConfig => ({
  configFile: false,
  root: resolve(folder),
  mode,
  logLevel: 'warn',
  plugins: [compileScreens()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
});

export const buildSettings = (outDir: string): InlineConfig['build'] => ({
  outDir: resolve(outDir),
  emptyOutDir: true,
  // The content security policy allows no data: addresses.
  assetsInlineLimit: 0,
  chunkSizeWarningLimit: 3000,
  reportCompressedSize: false,
  rolldownOptions: {
    checks: { bundlerTimings: false },
    // Libraries mark their files 'use client', which means nothing without server components.
    onLog: (level, log, print) => log.code === 'MODULE_LEVEL_DIRECTIVE' || print(level, log),
  },
});
