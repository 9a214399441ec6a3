import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { execa } from 'execa';
import which from 'which';
import { runCommand } from '../commands/runCommand';
import { getPorts } from '../emulators/ports';
import { SetupError } from '../prerequisites';
import { createPortReverser } from './adb';
import { runExpoCli } from './mobileProject';

const POLL_INTERVAL_MS = 2000;

function findAdb(): string {
  const sdkDirectory: unknown = process.env.ANDROID_HOME;
  const command =
    typeof sdkDirectory === 'string' ? path.join(sdkDirectory, 'platform-tools/adb') : 'adb';
  const adbPath = which.sync(command, { nothrow: true });
  if (adbPath) return adbPath;
  throw new SetupError(
    `"${command}" was not found. Install the Android SDK and set ANDROID_HOME. See docs/building.md.`,
  );
}

/** Polls, because Expo CLI may boot a virtual device after this process starts. */
async function pollDevices(adbPath: string): Promise<never> {
  const reversePorts = createPortReverser(
    async (args) => (await execa(adbPath, args)).stdout,
    getPorts(0),
  );
  for (;;) {
    await reversePorts().catch((error: unknown) => console.warn(String(error)));
    await setTimeout(POLL_INTERVAL_MS);
  }
}

await runCommand(async () => {
  void pollDevices(findAdb());
  await runExpoCli(['run:android', ...process.argv.slice(2)]);
});
