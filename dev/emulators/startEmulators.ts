import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { bundleFunctions } from '../../apps/functions/scripts/bundleFunctions';
import type { RegisterCleanup } from '../commands/runCommand';
import { getRuntimeDirectory, ROOT_DIRECTORY } from '../paths';
import { assertEmulatorPrerequisites, assertPortAvailable, SetupError } from '../prerequisites';
import { FUNCTIONS_DIRECTORY_NAME, writeEmulatorConfig } from './emulatorConfig';
import { getPorts, PROJECT_ID } from './ports';

const READY_MESSAGE = 'All emulators ready';

interface EmulatorOptions {
  portOffset: number;
  /** Imported at start and exported at exit. Without it, the data is discarded. */
  dataDirectory?: string;
  shouldWatch?: boolean;
}

/** Builds the dev functions and starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(
  { portOffset, dataDirectory, shouldWatch }: EmulatorOptions,
  registerCleanup: RegisterCleanup,
): Promise<void> {
  const ports = getPorts(portOffset);
  assertEmulatorPrerequisites();
  await Promise.all(Object.entries(ports).map(([name, port]) => assertPortAvailable(name, port)));

  const runtimeDirectory = getRuntimeDirectory(portOffset);
  const build = await bundleFunctions(
    path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
    path.join(runtimeDirectory, FUNCTIONS_DIRECTORY_NAME),
  );
  registerCleanup(() => build.dispose());
  if (shouldWatch) await build.watch();

  // The CLI locates its hub through a temporary file named after the project. A shared temporary
  // directory would make one emulator set export another set's data.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sw-'));
  registerCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  const cliArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
  ];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    cliArguments.push('--import', dataDirectory, '--export-on-exit');
  }
  const emulators = execa('firebase', cliArguments, {
    cwd: runtimeDirectory,
    env: {
      ...(await writeEmulatorConfig(runtimeDirectory, ports)),
      TMPDIR: temporaryDirectory,
      SHELFWYRM_PORT_OFFSET: String(portOffset),
    },
    // In its own process group the CLI receives exactly one SIGINT; a second would abort its export.
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });
  registerCleanup(async () => {
    emulators.kill('SIGINT');
    await emulators;
  });

  const logPath = path.join(runtimeDirectory, 'emulators.log');
  console.log(`Starting the Firebase emulators (log: ${path.relative(ROOT_DIRECTORY, logPath)})`);
  emulators.all.pipe(createWriteStream(logPath));
  const isReady = await new Promise<boolean>((resolve) => {
    emulators.all.on('data', (chunk: Buffer) => chunk.includes(READY_MESSAGE) && resolve(true));
    void emulators.then(() => resolve(false));
  });
  if (!isReady)
    throw new SetupError(`The emulators did not start:\n${await readFile(logPath, 'utf8')}`);
}
