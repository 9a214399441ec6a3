import type { Item } from '@shelfwyrm/types';

export interface CurrencyTotal {
  currencyCode: string;
  minorUnits: number;
}

type PricedItem = Pick<Item, 'ownershipStatus' | 'pricePaidCents' | 'currencyCode' | 'quantity'>;

/** Sums price × quantity of the owned items that have a price, ordered by currency code. */
export function calculateSpending(items: readonly PricedItem[]): CurrencyTotal[] {
  const totals = new Map<string, number>();
  for (const { ownershipStatus, pricePaidCents, currencyCode, quantity } of items) {
    if (ownershipStatus !== 'owned' || pricePaidCents === null || currencyCode === null) continue;
    totals.set(currencyCode, (totals.get(currencyCode) ?? 0) + pricePaidCents * quantity);
  }
  return [...totals]
    .sort(([leftCode], [rightCode]) => (leftCode < rightCode ? -1 : 1))
    .map(([currencyCode, minorUnits]) => ({ currencyCode, minorUnits }));
}
