import { calculateCheckDigit } from '@shelfwyrm/logic';
import type { TextLine } from '../../vision/readTextLines';
import { LINE_SEPARATOR } from './alignText';
import { listPhrases } from './phrases';

const MIN_DIGIT_CONFIDENCE = 0.85;

function isValidIsbn10(isbn: string): boolean {
  return (
    [...isbn].reduce(
      (sum, digit, index) => sum + (digit === 'x' ? 10 : Number(digit)) * (10 - index),
      0,
    ) %
      11 ===
    0
  );
}

/** Converts a name key that is an EAN-13, a UPC-A or a labelled ISBN to 13 digits. */
function parseBarcode(key: string): string | undefined {
  const gtin = /^\d{12,13}$|(?<=sbn(13)?)97[89]\d{10}/.exec(key)?.[0];
  if (gtin)
    return gtin.endsWith(String(calculateCheckDigit(gtin.slice(0, -1))))
      ? gtin.padStart(13, '0')
      : undefined;
  const isbn = /(?<=sbn(10)?)\d{9}[\dx]$/.exec(key)?.[0];
  if (!isbn || !isValidIsbn10(isbn)) return undefined;
  const digits = `978${isbn.slice(0, -1)}`;
  return `${digits}${calculateCheckDigit(digits)}`;
}

/** Returns the numbers with a valid check digit that are printed beside unreadable bars. */
export function readPrintedBarcodes(lines: TextLine[]): string[] {
  return listPhrases(lines.filter(({ confidence }) => confidence >= MIN_DIGIT_CONFIDENCE)).flatMap(
    ({ key }) => parseBarcode(key.replaceAll(LINE_SEPARATOR, '')) ?? [],
  );
}
