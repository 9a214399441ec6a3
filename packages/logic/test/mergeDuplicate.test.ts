import { createItemContent } from '@shelfwyrm/types';
import { expect, it } from 'vitest';
import { mergeDuplicate } from '../src';

const createPaint = (fields) =>
  createItemContent({ category: 'paint', name: 'Red', currencyCode: 'USD', ...fields });
const ADDED = createPaint({
  brand: 'Other',
  line: 'Base',
  pricePaidCents: 700,
  notes: 'Spare',
  photoKeys: ['b'],
  condition: 'new_sealed',
});

it('keeps existing values, fills empty ones and averages the price', () => {
  const existing = createPaint({
    brand: 'Citadel',
    quantity: 2,
    pricePaidCents: 400,
    notes: 'Thin it',
    photoKeys: ['a'],
  });
  expect(mergeDuplicate(existing, ADDED)).toMatchObject({
    brand: 'Citadel',
    line: 'Base',
    quantity: 3,
    pricePaidCents: 500,
    notes: 'Thin it\nSpare',
    photoKeys: ['a', 'b'],
  });
});

it("replaces a wishlist item's quantity, price and condition", () => {
  const existing = createPaint({ ownershipStatus: 'wishlist', quantity: 5, pricePaidCents: 100 });
  expect(mergeDuplicate(existing, ADDED)).toMatchObject({
    ownershipStatus: 'owned',
    quantity: 1,
    pricePaidCents: 700,
    condition: 'new_sealed',
  });
});
