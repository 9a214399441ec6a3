import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';

const packageDirectory = path.resolve(import.meta.dirname, '..');

const build = await bundleFunctions(
  path.join(packageDirectory, 'src/index.ts'),
  path.join(packageDirectory, 'dist'),
);
await build.dispose();
