import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

export const CATALOG_DIRECTORY = path.resolve(import.meta.dirname, '../catalog');

const runtimeDependencies = Object.fromEntries(
  Object.entries(manifest.dependencies).filter(([name]) => !name.startsWith('@shelfwyrm/')),
);

const GENERATED_FILES = {
  'package.json': JSON.stringify(
    {
      name: 'shelfwyrm-functions',
      private: true,
      type: 'module',
      main: 'index.cjs',
      engines: { node: '22' },
      dependencies: runtimeDependencies,
    },
    null,
    2,
  ),
  // Firebase discovers functions as properties of the main module; an entry point exports them as one object.
  'index.cjs': "module.exports = require('./functions.js').default;\n",
  '.npmrc': 'onnxruntime-node-install=skip\n',
};

/**
 * Writes a deployable directory for `entryPoint`. The caller either watches or disposes of the
 * returned build.
 */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildContext> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await cp(CATALOG_DIRECTORY, path.join(outputDirectory, 'catalog'), { recursive: true });
  for (const [fileName, contents] of Object.entries(GENERATED_FILES)) {
    await writeFile(path.join(outputDirectory, fileName), contents);
  }
  const build = await context({
    entryPoints: { functions: entryPoint },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(runtimeDependencies),
  });
  try {
    await build.rebuild();
  } catch (error) {
    await build.dispose();
    throw error;
  }
  return build;
}
