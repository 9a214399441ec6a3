import { tokenizeText } from './normalizeText';

/** Folds a name so that spellings which differ in case, accents, spacing or punctuation are equal. */
export function createNameKey(name: string): string {
  return tokenizeText(name).join('');
}

/** A UPC-A equals the EAN-13 with a leading zero. */
export function createBarcodeKey(barcode: string): string {
  return barcode.replace(/^0+/, '');
}
