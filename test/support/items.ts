import { createItemContent } from '@shelfwyrm/types';
import { adminFirestore } from './emulators';

/** Returns an item for `seedCollection`. Its id is its name in kebab case. */
export function createTestItem(name, fields = {}) {
  return createItemContent({ category: 'miniature', name, ...fields });
}

export async function readLiveItems(userId) {
  const { docs } = await adminFirestore.collection(`users/${userId}/items`).get();
  return docs.map((snapshot) => snapshot.data()).filter((item) => item.deletedAt === null);
}
