import { categorySchema, conditionSchema, itemContentSchema, LIMITS } from '@shelfwyrm/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { exportItemsToCsv, parseCsvRows, resizeStageCounts } from '../src';
import { TEXT_FIELDS } from '../src/importExport/importFields';
import { createTestItem } from './createTestItem';
import { importContents, planCsvImport } from './planCsvImport';

const ARMIES = ['=Host', 'Guard, 2nd', 'GUARD, 2nd'].map((name, index) => ({
  id: `army-${index}`,
  name,
  deletedAt: null,
}));
const FRAGMENTS = [
  ...`=+-@'",;|\t\n é龍🐉`,
  '011',
  '70.950',
  'N/A',
  'Total',
  'Name',
  '="1"',
  '5.01E+12',
];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 4 })
  .map((text) => text.trim())
  .filter(Boolean);
const countArbitrary = fc.oneof(fc.nat(3), fc.nat(LIMITS.quantity));
const itemArbitrary = fc
  .record({
    ...Object.fromEntries(
      [...TEXT_FIELDS, 'notes'].map((field) => [field, fc.option(textArbitrary)]),
    ),
    name: textArbitrary,
    category: fc.constantFrom(...categorySchema.options),
    condition: fc.constantFrom(...conditionSchema.options),
    ownershipStatus: fc.constantFrom('owned', 'wishlist'),
    source: fc.constantFrom('scan', 'manual'),
    colorHex: fc.option(fc.stringMatching(/^#[0-9A-Fa-f]{6}$/)),
    armyId: fc.constantFrom(null, ...ARMIES.map(({ id }) => id)),
    quantity: countArbitrary,
    stageCounts: fc.option(
      fc.record({
        unassembled: countArbitrary,
        assembled: countArbitrary,
        primed: countArbitrary,
        painted: countArbitrary,
      }),
    ),
    openedOn: fc.constantFrom(null, '2026-03-08', '1999-12-31', '2024-02-29'),
    pricePaidCents: fc.option(
      fc.oneof(fc.nat(2000), fc.integer({ min: 0, max: LIMITS.pricePaidCents })),
    ),
    currencyCode: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
  })
  .map((fields) =>
    createTestItem(fields.name, {
      ...fields,
      stageCounts: resizeStageCounts(fields.stageCounts, fields.quantity),
    }),
  );

describe('exportItemsToCsv', () => {
  it('writes formulas and codes as text, and reads them back unchanged', () => {
    const fields = { name: '=1+1', productCode: '70.950', notes: 'Thin, "twice"\nthen dry' };
    const csvText = exportItemsToCsv(
      [createTestItem('', fields), createTestItem('Moss', { deletedAt: 1 })],
      [],
    );
    expect(csvText).toMatch(/^\ufeffName,.*\r\n'=1\+1,.*"70\.950\t"/);
    expect(importContents(csvText)).toMatchObject([fields]);
  });

  it('round-trips every field, into the same account and into an empty one', () => {
    const property = fc.property(
      fc.array(itemArbitrary, { minLength: 1, maxLength: 5 }),
      (items) => {
        const csvText = exportItemsToCsv(items, ARMIES);
        const cells = parseCsvRows(csvText, ',').flatMap((row) => row.cells);
        expect(cells.filter((cell) => /^[=+\-@\s]/.test(cell))).toEqual([]);
        expect(planCsvImport(csvText, { items, armies: ARMIES }).unchangedCount).toBe(items.length);

        const { additions, notices } = planCsvImport(csvText);
        expect(notices).toEqual([]);
        expect(additions).toEqual(
          items.map((item, index) => ({
            rowNumber: index + 2,
            content: itemContentSchema.parse({ ...item, armyId: null }),
            newArmyName: ARMIES.find(({ id }) => id === item.armyId)?.name ?? null,
          })),
        );
        const copies = items.map((item) => ({ ...item, id: `copy-${item.id}` })).reverse();
        expect(planCsvImport(csvText, { items: copies, armies: ARMIES }).unchangedCount).toBe(
          items.length,
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
