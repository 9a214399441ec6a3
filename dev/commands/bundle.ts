import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { execa } from 'execa';
import { checkBytecodeSize, checkEntryPoint, checkSourceMap } from '../bundle/releaseChecks';
import { MOBILE_DIRECTORY, runExpoCli } from '../native/mobileProject';
import { ROOT_DIRECTORY } from '../paths';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function findHermesc(): string {
  const packagePath = createRequire(import.meta.url).resolve('hermes-compiler/package.json');
  const binaryPath = HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc';
  return path.join(path.dirname(packagePath), 'hermesc', binaryPath);
}

async function checkSourceMaps(mapPaths: string[], entryPath: string): Promise<string[]> {
  const violations = await Promise.all([
    checkEntryPoint(mapPaths, ROOT_DIRECTORY, entryPath),
    ...mapPaths.map((mapPath) => checkSourceMap(mapPath, ROOT_DIRECTORY)),
  ]);
  return violations.flat();
}

async function buildFunctions(): Promise<string[]> {
  await execa({ cwd: ROOT_DIRECTORY, stdio: 'inherit' })`npm run build -w @shelfwyrm/functions`;
  const outputDirectory = path.join(ROOT_DIRECTORY, 'apps/functions/dist');
  const mapPaths = (await readdir(outputDirectory))
    .filter((fileName) => fileName.endsWith('.js.map'))
    .map((fileName) => path.join(outputDirectory, fileName));
  return checkSourceMaps(mapPaths, 'apps/functions/src/index.ts');
}

/** Runs the bundling steps of a Gradle or Xcode release build, which leave minifying to hermesc. */
async function buildApp(platform: 'ios' | 'android'): Promise<string[]> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const mapPath = `${bundlePath}.map`;
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': path.join(MOBILE_DIRECTORY, 'index.js'),
    '--bundle-output': bundlePath,
    '--sourcemap-output': mapPath,
  };
  await runExpoCli(['export:embed', ...Object.entries(options).flat()]);
  await execa`${findHermesc()} -w -O -emit-binary -output-source-map -out ${bytecodePath} ${bundlePath}`;

  const { size } = await stat(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  return [
    ...checkBytecodeSize(platform, size),
    ...(await checkSourceMaps([mapPath], 'apps/mobile/index.js')),
  ];
}

await runCommand(async () => {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY);
  const violations = [
    await buildFunctions(),
    await buildApp('ios'),
    await buildApp('android'),
  ].flat();
  if (violations.length > 0) throw new Error(`Release checks failed:\n${violations.join('\n')}`);
  console.log('No source map lists a module from dev/ or test/.');
});
