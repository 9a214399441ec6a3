import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import { getPorts, HOST } from '../emulators/ports';
import { getRuntimeDirectory, ROOT_DIRECTORY } from '../paths';

// React Native libraries publish their browser implementations as `.web.*` files.
const EXTENSIONS = [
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

// Those libraries also publish JSX in `.js` files, and import names that exist only on a phone.
const LIBRARY_COMPATIBILITY_OPTIONS = {
  shimMissingExports: true,
  moduleTypes: { '.js': 'jsx' },
} as const;

/** Compiles worklets, as Babel does in the Metro build. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/deps\// },
        code: /['"]worklet['"]|react-native-reanimated/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          retainLines: true,
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}

export function createViteConfig(
  portOffset: number,
  mode: 'development' | 'production',
): InlineConfig {
  const address = { host: HOST, port: getPorts(portOffset).preview, strictPort: true };
  const runtimeDirectory = getRuntimeDirectory(portOffset);
  const reactNativeGlobals = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env.EXPO_OS': '"web"',
  };
  return {
    configFile: false,
    mode,
    root: import.meta.dirname,
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite', `offset-${portOffset}`),
    logLevel: 'error',
    plugins: [react(), createWorkletsPlugin()],
    define: { ...reactNativeGlobals, 'import.meta.env.PORT_OFFSET': String(portOffset) },
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: '@', replacement: path.join(ROOT_DIRECTORY, 'apps/mobile/src') },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        ...LIBRARY_COMPATIBILITY_OPTIONS,
        resolve: { extensions: EXTENSIONS },
        transform: { define: reactNativeGlobals },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: path.join(runtimeDirectory, 'preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        ...LIBRARY_COMPATIBILITY_OPTIONS,
        input: ['index.html', 'app.html'].map((page) => path.join(import.meta.dirname, page)),
      },
    },
    server: address,
    preview: address,
  };
}
