import { LIMITS, type ItemContent } from '@shelfwyrm/types';

type Price = Pick<ItemContent, 'pricePaidCents' | 'currencyCode'>;

/** Averages two unit prices in one currency, so that the total spent stays right. */
function mergePrices(existing: ItemContent, existingQuantity: number, added: ItemContent): Price {
  const { pricePaidCents, currencyCode } = existing;
  if (added.pricePaidCents === null) return { pricePaidCents, currencyCode };
  if (pricePaidCents === null || existingQuantity === 0)
    return { pricePaidCents: added.pricePaidCents, currencyCode: added.currencyCode };
  if (added.currencyCode !== currencyCode) return { pricePaidCents, currencyCode };
  const totalCents = pricePaidCents * existingQuantity + added.pricePaidCents * added.quantity;
  return {
    pricePaidCents: Math.round(totalCents / (existingQuantity + added.quantity)),
    currencyCode,
  };
}

/** Adds newly owned units to an existing or wishlist item, filling its empty fields and appending notes and photos. */
export function mergeDuplicate(existing: ItemContent, added: ItemContent): ItemContent {
  const isOwned = existing.ownershipStatus === 'owned';
  const existingQuantity = isOwned ? existing.quantity : 0;
  return {
    ...added,
    ...Object.fromEntries(Object.entries(existing).filter(([, value]) => value !== null)),
    ...mergePrices(existing, existingQuantity, added),
    ownershipStatus: 'owned',
    condition: (isOwned ? existing : added).condition,
    quantity: existingQuantity + added.quantity,
    notes: [...new Set([existing.notes, added.notes])].filter(Boolean).join('\n') || null,
    photoKeys: [...existing.photoKeys, ...added.photoKeys].slice(0, LIMITS.photoCount),
  };
}
