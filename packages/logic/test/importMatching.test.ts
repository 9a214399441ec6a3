import { describe, expect, it } from 'vitest';
import { exportItemsToCsv } from '../src';
import { createTestItem } from './createTestItem';
import { importContents, planCsvImport } from './planCsvImport';

describe('planImport with existing items', () => {
  it('pairs repeated rows with their own items in any order', () => {
    const csvText = 'Unit,Qty,State\nPikemen,5,Primed\nPikemen,5,Done\nPikemen,5,Done\n🐉,1,Odd';
    const items = importContents(csvText)
      .map((content) => createTestItem(content.name, content))
      .reverse();
    expect(planCsvImport(csvText, { items })).toMatchObject({
      additions: [],
      updates: [],
      unchangedCount: 4,
    });
    expect(planCsvImport(`${csvText}\nPikemen,5,Done`, { items }).additions).toHaveLength(1);
  });

  it('adds only the 2 rows without ids that follow an export of 600', () => {
    const items = Array.from({ length: 600 }, (_, index) => createTestItem(`Paint ${index}`));
    const plan = planCsvImport(`${exportItemsToCsv(items, [])}Paint 1\r\nMoss`, { items });
    expect(plan).toMatchObject({
      additions: [{ rowNumber: 602 }, { rowNumber: 603 }],
      updates: [],
      unchangedCount: 600,
    });
  });

  it('adds a row that repeats the id of another row', () => {
    const item = createTestItem('Moss');
    const plan = planCsvImport(exportItemsToCsv([{ ...item, name: 'Rust' }, item], []), {
      items: [item],
    });
    expect(plan).toMatchObject({ additions: [{ content: { name: 'Rust' } }], unchangedCount: 1 });
  });

  it('keeps photos and the fields that the file lacks', () => {
    const fields = { brand: 'Acme', notes: 'Gift', condition: 'used', photoKeys: ['users/a/b'] };
    const stageCounts = { unassembled: 0, assembled: 0, primed: 0, painted: 1 };
    const item = createTestItem('Ogre', { ...fields, category: 'miniature', stageCounts });
    const { updates } = planCsvImport('Unit,Qty,Notes\nOgre,3,\nImp,1,New', { items: [item] });
    expect(updates).toMatchObject([
      {
        id: item.id,
        changedLabels: ['Quantity', 'Painting stage'],
        content: { ...fields, quantity: 3, stageCounts: { unassembled: 2, painted: 1 } },
      },
    ]);
    expect(updates[0].content).not.toHaveProperty('id');
  });

  it.each([
    ['brand and code', { name: 'Noir', brand: 'Vallejo', productCode: '70950' }, 0],
    ['barcode', { name: 'Noir', barcode: '0123456789012' }, 0],
    ['name', {}, 0],
    ['name but another brand', { brand: 'Acme' }, 1],
    ['name but another category', { category: 'book' }, 1],
    ['name but a tombstone', { deletedAt: 1 }, 1],
  ])('compares an item with the same %s', (_, fields, expectedAdditionCount) => {
    const items = [createTestItem('Black', fields)];
    const plan = planCsvImport('Paint,Brand,SKU,UPC\nBlack,Vallejo,70.950,123456789012', { items });
    expect(plan.additions).toHaveLength(expectedAdditionCount);
    expect(plan.updates).toHaveLength(1 - expectedAdditionCount);
  });

  it.each(['listedIn', 'tradeOfferId'])('rejects a lower quantity when %s is set', (field) => {
    const items = [createTestItem('Moss', { quantity: 3, [field]: 'other' })];
    expect(planCsvImport('Paint,Qty\nMoss,2', { items })).toMatchObject({
      updates: [],
      rejectedRows: [{ field: 'quantity' }],
    });
    expect(planCsvImport('Paint,Qty\nMoss,4', { items }).updates).toHaveLength(1);
  });

  it('moves a wishlist item to owned, but not the reverse', () => {
    const items = [createTestItem('Moss'), createTestItem('Rust', { ownershipStatus: 'wishlist' })];
    expect(planCsvImport('Paint,Status\nMoss,Wishlist\nRust,Owned', { items })).toMatchObject({
      updates: [{ content: { name: 'Rust', ownershipStatus: 'owned' } }],
      rejectedRows: [{ name: 'Moss' }],
    });
  });

  it('matches armies by name and unifies the spelling of a new one', () => {
    const armies = [
      { id: 'host', name: 'Iron Host', deletedAt: null },
      { id: 'guard', name: 'Guard', deletedAt: 1 },
    ];
    expect(
      planCsvImport('Unit,Army\nOgre,iron host\nImp,Guard\nElf,GUARD', { armies }).additions,
    ).toMatchObject([
      { content: { armyId: 'host' }, newArmyName: null },
      { content: { armyId: null }, newArmyName: 'Guard' },
      { newArmyName: 'Guard' },
    ]);
  });
});
