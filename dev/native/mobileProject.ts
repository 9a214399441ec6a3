import path from 'node:path';
import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../paths';

export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

/** Runs Expo CLI in the app's directory, without requests to Expo's servers. */
export async function runExpoCli(args: string[]): Promise<void> {
  await execa('expo', args, {
    cwd: MOBILE_DIRECTORY,
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
  });
}
