import type { Item } from '@shelfwyrm/types';
import { getHueSortKey } from '../color';
import { tokenizeText } from '../text';
import { createIncrementalSort } from './createIncrementalSort';

export type ItemSortOrder = 'name' | 'brand' | 'recent' | 'quantity' | 'hue';

const KEY_SEPARATOR = '\u0001';
const MISSING_VALUE_KEY = '\uffff';
const NUMBER_PATTERN = /0*(\d+)/g;

/** Prefixes each number with its digit count, so that code unit order is natural order. */
function createTextKey(text: string): string {
  return tokenizeText(text)
    .join(' ')
    .replace(
      NUMBER_PATTERN,
      (_, digits: string) => String(digits.length).padStart(3, '0') + digits,
    );
}

/** `value` is a non-negative safe integer. */
function createAscendingKey(value: number): string {
  return String(value).padStart(16, '0');
}

function createDescendingKey(value: number): string {
  return createAscendingKey(Number.MAX_SAFE_INTEGER - value);
}

// Precomputed keys replace Intl.Collator, whose every comparison is a native call in Hermes.
function createItemSort(
  createPrimaryKey: (item: Item) => string,
): (items: readonly Item[]) => Item[] {
  return createIncrementalSort((item: Item) =>
    [createPrimaryKey(item), createTextKey(item.name), item.id].join(KEY_SEPARATOR),
  );
}

const SORTS_BY_ORDER = {
  name: createItemSort(() => ''),
  brand: createItemSort((item) => (item.brand ? createTextKey(item.brand) : MISSING_VALUE_KEY)),
  recent: createItemSort((item) => createDescendingKey(item.editedAt)),
  quantity: createItemSort((item) => createDescendingKey(item.quantity)),
  hue: createItemSort((item) => createAscendingKey(getHueSortKey(item.colorHex))),
};

/**
 * Returns a sorted copy of `items`. `name` and `brand` ascend in natural order, with a missing
 * brand last; `hue` ascends; `recent` and `quantity` descend. Ties are broken by name, then by id.
 */
export function sortItems(items: readonly Item[], order: ItemSortOrder): Item[] {
  return SORTS_BY_ORDER[order](items);
}
