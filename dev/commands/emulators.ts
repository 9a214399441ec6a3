import { readPortOffset, TEST_PORT_OFFSET } from '../emulators/portOffset';
import { startEmulators } from '../emulators/startEmulators';
import { runCommand, waitForInterrupt } from './runCommand';

await runCommand(async (registerCleanup) => {
  await startEmulators(
    { portOffset: readPortOffset(TEST_PORT_OFFSET), shouldWatch: true },
    registerCleanup,
  );
  console.log('Empty emulators are ready for `npx vitest --project emulator`. Ctrl-C stops them.');
  await waitForInterrupt();
});
