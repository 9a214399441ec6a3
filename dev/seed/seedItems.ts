import { createItemContent, type ItemContent } from '@shelfwyrm/types';

export interface SeedItem extends ItemContent {
  /** The hue of the item's drawn photo. An item without one has no photo. */
  photoHue?: number;
}

export function createSeedItem(
  category: ItemContent['category'],
  name: string,
  pricePaidCents: number | null,
  { photoHue, ...fields }: Partial<SeedItem>,
): SeedItem {
  return {
    ...createItemContent({
      category,
      name,
      pricePaidCents,
      currencyCode: 'USD',
      condition: 'used',
      ...fields,
    }),
    photoHue,
  };
}

type PaintRow = [name: string, colorHex: string, productCode?: string];

export function createPaints(
  brand: string,
  line: string,
  capacity: string,
  priceCents: number,
  rows: PaintRow[],
): SeedItem[] {
  return rows.map(([name, colorHex, productCode = null]) =>
    createSeedItem('paint', name, priceCents, {
      brand,
      line,
      capacity,
      colorName: name,
      colorHex,
      productCode,
    }),
  );
}

type StageRow = [unassembled: number, assembled: number, primed: number, painted: number];

export function createUnit(
  name: string,
  priceCents: number,
  stages: StageRow,
  fields: Partial<SeedItem>,
): SeedItem {
  const [unassembled, assembled, primed, painted] = stages;
  const quantity = unassembled + assembled + primed + painted;
  return createSeedItem('miniature', name, priceCents, {
    brand: 'Games Workshop',
    quantity,
    stageCounts: { unassembled, assembled, primed, painted },
    condition: painted > 0 ? 'painted' : 'new_open',
    ...fields,
  });
}

export function getSeedItemId(name: string): string {
  return name
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-/, '');
}
