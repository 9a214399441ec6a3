import type { ProductFields } from '@shelfwyrm/types';

export interface CatalogEntry {
  fields: ProductFields;
  barcodes: readonly string[];
  /** Derived from the product code and never seen on a package. */
  calculatedBarcodes: readonly string[];
  isDiscontinued: boolean;
  /** Whether the entry is from the starter catalog, which lists only well-known products. */
  isStarter: boolean;
  /** Number of ratings of a board game; 0 if unknown. */
  popularity: number;
}

const NO_BARCODES: readonly string[] = [];

export function createCatalogEntry(
  fields: Pick<ProductFields, 'category' | 'name'> & Partial<ProductFields>,
  details: Partial<Omit<CatalogEntry, 'fields'>> = {},
): CatalogEntry {
  return {
    fields: {
      brand: null,
      line: null,
      colorName: null,
      colorHex: null,
      capacity: null,
      edition: null,
      system: null,
      publisher: null,
      faction: null,
      productCode: null,
      barcode: null,
      ...fields,
    },
    barcodes: NO_BARCODES,
    calculatedBarcodes: NO_BARCODES,
    isDiscontinued: false,
    isStarter: false,
    popularity: 0,
    ...details,
  };
}

export function formatCapacity(capacityMl: number): string {
  return `${capacityMl} ml`;
}
