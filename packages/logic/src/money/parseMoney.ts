import { getOrCreate } from '../getOrCreate';
import { getMinorUnitDigits } from './currencies';
import { formatMoney } from './formatMoney';
import { getDecimalSeparator, normalizeNumberText } from './numberSymbols';

export type ParsedMoney =
  { status: 'empty' } | { status: 'invalid' } | { status: 'valid'; minorUnits: number };

interface DecimalParts {
  integerPart: string;
  fractionPart: string;
}

const INVALID: ParsedMoney = { status: 'invalid' };
const MAX_TEXT_LENGTH = 64;
const GROUP_LENGTH = 3;
/** Ungrouped digits, groups of three with one separator, or Indian grouping (`1,23,456`). */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., '])\d{3}(\2\d{3})*|[1-9]\d?(,\d{2})+,\d{3})$/;

const symbolCache = new Map<string, string[]>();

/** Returns the lowercase notations of the currency, longest first: `cad`, `ca$`, `$`. */
function getCurrencySymbols(currencyCode: string, languageTag: string): string[] {
  return getOrCreate(symbolCache, `${languageTag} ${currencyCode}`, () =>
    [languageTag, 'en-US']
      .map((tag) => normalizeNumberText(formatMoney(0, currencyCode, tag)))
      .map((zeroAmount) => zeroAmount.replace(/0(.0+)?/, '').trim())
      .flatMap((symbol) => [symbol, symbol.replace(/\.$/, ''), symbol.replace(/[^$£¥]/g, '')])
      .concat(currencyCode)
      .filter((symbol) => symbol !== '')
      .map((symbol) => symbol.toLowerCase())
      .sort((left, right) => right.length - left.length),
  );
}

function removeCurrencySymbols(text: string, symbols: string[]): string {
  const prefix = symbols.find((symbol) => text.startsWith(symbol)) ?? '';
  const suffix = symbols.find((symbol) => text.endsWith(symbol)) ?? '';
  return text.slice(prefix.length, text.length - suffix.length).trim();
}

/** Splits `amount` at its decimal separator. Returns `null` if the separator is ambiguous. */
function splitAmount(amount: string, digitCount: number, languageTag: string): DecimalParts | null {
  const [, integerPart = '', separator, fractionPart = ''] = /^(.*)([.,])(\d*)$/.exec(amount) ?? [];
  const wholeAmount = { integerPart: amount, fractionPart: '' };
  if (separator === undefined || integerPart.includes(separator)) return wholeAmount;

  const hasTwoReadings = fractionPart.length === GROUP_LENGTH && INTEGER_PATTERN.test(amount);
  if (!hasTwoReadings) return { integerPart, fractionPart };

  // `1.500` is accepted only if the locale and the currency imply the same reading.
  const isDecimalInLocale = separator === getDecimalSeparator(languageTag);
  const isDecimalInCurrency = digitCount === GROUP_LENGTH;
  if (isDecimalInLocale !== isDecimalInCurrency) return null;
  return isDecimalInLocale ? { integerPart, fractionPart } : wholeAmount;
}

/**
 * Parses a non-negative amount. Both `.` and `,` are accepted as the decimal separator. Ambiguous
 * text, the symbol of another currency and a fraction of a minor unit are invalid.
 */
export function parseMoney(text: string, currencyCode: string, languageTag: string): ParsedMoney {
  const trimmedText = text.trim();
  if (trimmedText === '') return { status: 'empty' };
  if (trimmedText.length > MAX_TEXT_LENGTH) return INVALID;

  const digitCount = getMinorUnitDigits(currencyCode);
  const amount = removeCurrencySymbols(
    normalizeNumberText(trimmedText).toLowerCase(),
    getCurrencySymbols(currencyCode, languageTag),
  );
  const parts = /\d/.test(amount) ? splitAmount(amount, digitCount, languageTag) : null;
  if (parts === null || !INTEGER_PATTERN.test(parts.integerPart)) return INVALID;
  // `1500.00` is valid in JPY, but `0,500` in USD may be a mistyped group.
  if (parts.fractionPart.length > Math.max(digitCount, 2)) return INVALID;
  if (/[1-9]/.test(parts.fractionPart.slice(digitCount))) return INVALID;

  const minorDigits = parts.fractionPart.slice(0, digitCount).padEnd(digitCount, '0');
  const minorUnits = Number(parts.integerPart.replace(/\D/g, '') + minorDigits);
  return Number.isSafeInteger(minorUnits) ? { status: 'valid', minorUnits } : INVALID;
}
