import Papa from 'papaparse';
import type { CatalogEntry } from './catalogEntry';
import { CATALOG_ROW_SCHEMAS, type CatalogFileName } from './catalogRowSchemas';

export interface ParsedCatalogFile {
  entries: CatalogEntry[];
  /** `lineNumber` is the 1-based line on which the row starts. */
  rejectedRows: { lineNumber: number; reason: string }[];
}

export function parseCatalogFile(fileName: CatalogFileName, csvText: string): ParsedCatalogFile {
  const { data: rows, errors } = Papa.parse<string[]>(csvText, { delimiter: ',' });
  const syntaxErrors = new Map(errors.map((error) => [error.row, error.message]));
  const [columnNames = []] = rows;
  const parsedFile: ParsedCatalogFile = { entries: [], rejectedRows: [] };

  /** Returns the entry, or the reason for rejecting the row. */
  const parseRow = (cells: string[]): CatalogEntry | string => {
    if (cells.length !== columnNames.length) {
      return `Expected ${columnNames.length} cells, received ${cells.length}`;
    }
    const row = Object.fromEntries(columnNames.map((name, index) => [name, cells[index]]));
    const result = CATALOG_ROW_SCHEMAS[fileName].safeParse(row);
    return result.success
      ? result.data
      : result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  };

  let lineNumber = 1;
  rows.forEach((cells, rowIndex) => {
    const rowText = cells.join('');
    if (rowIndex > 0 && rowText.trim() !== '') {
      const outcome = syntaxErrors.get(rowIndex) ?? parseRow(cells);
      if (typeof outcome === 'string')
        parsedFile.rejectedRows.push({ lineNumber, reason: outcome });
      else parsedFile.entries.push(outcome);
    }
    lineNumber += rowText.split('\n').length;
  });
  return parsedFile;
}
