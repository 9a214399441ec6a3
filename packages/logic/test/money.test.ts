import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateSpending,
  CURRENCY_CODES,
  formatMoney,
  formatMoneyInput,
  parseMoney,
} from '../src/money';
import { createTestItem } from './createTestItem';

describe('parseMoney', () => {
  it.each([
    ['$1,234.56', 'USD', 'en-US', 123456],
    ['19.99', 'USD', 'en-US', 1999],
    ['0', 'USD', 'en-US', 0],
    ['.5', 'USD', 'en-US', 50],
    ['5.', 'USD', 'en-US', 500],
    ['1,500', 'USD', 'en-US', 150000],
    ['4,55', 'USD', 'en-US', 455],
    ['$12 cad', 'CAD', 'en-US', 1200],
    ['4,55', 'EUR', 'de-DE', 455],
    ['19.99', 'EUR', 'de-DE', 1999],
    ['1.234,56 €', 'EUR', 'de-DE', 123456],
    ['1 234,5', 'EUR', 'fr-FR', 123450],
    ['1500', 'JPY', 'en-US', 1500],
    ['￥１，５００', 'JPY', 'ja-JP', 1500],
    ['1,23,456', 'INR', 'en-IN', 12345600],
    ['1.500', 'KWD', 'en-US', 1500],
  ])('parses %s in %s and %s', (text, currencyCode, languageTag, minorUnits) => {
    expect(parseMoney(text, currencyCode, languageTag)).toEqual({ status: 'valid', minorUnits });
  });

  it.each([
    '-5',
    '1e3',
    '5k',
    '5²',
    'abc',
    '$',
    '.',
    '€30',
    '1.500',
    '4.555',
    '0,500',
    '1,2,3',
    '1.2.3',
    '4 55',
    '1,23.45',
    '9'.repeat(17),
  ])('rejects %s in USD', (text) =>
    expect(parseMoney(text, 'USD', 'en-US')).toEqual({ status: 'invalid' }),
  );

  it.each([
    ['15.50', 'JPY', 'ja-JP'],
    ['1,500', 'EUR', 'de-DE'],
    ['1,500', 'KWD', 'en-US'],
  ])('rejects %s in %s and %s', (text, currencyCode, languageTag) => {
    expect(parseMoney(text, currencyCode, languageTag)).toEqual({ status: 'invalid' });
  });

  it('distinguishes blank text from zero', () => {
    expect(parseMoney(' ', 'USD', 'en-US')).toEqual({ status: 'empty' });
  });

  it('inverts formatMoneyInput and formatMoney', () => {
    const languageTags = 'en-US de-DE de-CH fr-FR pt-BR sv-SE en-IN ja-JP ar-EG fa-IR'.split(' ');
    fc.assert(
      fc.property(
        fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 1e12 })),
        fc.constantFrom(...CURRENCY_CODES),
        fc.constantFrom(...languageTags),
        fc.constantFrom(formatMoneyInput, formatMoney),
        (minorUnits, currencyCode, languageTag, formatAmount) => {
          const text = formatAmount(minorUnits, currencyCode, languageTag);
          expect(parseMoney(text, currencyCode, languageTag), text).toEqual({
            status: 'valid',
            minorUnits,
          });
        },
      ),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

describe('formatMoney', () => {
  it.each([
    [123456, 'USD', 'en-US', '$1,234.56', '1234.56'],
    [5, 'EUR', 'de-DE', '0,05\u00a0€', '0,05'],
    [1500, 'JPY', 'en-US', '¥1,500', '1500'],
  ])(
    'formats %i %s in %s',
    (minorUnits, currencyCode, languageTag, expectedText, expectedInput) => {
      expect(formatMoney(minorUnits, currencyCode, languageTag)).toBe(expectedText);
      expect(formatMoneyInput(minorUnits, currencyCode, languageTag)).toBe(expectedInput);
    },
  );
});

describe('calculateSpending', () => {
  it('sums price × quantity per currency, excluding wishlist and unpriced items', () => {
    const items = [
      createTestItem('Pots', { pricePaidCents: 455, currencyCode: 'USD', quantity: 3 }),
      createTestItem('Gift', { pricePaidCents: 0, currencyCode: 'USD' }),
      createTestItem('Game', { pricePaidCents: 3000, currencyCode: 'EUR' }),
      createTestItem('Unpriced', { currencyCode: 'GBP' }),
      createTestItem('Titan', {
        pricePaidCents: 9,
        currencyCode: 'USD',
        ownershipStatus: 'wishlist',
      }),
    ];
    expect(calculateSpending(items)).toEqual([
      { currencyCode: 'EUR', minorUnits: 3000 },
      { currencyCode: 'USD', minorUnits: 1365 },
    ]);
  });
});
