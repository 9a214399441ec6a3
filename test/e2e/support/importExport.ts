import { readFile } from 'node:fs/promises';
import { openMenuItem } from './flows';

export async function previewImport(device, contents, name = 'collection.csv') {
  await openMenuItem(device, 'Import from a file');
  await device.chooseFiles('Choose a file', {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(contents),
  });
}

export async function confirmImport(device, itemCount) {
  await device.tap(`Import ${itemCount} items`);
  await device.getText(`Imported ${itemCount} items`).waitFor();
}

export async function exportInventory(device) {
  const download = device.page.waitForEvent('download');
  await openMenuItem(device, 'Export as CSV');
  return readFile(await (await download).path(), 'utf8');
}
