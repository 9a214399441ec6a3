import { sortItems } from '@shelfwyrm/logic';
import type { Army, Item, OwnershipStatus } from '@shelfwyrm/types';
import { useMemo } from 'react';
import { useInventoryState } from '@/auth/SessionContext';
import { usePreferences } from '@/state/preferencesStore';

/** Returns the owned items or the wishlist, in the user's sort order. */
export function useSortedItems(ownershipStatus: OwnershipStatus = 'owned'): Item[] {
  const items = useInventoryState((state) => state.items);
  const sortOrder = usePreferences((preferences) => preferences.sortOrder);
  return useMemo(
    () =>
      sortItems([...items.values()], sortOrder).filter(
        (item) => item.ownershipStatus === ownershipStatus,
      ),
    [items, sortOrder, ownershipStatus],
  );
}

export function useItem(itemId: string | undefined): Item | undefined {
  return useInventoryState((state) => (itemId ? state.items.get(itemId) : undefined));
}

export function useSortedArmies(): Army[] {
  const armies = useInventoryState((state) => state.armies);
  return useMemo(
    () =>
      [...armies.values()].sort((left, right) =>
        left.name.localeCompare(right.name, undefined, { numeric: true }),
      ),
    [armies],
  );
}

export function useArmy(armyId: string | null): Army | undefined {
  return useInventoryState((state) => (armyId ? state.armies.get(armyId) : undefined));
}
