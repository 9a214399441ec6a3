import { createFirestoreRemote, type FirestoreRemoteOptions } from './firestoreRemote';
import { createInventoryEngine, type InventoryEngineOptions } from './inventoryEngine';
import type { Inventory } from './types';

export type InventoryOptions = FirestoreRemoteOptions &
  Omit<InventoryEngineOptions, 'remote' | 'getDeviceTime'>;

/** Creates one user's inventory. Only one per user may be started on a `storage` at a time. */
export function createInventory(options: InventoryOptions): Inventory {
  return createInventoryEngine({
    ...options,
    remote: createFirestoreRemote(options),
    getDeviceTime: () => Date.now(),
  });
}
