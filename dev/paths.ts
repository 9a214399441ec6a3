import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Emulator data that `npm run dev` keeps between runs. */
export const DEV_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/emulator-data');

/** Returns the directory for one emulator set's builds, configuration and logs. */
export function getRuntimeDirectory(portOffset: number): string {
  return path.join(ROOT_DIRECTORY, 'dev/dist', `offset-${portOffset}`);
}
