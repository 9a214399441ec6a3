import { createItemContent, INITIAL_ITEM_SERVER_FIELDS, type Item } from '@shelfwyrm/types';

let itemCount = 0;

export function createTestItem(name: string, fields: Partial<Item> = {}): Item {
  itemCount += 1;
  return {
    ...createItemContent({ category: 'paint', name }),
    ...INITIAL_ITEM_SERVER_FIELDS,
    id: `item-${itemCount}`,
    ownerId: 'owner',
    editedAt: 0,
    deletedAt: null,
    ...fields,
  };
}
