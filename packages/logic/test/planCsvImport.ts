import { planImport, readImportTable, suggestImportOptions } from '../src';

export function readCsv(csvText) {
  return readImportTable(new TextEncoder().encode(csvText));
}

export function planCsvImport(csvText, { items = [], armies = [], ...options } = {}) {
  const table = readCsv(csvText);
  return planImport(
    table,
    { ...suggestImportOptions(table, 'USD'), ...options },
    { items, armies },
  );
}

export function importContents(csvText, options = {}) {
  return planCsvImport(csvText, options).additions.map(({ content }) => content);
}
