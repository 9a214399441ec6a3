import { expect, it, vi } from 'vitest';
import { createFakeNetwork } from '../../../../test/support/fakeNetwork';
import { createFakeServer } from './support/fakeServer';
import { startDevice, startOfflineDevice } from './support/startDevice';
import { createDrafts } from './support/testDevice';

const ROWS_PER_STORAGE_CALL = 4_000;
const drafts = createDrafts(5_100);
const itemIds = drafts.map(({ id }) => id);

/** Starts a device on the storage contents that exist before the last `setMany` of `mutate`. */
async function startAfterCrash(device, mutate) {
  const { setMany } = device.storage;
  let values;
  vi.spyOn(device.storage, 'setMany').mockImplementation((entries) => {
    values = new Map(device.values);
    return setMany(entries);
  });
  await mutate(device.inventory);
  return startDevice({ ...createFakeServer(), network: createFakeNetwork(false), values });
}

it('keeps the stored rows of an interrupted bulk save and reports it once', async () => {
  const device = await startAfterCrash(await startOfflineDevice(), (inventory) =>
    inventory.saveItems(drafts),
  );
  expect(device.getState().items.size).toBe(ROWS_PER_STORAGE_CALL);
  expect(device.getState().problems).toMatchObject([{ id: 'save_interrupted' }]);
  await device.restart();
  expect(device.getState().problems).toEqual([]);
});

it('completes an interrupted bulk delete', async () => {
  const crashedDevice = await startOfflineDevice();
  await crashedDevice.inventory.saveItems(drafts);
  const device = await startAfterCrash(crashedDevice, (inventory) =>
    inventory.deleteItems(itemIds.slice(1)),
  );
  expect([...device.getState().items.keys()]).toEqual([itemIds[0]]);
  expect(device.getState().problems).toEqual([]);
});

it('does not replay a delete over a later save when its entry could not be removed', async () => {
  const device = await startOfflineDevice();
  await device.inventory.saveItems(drafts.slice(0, 2));
  vi.spyOn(device.storage, 'removeMany').mockRejectedValueOnce(new Error('Write failed'));
  await device.inventory.deleteItems(itemIds.slice(0, 2));
  await device.inventory.saveItems([drafts[0]]);
  await device.restart();
  expect([...device.getState().items.keys()]).toEqual([itemIds[0]]);
});
