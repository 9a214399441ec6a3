import { LIMITS } from '@shelfwyrm/types';
import { describe, expect, it } from 'vitest';
import { readImportTable, suggestImportOptions } from '../src';
import { importContents, planCsvImport, readCsv } from './planCsvImport';

const PAINTS_CSV = 'Brand,Paint Name,Count\nAcme,Écru,2\nAcme,Moss,1\n';

function expectImportError(task, expectedMessage) {
  expect(task).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining(expectedMessage) }),
  );
}

describe('readImportTable', () => {
  it.each([
    ['semicolons', PAINTS_CSV.replaceAll(',', ';')],
    ['tabs', PAINTS_CSV.replaceAll(',', '\t')],
    ['a separator hint', `sep=;\n${PAINTS_CSV.replaceAll(',', ';')}`],
    ['a BOM and CRLF', `\ufeff${PAINTS_CSV.replaceAll('\n', '\r\n')}`],
    ['empty rows', PAINTS_CSV.replaceAll('\n', '\n,,\n\n')],
    ['title rows', `Paints,,\nName:,Sam,\n\n${PAINTS_CSV}`],
    ['other header spellings', PAINTS_CSV.replace('Paint Name', ' PAINT_NAME ')],
    ['a repeated header', `${PAINTS_CSV}Brand,Paint Name,Count`],
    ['a total row', `${PAINTS_CSV},Total,3`],
  ])('reads a file with %s', (_, csvText) => {
    expect(importContents(csvText)).toMatchObject([
      { category: 'paint', brand: 'Acme', name: 'Écru', quantity: 2 },
      { name: 'Moss', quantity: 1 },
    ]);
  });

  it.each([
    ['', 'no items'],
    ['Name,Brand\n', 'no items'],
    ['Moss,Acme,2\nRust,Acme,1', 'no headings'],
    ['Name,Notes\nMoss,"open\nRust,', 'Row 2 has a misplaced quotation mark'],
    ['PK\x03\x04xl/workbook.xml', 'CSV UTF-8'],
    ['%PDF-1.7\n1 0 obj', 'CSV UTF-8'],
    ['[\n{"name":"Moss"}]', 'CSV UTF-8'],
    ['<?xml version="1.0"?>\n<items/>', 'CSV UTF-8'],
  ])('rejects %j', (csvText, expectedMessage) => {
    expectImportError(() => readCsv(csvText), expectedMessage);
  });

  it.each(['latin1', 'utf16le'])('rejects %s', (encoding) => {
    expectImportError(() => readImportTable(Buffer.from(PAINTS_CSV, encoding)), 'CSV UTF-8');
  });

  it('enforces the size and row limits', () => {
    const csvText = `Name\n${'a\n'.repeat(LIMITS.importRowCount)}`;
    expect(readCsv(csvText).rowCount).toBe(LIMITS.importRowCount);
    expectImportError(() => readCsv(`${csvText}a`), '100,000 rows');
    expectImportError(() => readImportTable(new Uint8Array(LIMITS.importBytes + 1)), '25 MB');
  });

  it('opens a sheet with unknown headers for manual mapping', () => {
    const csvText = 'Kokoelma\nEsine;Kpl\nSammal, tumma;2\nRuoste;3';
    expect(readCsv(csvText).columns).toEqual([
      { header: 'Esine', sample: 'Sammal, tumma' },
      { header: 'Kpl', sample: '2' },
    ]);
    expectImportError(() => planCsvImport(csvText), 'Choose the column');
    expect(importContents(csvText, { mapping: ['name', 'quantity'] })).toMatchObject([
      { quantity: 2 },
      { quantity: 3 },
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rejectedRows } = planCsvImport('Name,Notes\nMoss,"a\nb"\n\n,c');
    expect(rejectedRows).toMatchObject([{ rowNumber: 4, field: 'name' }]);
  });
});

describe('suggestImportOptions', () => {
  it.each([
    ['objectname,own,numowned\nAtlas,1,9000', 'board_game', ['name', 'isOwned', null]],
    ['model_name,num_owned,Size\nOgre,3,large', 'miniature', ['name', 'quantity', null]],
    ['Game,Players,Category\nAtlas,4,Abstract', 'board_game', ['name', null, null]],
    [
      'Game,Unit,Source,Status\nAoS,Ogre,Gift,Primed',
      'miniature',
      ['system', 'name', null, 'paintingStage'],
    ],
    ['Game,Faction\nAoS,Ogres', 'miniature', ['system', 'faction']],
    ['Name,Color,Type\nMoss,#204020,Layer', 'paint', ['name', 'colorHex', 'line']],
    ['Brand,Colour,Opened\nVallejo,Moss,yes', 'paint', ['brand', 'name', null]],
    [
      'Title,Author,ISBN,Status\nAtlas,Lee,0123,Wanted',
      'book',
      ['name', 'notes', 'barcode', 'ownershipStatus'],
    ],
    ['Title,Pages,0\nAtlas,300,', 'book', ['name', null, null]],
    ['Title,Brand\nHarbour,Ravensburger', 'puzzle', ['name', 'brand']],
  ])('maps %j', (csvText, category, mapping) => {
    expect(suggestImportOptions(readCsv(csvText), 'USD')).toMatchObject({ category, mapping });
  });
});
