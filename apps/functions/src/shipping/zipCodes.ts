import { createRequire } from 'node:module';
import type { ZipCode } from 'zipcodes';

let usZipCodes: ReadonlyMap<string, ZipCode> | undefined;

/** Returns the US rows by 5-digit ZIP. The package has 5 MB of source, so it loads on first use. */
export function loadUsZipCodes(): ReadonlyMap<string, ZipCode> {
  if (!usZipCodes) {
    const { codes } = createRequire(import.meta.url)('zipcodes') as typeof import('zipcodes');
    const usRows = Object.values(codes).filter(({ country }) => country === 'US');
    usZipCodes = new Map(usRows.map((row) => [row.zip, row]));
  }
  return usZipCodes;
}

/** Removes the suffix of a ZIP+4. */
export function getFiveDigitZip(zip: string): string {
  return zip.replace(/-\d{4}$/, '');
}

/** `zip` is a ZIP or a ZIP+4. */
export function findUsZipCode(zip: string): ZipCode | undefined {
  return loadUsZipCodes().get(getFiveDigitZip(zip));
}
