import type { ItemSortOrder } from '@shelfwyrm/logic';
import type { ColorScheme } from '@shelfwyrm/tokens';
import { create } from 'zustand';
import type { KeyValueStorage } from '@/platform/types';
import { showErrorToast } from './toastStore';

const STORAGE_KEY = 'preferences/v1';

/** Settings of the device, shared by every account on it. */
export interface Preferences {
  appearance: ColorScheme | 'system';
  inventoryLayout: 'grid' | 'list';
  sortOrder: ItemSortOrder;
}

export const usePreferences = create<Preferences>(() => ({
  appearance: 'system',
  inventoryLayout: 'grid',
  sortOrder: 'name',
}));

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

/** Loads the stored preferences, then stores each change. */
export async function persistPreferences(storage: KeyValueStorage): Promise<void> {
  try {
    setPreferences(
      JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as Partial<Preferences>,
    );
  } finally {
    usePreferences.subscribe((preferences) => {
      storage.setItem(STORAGE_KEY, JSON.stringify(preferences)).catch(showErrorToast);
    });
  }
}
