import type { Ports } from '../emulators/ports';

/** Runs adb and resolves to its standard output. */
export type RunAdb = (args: string[]) => Promise<string>;

/**
 * Returns a function that runs `adb reverse` for the Firebase emulator ports on each device that
 * has connected since its previous call. A device loses its reverse sockets when it disconnects.
 */
export function createPortReverser(runAdb: RunAdb, ports: Ports): () => Promise<void> {
  let configuredSerials: string[] = [];
  return async () => {
    const serials = (await runAdb(['devices'])).match(/^\S+(?=\tdevice\s*$)/gm) ?? [];
    for (const serial of serials) {
      if (configuredSerials.includes(serial)) continue;
      for (const port of [ports.auth, ports.firestore, ports.functions]) {
        await runAdb(['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
      }
    }
    configuredSerials = serials;
  };
}
