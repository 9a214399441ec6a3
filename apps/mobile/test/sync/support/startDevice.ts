import { onTestFinished } from 'vitest';
import { createFakeNetwork } from '../../../../../test/support/fakeNetwork';
import { createFakeServer } from './fakeServer';
import { createTestDevice } from './testDevice';

/** Starts a device that stops with the test. When online, it waits for the first pull. */
export async function startDevice(options) {
  const device = createTestDevice(options);
  onTestFinished(() => device.inventory.stop());
  await device.inventory.start();
  if (device.network.isOnline()) await device.waitForState((state) => state.hasPulled);
  return device;
}

export async function saveAndFlush(device, drafts) {
  await device.inventory.saveItems(drafts);
  await device.inventory.flush();
}

export function startOfflineDevice(server = createFakeServer()) {
  return startDevice({ ...server, network: createFakeNetwork(false) });
}
