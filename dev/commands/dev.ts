import { serveLivePreview } from '../browser/previewServer';
import { DEV_PORT_OFFSET, readPortOffset } from '../emulators/portOffset';
import { getPorts, getPreviewUrl } from '../emulators/ports';
import { startEmulators } from '../emulators/startEmulators';
import { DEV_DATA_DIRECTORY } from '../paths';
import { seedEmulators } from '../seed/seedEmulators';
import { runCommand, waitForInterrupt } from './runCommand';

await runCommand(async (registerCleanup) => {
  const portOffset = readPortOffset(DEV_PORT_OFFSET);
  const ports = getPorts(portOffset);
  await startEmulators(
    { portOffset, dataDirectory: DEV_DATA_DIRECTORY, shouldWatch: true },
    registerCleanup,
  );
  await seedEmulators(ports);
  await serveLivePreview(portOffset, registerCleanup);
  console.log(
    `Shelfwyrm is running at ${getPreviewUrl(ports)}. Ctrl-C stops it and keeps its data.`,
  );
  await waitForInterrupt();
});
