import { createNameKey } from '../text';
import { IMPORT_FIELD_LABELS, IMPORT_FIELDS, type ImportField } from './importFields';

/** In order of preference. A synonym that ends in `?` applies only if the column's values fit. */
const HEADER_SYNONYMS: Record<ImportField, string> = {
  name: `object name, item name, product name, paint name, model name, miniature name, mini name,
    unit name, kit name, figure name, title, book title, game title, puzzle title, puzzle name,
    book name, nom, nombre, nome, naam, namn, nazwa, titel, titre, titulo, titolo, bezeichnung,
    paint?, miniature?, mini?, unit?, model?, figure?, kit?, item?, product?, book?, puzzle?,
    paints?, miniatures?, minis?, units?, models?, items?, books?, puzzles?, board game?,
    board games?, game name, game?, games?, spiel?, jeu?, juego?, color name, color?, farbe?,
    warscroll?, datasheet?, description?`,
  category: 'item category?, type?, item type?, product type?, kind?, kategorie?, categorie?',
  quantity: `qty, count, quantity owned, qty owned, num owned, number owned, no owned, amount owned,
    owned quantity, owned qty, owned count, quantity on hand, qty on hand, number of copies,
    copies, model count, number of models, no of models, num models, on hand?, in stock?, stock?,
    models?, minis?, units?, bottles?, pots?, amount?, anzahl, menge, quantite, cantidad, aantal`,
  brand: `manufacturer, maker, make, company, brand name, paint brand, mfr, mfg, producer, marke,
    hersteller, marque, marca, merk`,
  line: `product line, paint line, range, paint range, paint class, series, set name, set?,
    paint type, origin?, collection?, gamme, serie`,
  colorHex: 'hex, hex code, hex color, hex value, html color, rgb?, color?, color code?, swatch?',
  colorName: 'color?, colors?, farbe?, couleur?',
  capacity: 'bottle size, pot size, volume?, size?',
  edition: 'version nickname, version, printing, ausgabe, auflage',
  system: 'system, game?, game name, ruleset, rpg system',
  publisher: 'publishers, version publishers, published by, verlag, editeur, editorial',
  faction: 'faction name, allegiance, fraktion',
  army: 'army name, warband, force, armee',
  productCode: `sku, code, paint code, item code, item number, item no, product number, part number,
    part no, catalog number, catalogue number, cat no, paint number, model number, stock number,
    reference, ref, color code, artikelnummer`,
  barcode: 'ean, ean13, upc, gtin, isbn13, ean isbn13, isbn, isbn10, upc isbn10, isbn uid',
  storageLocation: 'location, storage, inv location, stored in, shelf, lagerort, standort',
  ownershipStatus: 'ownership status, ownership, status?, state?, list?, collection status?',
  isOwned: 'owned, own, is owned, have, have it, got, in collection, owned copies, in stock',
  isWishlisted: 'wishlist, on wishlist, wishlisted, want, wanted, want to buy, to buy',
  wasOwned: 'previously owned, prev owned, sold?',
  paintingStage: `painting status, paint status, painting state, paint state, paint stage,
    build status, stage?, state?, status?, progress?, painting?, painted?`,
  unassembled: 'unbuilt, on sprue, not assembled, unassembled count',
  assembled: 'built, assembled count, num assembled, qty assembled, num built',
  primed: 'undercoated, primed count, num primed, qty primed',
  painted: `fully painted, is painted, painted count, num painted, number painted, qty painted,
    painted quantity, models painted`,
  condition: 'condition text, item condition, box condition, zustand, etat, state?, status?',
  openedOn: 'opened on, opened, opened date, open date, opened at',
  unitPrice: `purchase price, paid?, amount paid, unit price, price each, unit cost, cost each, cost,
    price, preis, kaufpreis, prix, precio, prezzo, prijs`,
  totalPrice: 'total price, total cost, total spent',
  currencyCode: 'currency code, pp currency, wahrung, devise',
  notes: `note, comment, comments, private comment, private notes, wishlist comment, remarks,
    description, notizen, bemerkung, kommentar, commentaire, notas`,
  source: 'source?',
  id: 'id?, item id?',
};

export interface HeaderSynonym {
  key: string;
  requiresValueCheck: boolean;
}

function createSynonymKey(text: string): string {
  return createNameKey(text).replace('colour', 'color');
}

export const SYNONYMS_BY_FIELD = new Map<ImportField, HeaderSynonym[]>(
  IMPORT_FIELDS.map((field) => [
    field,
    [IMPORT_FIELD_LABELS[field], ...HEADER_SYNONYMS[field].split(',')].map((synonym) => ({
      key: createSynonymKey(synonym),
      requiresValueCheck: synonym.endsWith('?'),
    })),
  ]),
);

const KNOWN_KEYS = new Set([...SYNONYMS_BY_FIELD.values()].flat().map(({ key }) => key));
const UNIT_PATTERN = /[([][^()[\]]*[)\]]|[ _](usd|eur|gbp|cad|aud)$/gi;

/** Ignores case, punctuation and a unit: `Price (USD)` has the key `price`. */
export function createHeaderKey(header: string): string {
  const key = createSynonymKey(header);
  return KNOWN_KEYS.has(key) ? key : createSynonymKey(header.replace(UNIT_PATTERN, ''));
}

export function isKnownHeader(header: string): boolean {
  return KNOWN_KEYS.has(createHeaderKey(header));
}

export function isHeaderOfField(header: string, field: ImportField): boolean {
  const headerKey = createHeaderKey(header);
  return SYNONYMS_BY_FIELD.get(field)?.some(({ key }) => key === headerKey) ?? false;
}
