import { createBarcodeKey, createNameKey, getOrCreate } from '@shelfwyrm/logic';
import type { CatalogEntry } from './catalogEntry';
import { createTrigramIndex } from './trigramIndex';

const MIN_TRIGRAM_COVERAGE = 0.15;

export interface Catalog {
  entries: readonly CatalogEntry[];
  findByBarcode: (barcode: string) => readonly CatalogEntry[];
  findByProductCode: (productCode: string) => readonly CatalogEntry[];
  /** Returns the entries whose names are best covered by `texts`, best first. */
  findByName: (
    texts: readonly string[],
    options: { limit: number; filter: (entry: CatalogEntry) => boolean },
  ) => CatalogEntry[];
}

/** Ignores punctuation, zero padding and the packaging suffix P: `WP2047P` equals `WP 2047`. */
export function createProductCodeKey(productCode: string): string {
  return createNameKey(productCode).replace(/(?<!\d)0+(?=\d)|(?<=\d)p$/g, '');
}

function indexEntries(
  entries: readonly CatalogEntry[],
  listValues: (entry: CatalogEntry) => string[],
  createKey: (value: string) => string,
): (value: string) => readonly CatalogEntry[] {
  const entriesByKey = new Map<string, CatalogEntry[]>();
  for (const entry of entries) {
    for (const key of listValues(entry).map(createKey)) {
      getOrCreate(entriesByKey, key, () => []).push(entry);
    }
  }
  return (value) => entriesByKey.get(createKey(value)) ?? [];
}

export function createCatalog(entries: readonly CatalogEntry[]): Catalog {
  const searchTrigrams = createTrigramIndex(
    entries.map(({ fields }) => createNameKey(fields.name)),
  );
  return {
    entries,
    findByBarcode: indexEntries(
      entries,
      (entry) => [...entry.barcodes, ...entry.calculatedBarcodes],
      createBarcodeKey,
    ),
    findByProductCode: indexEntries(
      entries,
      ({ fields }) => (fields.productCode ? [fields.productCode] : []),
      createProductCodeKey,
    ),
    findByName: (texts, { limit, filter }) => {
      const matches: { entry: CatalogEntry; score: number }[] = [];
      searchTrigrams(texts.map(createNameKey), (entryIndex, sharedCount, trigramCount) => {
        const coverage = sharedCount / trigramCount;
        const entry = entries[entryIndex];
        if (coverage >= MIN_TRIGRAM_COVERAGE && entry && filter(entry)) {
          matches.push({ entry, score: coverage ** 2 * Math.sqrt(sharedCount) });
        }
      });
      return matches
        .sort((first, second) => second.score - first.score)
        .slice(0, limit)
        .map(({ entry }) => entry);
    },
  };
}
