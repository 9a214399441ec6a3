import { createTestItem, readLiveItems } from '../support/items';
import { expect, test } from './support/fixtures';
import { openManualEditor, openScan, saveItem } from './support/flows';

const MEPHISTON_RED = createTestItem('Mephiston Red', {
  category: 'paint',
  brand: 'Citadel',
  line: 'Base',
  quantity: 2,
});

test('fills the fields from a catalog suggestion', async ({ startUser }) => {
  const user = await startUser();
  await openManualEditor(user);
  await user.fill('Name', 'nuln');
  await user.tap(/^Nuln Oil Citadel · Shade/);
  await saveItem(user);
  await expect(user.getFact('Line')).toContainText('Shade');
  await expect(user.getFact('Hex')).toContainText(/#[0-9A-F]{6}/);
});

test('offers to raise the quantity of a scanned paint that is already owned', async ({
  startUser,
}) => {
  const user = await startUser({ items: [MEPHISTON_RED] });
  await openScan(user);
  await user.tap('Capture');
  await expect(user.getText('You already own 2')).toBeVisible();
  await user.fill('Notes', 'Spare pot');
  await user.tap('Make it 3');
  await expect
    .poll(() => readLiveItems(user.userId))
    .toMatchObject([
      { quantity: 3, notes: 'Spare pot', capacity: '12 ml', photoKeys: [expect.any(String)] },
    ]);
});

test('matches a duplicate by product code, and keeps another line separate', async ({
  startUser,
}) => {
  const user = await startUser({
    items: [
      MEPHISTON_RED,
      createTestItem('Viking Grey', { category: 'paint', brand: 'Vallejo', productCode: '72.483' }),
    ],
  });
  await openManualEditor(user);
  await user.fill('Brand', 'Vallejo');
  await user.fill('Product code', '72.483');
  await user.fill('Name', 'Gris Vikingo');
  await expect(user.getControl('button', 'Make it 2')).toBeVisible();

  for (const [label, text] of Object.entries({
    Brand: 'Citadel',
    Line: 'Air',
    'Product code': '',
    Name: 'Mephiston Red',
  }))
    await user.fill(label, text);
  await expect(user.getText(/You already own/)).toBeHidden();
  await saveItem(user);
  await expect.poll(() => readLiveItems(user.userId)).toHaveLength(3);
});

test('keeps saved fields that a suggestion does not have', async ({ startUser }) => {
  const user = await startUser({
    items: [createTestItem('Settlers', { category: 'board_game', edition: '5th, signed' })],
  });
  await user.tap(/^Settlers/);
  await user.tap('Edit');
  await user.fill('Name', 'Wingspa');
  await user.tap(/^Wingspan Stonemaier/);
  await saveItem(user);
  await expect(user.getFact('Edition')).toContainText('5th, signed');
});
