import { createTestItem, readLiveItems } from '../support/items';
import { expect, test } from './support/fixtures';
import { chooseOption, chooseOptionBySearch } from './support/flows';
import { confirmImport, exportInventory, previewImport } from './support/importExport';

const PAINTS_CSV =
  'Brand;Line;Paint;Quantity\nCitadel;Base;Mephiston Red;2\nCitadel;Shade;Nuln Oil;lots\nCitadel;Base;Macragge Blue;1\n';

test('previews a file, imports it with catalog colors, and finds nothing new the second time', async ({
  startUser,
}) => {
  const user = await startUser();
  await previewImport(user, PAINTS_CSV);
  await expect(user.getText('Row 3 · Quantity')).toBeVisible();
  await confirmImport(user, 2);
  await user.tap('Done');
  await expect
    .poll(() => readLiveItems(user.userId))
    .toMatchObject([
      { name: 'Mephiston Red', quantity: 2, colorHex: expect.stringMatching(/^#/) },
      { name: 'Macragge Blue' },
    ]);

  await previewImport(user, PAINTS_CSV);
  await expect(user.getFact('Already in your Hoard')).toContainText('2');
  await expect(user.getControl('button', 'Import 0 items')).toBeDisabled();
});

test('imports offline and undoes additions, updates and new armies', async ({ startUser }) => {
  const user = await startUser({
    items: [createTestItem('Archers', { quantity: 5, notes: 'Kept' })],
  });
  await expect(user.getText('Archers')).toBeVisible();
  await previewImport(user, 'Unit,Qty,Army\nArchers,10,Vanguard\nKnights,3,Vanguard\n');
  await user.setOffline(true);
  await expect(user.getFact('To update')).toContainText('1');
  await confirmImport(user, 2);
  await user.tap('Undo import');

  await expect(user.getControl('button', /^Archers.*Quantity 5/)).toBeVisible();
  await user.setOffline(false);
  await expect(user.getText('1 item')).toBeVisible();
  expect(await readLiveItems(user.userId)).toMatchObject([
    { quantity: 5, notes: 'Kept', armyId: null },
  ]);
  await user.tap('Armies');
  await expect(user.getText('Muster your first army')).toBeVisible();
});

test('lets the user correct the mapping and the category, and asks for the date order', async ({
  startUser,
}) => {
  const user = await startUser();
  await previewImport(
    user,
    'Name,Xyz,Opened\nClippers,Drawer 2,03/04/2026\nFile,Drawer 3,05/06/2026\n',
  );
  await expect(user.getControl('button', /^Import \d/)).toBeDisabled();
  await chooseOption(user, 'Date order', /^Day first/);
  await user.tap('Columns and category', 'radio');
  await chooseOption(user, 'Category', 'Tool');
  await chooseOptionBySearch(user, 'Xyz', 'Notes');
  await confirmImport(user, 2);
  await expect
    .poll(() => readLiveItems(user.userId))
    .toMatchObject([
      { category: 'tool', notes: 'Xyz: Drawer 2', openedOn: '2026-04-03' },
      { openedOn: '2026-06-05' },
    ]);
});

test('says how to save another file type as CSV', async ({ startUser }) => {
  const user = await startUser();
  await previewImport(user, [0x50, 0x4b, 0x03, 0x04, 0xff, 0x00], 'collection.xlsx');
  await expect(user.page.getByRole('alert')).toContainText('CSV UTF-8');
});

test('exports a file that another account imports unchanged', async ({ startUser }) => {
  const items = [
    createTestItem('=1+1', { notes: 'A comma, a "quote"\nand a newline' }),
    createTestItem('Zealots', { ownershipStatus: 'wishlist' }),
  ];
  const [exporter, importer] = await Promise.all([startUser({ items }), startUser()]);
  await expect(exporter.getText('=1+1')).toBeVisible();
  const csv = await exportInventory(exporter);
  expect(csv).not.toMatch(/(^|,)"?=1\+1/m);

  await previewImport(importer, csv);
  await confirmImport(importer, 2);
  await expect.poll(() => readLiveItems(importer.userId)).toMatchObject(items);
});
