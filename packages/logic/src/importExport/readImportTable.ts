import { LIMITS } from '@shelfwyrm/types';
import { parseCsvRows, selectDataRows, type CsvRow } from '../csv';
import { decodeCellText } from './cellText';
import { findHeader, MIN_KNOWN_HEADER_COUNT } from './findHeader';
import { ImportError } from './ImportError';
import type { ImportRow, ImportTable, RowNote } from './importTypes';

const SAVE_AS_CSV_MESSAGE =
  'This file isn’t a CSV that Shelfwyrm can read. Open it in your spreadsheet app, choose Save As or Export, pick “CSV UTF-8”, and import that file.';
const EMPTY_FILE_MESSAGE =
  'This file has no items. It needs a row of headings, then one row per item.';
/** The start of a ZIP archive (XLSX, ODS, Numbers), PDF, RTF, JSON, XML or HTML file. */
const OTHER_FORMAT_PATTERN =
  /^(PK[^\t\n\r -\uffff]|%PDF-|\{\s*["}\\]|\[\s*[[\]{"]|<[?!]|<[a-z][\w:-]*(\s[^>]*=|>\s*<))/i;
const SIGNATURE_LENGTH = 128;
/** Allows for title rows and repeated headers, which do not count toward the limit. */
const MAX_PARSED_ROW_COUNT = LIMITS.importRowCount + 10_000;

function decodeFile(bytes: Uint8Array): string {
  if (bytes.length > LIMITS.importBytes) {
    throw new ImportError(
      `File exceeds importBytes: byteCount=${bytes.length}`,
      `This file is larger than ${LIMITS.importBytes / 2 ** 20} MB. Split it into smaller files and import each one.`,
    );
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError(`UTF-8 decoding failed: ${String(error)}`, SAVE_AS_CSV_MESSAGE);
  }
}

function isDataRow({ cells }: CsvRow): boolean {
  const hasCell = (pattern: RegExp): boolean => cells.some((cell) => pattern.test(cell.trim()));
  return hasCell(/^\d{1,3}([.,]\d+)?$/) && !hasCell(/(name|title)$/i);
}

function addRowNumbers(rows: readonly CsvRow[]): (CsvRow & ImportRow)[] {
  let lineBreakCount = 0;
  return rows.map(({ cells, lineNumber, syntaxError }) => {
    const rowNumber = lineNumber - lineBreakCount;
    for (const cell of cells) {
      if (cell.includes('\n')) lineBreakCount += cell.split('\n').length - 1;
    }
    return { cells, lineNumber, syntaxError, rowNumber };
  });
}

/** Omits trailing columns that have neither a header nor a value. */
function listColumns(header: CsvRow, rows: readonly ImportRow[]): ImportTable['columns'] {
  const columns = header.cells.map((cell) => ({ header: decodeCellText(cell), sample: '' }));
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      const column = columns[index];
      if (cell && column?.sample === '') column.sample = decodeCellText(cell);
    });
  }
  while (columns.at(-1)?.header === '' && columns.at(-1)?.sample === '') columns.pop();
  return columns.map((column, index) => ({
    ...column,
    header: column.header || `Column ${index + 1}`,
  }));
}

/** Parses a UTF-8 CSV or TSV file. Throws `ImportError` if it is unreadable or exceeds a limit. */
export function readImportTable(bytes: Uint8Array): ImportTable {
  const csvText = decodeFile(bytes);
  const signature = csvText.trimStart().slice(0, SIGNATURE_LENGTH);
  if (OTHER_FORMAT_PATTERN.test(signature) || /^[^\r\n]*\0/.test(signature)) {
    throw new ImportError('File content is not delimited text', SAVE_AS_CSV_MESSAGE);
  }
  const candidate = findHeader(csvText);
  if (!candidate) throw new ImportError('File has no rows', EMPTY_FILE_MESSAGE);

  const { header, delimiter, knownHeaderCount } = candidate;
  const isRecognized = knownHeaderCount >= MIN_KNOWN_HEADER_COUNT;
  if (!isRecognized && isDataRow(header)) {
    throw new ImportError(
      `Header row contains a number: lineNumber=${header.lineNumber}`,
      'This file has no headings. Add a first row that names each column, such as Name, Brand and Quantity.',
    );
  }

  const parsedRows = addRowNumbers(parseCsvRows(csvText, delimiter, MAX_PARSED_ROW_COUNT));
  const malformedRow = parsedRows.find(({ syntaxError }) => syntaxError);
  if (malformedRow) {
    throw new ImportError(
      `${malformedRow.syntaxError}: lineNumber=${malformedRow.lineNumber}`,
      `Row ${malformedRow.rowNumber} has a misplaced quotation mark (") or is far too long. Fix that row and import the file again.`,
    );
  }
  const rows = selectDataRows(parsedRows, header);
  if (rows.length === 0) throw new ImportError('File has no data rows', EMPTY_FILE_MESSAGE);
  if (rows.length > LIMITS.importRowCount || parsedRows.length >= MAX_PARSED_ROW_COUNT) {
    throw new ImportError(
      `File exceeds importRowCount=${LIMITS.importRowCount}`,
      `This file has more than ${LIMITS.importRowCount.toLocaleString('en-US')} rows. Split it into smaller files and import each one.`,
    );
  }

  const notices: RowNote[] = [];
  if (
    knownHeaderCount === 0 ||
    (!isRecognized && header.lineNumber !== parsedRows[0]?.lineNumber)
  ) {
    const reason = 'This row was read as the column headings. Only the rows below it are imported.';
    notices.push({
      rowNumber: header.lineNumber,
      name: decodeCellText(header.cells[0]),
      field: null,
      reason,
    });
  }
  return { columns: listColumns(header, rows), rowCount: rows.length, rows, notices };
}
