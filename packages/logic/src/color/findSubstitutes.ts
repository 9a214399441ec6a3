import type { Item } from '@shelfwyrm/types';
import { getOrCreate } from '../getOrCreate';
import { getPaintType, type PaintType } from '../vocabulary';
import { calculateColorDifference } from './colorSpace';

const MAX_SUBSTITUTE_COUNT = 5;
/** Beyond this CIEDE2000 difference, a paint is simply another color. */
const MAX_DIFFERENCE = 20;

export type ColoredPaintType = Exclude<PaintType, 'varnish' | 'medium'>;

export interface SubstituteTarget {
  colorHex: string;
  paintType: ColoredPaintType;
  /** The item that is being replaced, which is not its own substitute. */
  itemId?: string;
}

export interface Substitute {
  item: Item;
  difference: number;
}

const targetByItem = new WeakMap<Item, SubstituteTarget | null>();

/** Returns `null` for an item that is not a colored paint. A paint of unknown type counts as acrylic. */
export function getSubstituteTarget(item: Item): SubstituteTarget | null {
  const { id: itemId, category, colorHex } = item;
  if (category !== 'paint' || colorHex === null) return null;
  return getOrCreate(targetByItem, item, () => {
    const paintType = getPaintType(item) ?? 'acrylic';
    return paintType === 'varnish' || paintType === 'medium'
      ? null
      : { itemId, colorHex, paintType };
  });
}

/** Returns the owned paints of the target's type that are closest to its color, closest first. */
export function findSubstitutes(items: Iterable<Item>, target: SubstituteTarget): Substitute[] {
  const substitutes: Substitute[] = [];
  for (const item of items) {
    const candidate =
      item.ownershipStatus === 'owned' && item.quantity > 0 ? getSubstituteTarget(item) : null;
    if (candidate?.paintType !== target.paintType || item.id === target.itemId) continue;
    const difference = calculateColorDifference(target.colorHex, candidate.colorHex);
    if (difference <= MAX_DIFFERENCE) substitutes.push({ item, difference });
  }
  return substitutes
    .sort((left, right) => left.difference - right.difference)
    .slice(0, MAX_SUBSTITUTE_COUNT);
}
