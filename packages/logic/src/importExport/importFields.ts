import { SHORT_TEXT_FIELDS } from '@shelfwyrm/types';

/** The labels are also the headers of an export, so each is a header synonym of its field. */
export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  category: 'Category',
  quantity: 'Quantity',
  brand: 'Brand',
  line: 'Line',
  colorHex: 'Colour hex',
  colorName: 'Colour name',
  capacity: 'Capacity',
  edition: 'Edition',
  system: 'Game system',
  publisher: 'Publisher',
  faction: 'Faction',
  army: 'Army',
  productCode: 'Product code',
  barcode: 'Barcode',
  storageLocation: 'Storage location',
  ownershipStatus: 'Owned or wishlist',
  isOwned: 'Owned (yes/no)',
  isWishlisted: 'Wishlist (yes/no)',
  wasOwned: 'Previously owned (yes/no)',
  paintingStage: 'Painting stage',
  unassembled: 'Unassembled',
  assembled: 'Assembled',
  primed: 'Primed',
  painted: 'Painted',
  condition: 'Condition',
  openedOn: 'Date opened',
  unitPrice: 'Price paid',
  totalPrice: 'Total paid',
  currencyCode: 'Currency',
  notes: 'Notes',
  source: 'Entry method',
  id: 'Shelfwyrm ID',
} satisfies Record<string, string>;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** The item fields that are copied verbatim. */
export const TEXT_FIELDS = ['name', ...SHORT_TEXT_FIELDS] as const;
