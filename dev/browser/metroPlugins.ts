import { readFileSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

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

/** Resolves the color picker's `require('./image.png')` to an image source, as Metro does. */
function createImageAssetsPlugin(): Plugin {
  return {
    name: 'image-assets',
    transform: {
      filter: { id: /reanimated-color-picker/, code: /require\(['"]\.[^'"]+\.png['"]\)/ },
      handler(source, filename) {
        const code = source.replace(
          /require\(['"](\.[^'"]+\.png)['"]\)/g,
          (_call, assetPath: string) => {
            const base64 = readFileSync(path.resolve(path.dirname(filename), assetPath), 'base64');
            return `"data:image/png;base64,${base64}"`;
          },
        );
        return { code, map: null };
      },
    },
  };
}

/** The transforms that React Native libraries expect from their bundler. */
export function createMetroPlugins(): Plugin[] {
  return [createWorkletsPlugin(), createImageAssetsPlugin()];
}
