import { parcelSchema, rateSchema } from '@shelfwyrm/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateRates } from '../../src/shipping/rates';
import { PARCEL } from './fixtures';

function calculatePrices(weightOz, [lengthIn, widthIn, heightIn] = [6, 4, 2], zone = 1) {
  const parcel = { ...PARCEL, weightOz, lengthIn, widthIn, heightIn };
  return calculateRates(parcel, zone).map(({ priceCents }) => priceCents);
}

describe('calculateRates', () => {
  it('returns each service, cheapest first', () => {
    expect(calculateRates(PARCEL, 9)).toEqual([
      { id: 'ground_advantage', priceCents: 840 },
      { id: 'priority_mail', priceCents: 3248 },
      { id: 'priority_mail_express', priceCents: 6345 },
    ]);
  });

  it('returns only Ground Advantage when isGroundOnly is set', () => {
    expect(calculateRates({ ...PARCEL, isGroundOnly: true }, 5)).toEqual([
      { id: 'ground_advantage', priceCents: 769 },
    ]);
  });

  it.each([
    [0.1, [693, 904, 3111]],
    [8, [693, 904, 3111]],
    [8.01, [693, 904, 3159]],
    [15.999, [693, 904, 3159]],
    [16, [761, 904, 3159]],
    [16.01, [799, 910, 3203]],
    [32, [799, 910, 3203]],
    [32.01, [864, 945, 3257]],
  ])('uses the first weight step at or above %d oz', (weightOz, expectedPrices) => {
    expect(calculatePrices(weightOz)).toEqual(expectedPrices);
  });

  it('bills the greater of actual and dimensional weight above one cubic foot', () => {
    expect(calculatePrices(8, [12, 12, 12])).toEqual(calculatePrices(8));
    expect(calculatePrices(8, [12.01, 12, 12])).toEqual(calculatePrices(13 * 16));
    expect(calculatePrices(20 * 16, [12.01, 12, 12])).toEqual(calculatePrices(20 * 16));
  });

  it('caps dimensional weight at 70 lb', () => {
    expect(calculatePrices(8, [36, 18, 18])).toEqual(calculatePrices(70 * 16, [36, 18, 18]));
  });

  it.each([
    [
      [22, 2, 2],
      [0, 0, 0],
    ],
    [
      [22.01, 2, 2],
      [450, 450, 450],
    ],
    [
      [2, 30, 2],
      [450, 450, 450],
    ],
    [
      [2, 2, 30.01],
      [1000, 2100, 2100],
    ],
    [
      [18, 16, 12],
      [0, 0, 0],
    ],
    [
      [18.01, 16, 12],
      [2100, 3500, 3500],
    ],
    [
      [36, 18, 18],
      [3100, 5600, 5600],
    ],
  ])('adds the nonstandard fees for %j in', (dimensions, expectedFees) => {
    const expectedPrices = calculatePrices(70 * 16).map(
      (price, index) => price + expectedFees[index],
    );
    expect(calculatePrices(70 * 16, dimensions)).toEqual(expectedPrices);
  });

  it('uses the oversized price plus fees above 108 in of length plus girth', () => {
    expect(calculatePrices(8, [36.01, 18, 18])).toEqual([10979 + 1000 + 2100]);
    expect(calculatePrices(70 * 16, [122, 2, 2], 8)).toEqual([28823 + 1000]);
  });

  it('returns no rate above 130 in or 70 lb', () => {
    expect(calculatePrices(8, [122.01, 2, 2])).toEqual([]);
    expect(calculatePrices(70 * 16 + 0.01)).toEqual([]);
  });

  it.each([0, 10, 1.5, NaN])('rejects zone %d', (zone) => {
    expect(() => calculateRates(PARCEL, zone)).toThrow(`zone=${zone}`);
  });

  it('returns sorted rates, including Ground Advantage, for every valid parcel', () => {
    const createMeasurementArbitrary = (max) =>
      fc.integer({ min: 1, max: max * 10 }).map((tenths) => tenths / 10);
    const parcelArbitrary = fc
      .record({
        lengthIn: createMeasurementArbitrary(129),
        widthIn: createMeasurementArbitrary(40),
        heightIn: createMeasurementArbitrary(30),
        weightOz: createMeasurementArbitrary(70 * 16),
        isGroundOnly: fc.boolean(),
      })
      .filter((parcel) => parcelSchema.safeParse(parcel).success);
    const ratesSchema = rateSchema.array();
    fc.assert(
      fc.property(parcelArbitrary, fc.integer({ min: 1, max: 9 }), (parcel, zone) => {
        const rates = ratesSchema.parse(calculateRates(parcel, zone));
        expect(rates.map(({ id }) => id)).toContain('ground_advantage');
        expect(rates).toEqual(rates.toSorted((left, right) => left.priceCents - right.priceCents));
      }),
      { seed: 123, numRuns: 2000 },
    );
  });
});
