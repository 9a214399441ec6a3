import { copyFileSync, existsSync } from 'node:fs';
import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';

const packageDirectory = path.resolve(import.meta.dirname, '..');

const build = await bundleFunctions(
  path.join(packageDirectory, 'src/index.ts'),
  path.join(packageDirectory, 'dist'),
);
await build.dispose();

// The Firebase CLI reads parameter values from the deployed directory.
const envPath = path.join(packageDirectory, '.env');
if (existsSync(envPath)) copyFileSync(envPath, path.join(packageDirectory, 'dist/.env'));
