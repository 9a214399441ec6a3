import { normalizeNumberText } from '../money/numberSymbols';
import type { DecimalSeparator } from './importTypes';

const DECIMAL_PATTERNS = {
  '.': /^\+?(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*|-))?(e[+-]?\d{1,2})?$/i,
  ',': /^\+?(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*|-))?(e[+-]?\d{1,2})?$/i,
};

/** Parses a non-negative number with optional digit grouping. */
export function parseDecimal(text: string, separator: DecimalSeparator): number | undefined {
  if (/^\d+$/.test(text)) return Number(text);
  const [, integerPart = '', fractionPart = '', exponent = ''] =
    DECIMAL_PATTERNS[separator].exec(normalizeNumberText(text)) ?? [];
  const value = Number(
    `${integerPart.replace(/\D/g, '')}.${fractionPart.replace('-', '')}${exponent}`,
  );
  return Number.isNaN(value) ? undefined : value;
}

/** Parses a number that may have a multiplication sign or a unit: `x2`, `3 pots`, `1/2`. */
export function parseCount(text: string, separator: DecimalSeparator): number | undefined {
  if (text === '1/2' || text === '½') return 0.5;
  const unitPattern = /^[x×] ?| ?(x|×|pcs?\.?|cop(y|ies)|(pot|bottle|model|mini|unit)s?)$/i;
  return parseDecimal(text.replace(unitPattern, ''), separator);
}
