import { createBarcodeKey, createNameKey } from '@shelfwyrm/logic';
import type { Catalog } from '../../catalog/catalog';
import { CONFIDENCE, createResult, mergeResults, type Hypothesis } from './scanResults';

/** Identifies a product by the first of `barcodes` that `catalog` holds. */
export function matchBarcode(catalog: Catalog, barcodes: string[]): Hypothesis | undefined {
  for (const barcode of barcodes) {
    const entries = catalog.findByBarcode(barcode);
    const confirmedEntries = entries.filter((entry) =>
      entry.barcodes.map(createBarcodeKey).includes(createBarcodeKey(barcode)),
    );
    const isConfirmed = confirmedEntries.length > 0;
    const candidates = isConfirmed ? confirmedEntries : entries;
    const [entry] = candidates;
    if (!entry) continue;

    const nameCount = new Set(candidates.map(({ fields }) => createNameKey(fields.name))).size;
    const sourceConfidence = isConfirmed ? CONFIDENCE.certain : CONFIDENCE.likely;
    const result = mergeResults(
      createResult(entry.fields, nameCount === 1 ? sourceConfidence : CONFIDENCE.uncertain),
      createResult({ barcode }, CONFIDENCE.certain),
    );
    return { result, candidates };
  }
  return undefined;
}
