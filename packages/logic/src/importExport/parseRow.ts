import type { ItemContent } from '@shelfwyrm/types';
import { countUsedCells } from '../csv';
import { getOrCreate } from '../getOrCreate';
import { countModels } from '../stageCounts';
import { decodeCellText, encodeCellText } from './cellText';
import { isHeaderOfField } from './headerSynonyms';
import { TEXT_FIELDS } from './importFields';
import { readOwnershipStatus, readQuantity } from './readOwnership';
import { readPrice } from './readPrice';
import { readProgress, type PaintingProgress } from './readProgress';
import type { RowReader } from './RowReader';
import type { MappedColumn } from './TableReader';
import { parseCategory, parseColorHex, parseCondition, parseSource } from './valueSynonyms';

const TOTAL_ROW_PATTERN = /^((grand |sub-?)?totals?|sum):?$/i;
/** A spreadsheet's rendering of a long code, which has lost digits: `5.01192E+12`. */
const EXPONENT_PATTERN = /^\d[.,]\d+E\+\d+$/i;

export interface ParsedRow {
  reader: RowReader;
  /** Empty if the row has none. */
  id: string;
  /** Empty if the row has none. */
  armyName: string;
  /** Only the fields for which the row has a value. */
  values: Partial<ItemContent> & Pick<ItemContent, 'name'>;
  progress: PaintingProgress | undefined;
}

const notePrefixesByColumn = new WeakMap<MappedColumn, string>();

function createNotePrefix({ header }: MappedColumn): string {
  return isHeaderOfField(header, 'notes') ? '' : `${header}: `;
}

function readNotes({ table, row }: RowReader): string | undefined {
  const lines = table.getColumns('notes').map((column) => {
    const text = decodeCellText(row.cells[column.index]);
    return text && getOrCreate(notePrefixesByColumn, column, createNotePrefix) + text;
  });
  return lines.filter(Boolean).join('\n') || undefined;
}

function isTruncatedCode({ row }: RowReader, text: string): boolean {
  return EXPONENT_PATTERN.test(text) && !row.cells.includes(encodeCellText(text));
}

function readTextValues(reader: RowReader): ParsedRow['values'] {
  const values: ParsedRow['values'] = { name: '' };
  for (const field of TEXT_FIELDS) {
    const text = reader.getText(field);
    if ((field === 'barcode' || field === 'productCode') && isTruncatedCode(reader, text)) {
      reader.addNotice(field, 'was left out, because a spreadsheet cut off its digits.');
    } else if (text) {
      values[field] = text;
    }
  }
  return values;
}

/** The result is incomplete if `reader.rejection` is set afterwards. */
export function parseRow(reader: RowReader): ParsedRow {
  const id = reader.getText('id');
  const values = readTextValues(reader);
  if (countUsedCells(reader.row.cells) > reader.table.columnCount) {
    reader.rejectRow(
      null,
      'This row has more cells than there are headings. Put quotation marks around any value that contains the separator.',
    );
  }
  if (!values.name) reader.rejectRow('name', 'This row has no name.');
  if (!id && TOTAL_ROW_PATTERN.test(values.name))
    reader.rejectRow('name', 'This looks like a total, not an item.');

  const quantity = readQuantity(reader);
  const ownershipStatus = readOwnershipStatus(reader, quantity);
  const progress = readProgress(reader, quantity);
  if (typeof progress === 'object' && countModels(progress) > (quantity ?? Infinity)) {
    reader.addNotice('quantity', 'is less than the painting counts, so those were reduced to fit.');
  }
  const { pricePaidCents, currencyCode } = readPrice(reader, quantity);
  const typedValues: Partial<ItemContent> = {
    // Other apps count owned units, so their wishlist rows have a quantity of 0.
    quantity: !id && ownershipStatus === 'wishlist' ? quantity || undefined : quantity,
    ownershipStatus,
    pricePaidCents,
    currencyCode,
    category: reader.readValue('category', parseCategory),
    condition: reader.readValue('condition', parseCondition),
    source: reader.readValue('source', parseSource),
    colorHex: reader.readValue('colorHex', parseColorHex, 'a hex code like #9A1115'),
    openedOn: reader.readDate('openedOn'),
    notes: readNotes(reader),
  };
  const definedValues: Record<string, unknown> = values;
  for (const key of Object.keys(typedValues) as (keyof ItemContent)[]) {
    if (typedValues[key] !== undefined) definedValues[key] = typedValues[key];
  }
  return { reader, id, armyName: reader.getText('army'), values, progress };
}
