import type { User } from '@shelfwyrm/types';
import { useStore } from 'zustand';
import { createRequiredContext } from '@/lib/createRequiredContext';
import type { Inventory, InventoryState } from '@/sync/types';

export const [UserContext, useUser] = createRequiredContext<User>('UserContext');
export const [InventoryContext, useInventory] =
  createRequiredContext<Inventory>('InventoryContext');

export function useInventoryState<Selected>(
  selector: (state: InventoryState) => Selected,
): Selected {
  return useStore(useInventory().store, selector);
}
