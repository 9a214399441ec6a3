import { getOrCreate } from '../getOrCreate';
import { getMinorUnitDigits } from './currencies';
import { getDecimalSeparator } from './numberSymbols';

const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(minorUnits: number, currencyCode: string, languageTag: string): string {
  const digitCount = getMinorUnitDigits(currencyCode);
  const formatter = getOrCreate(
    formatters,
    `${languageTag} ${currencyCode}`,
    () =>
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency: currencyCode,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  return formatter.format(minorUnits / 10 ** digitCount);
}

/** Formats non-negative `minorUnits` without symbol or grouping; `parseMoney` is its inverse. */
export function formatMoneyInput(
  minorUnits: number,
  currencyCode: string,
  languageTag: string,
): string {
  const digitCount = getMinorUnitDigits(currencyCode);
  const digits = String(minorUnits).padStart(digitCount + 1, '0');
  if (digitCount === 0) return digits;
  return (
    digits.slice(0, -digitCount) + getDecimalSeparator(languageTag) + digits.slice(-digitCount)
  );
}
