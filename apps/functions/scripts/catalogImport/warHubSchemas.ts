import { findPaintBrand } from '@shelfwyrm/logic';
import { z } from 'zod';
import type { CatalogFileName } from '../../src/catalog/catalogRowSchemas';

/** `null` for a record that the catalog does not cover. */
export type ConvertedRecord = { fileName: CatalogFileName; row: Record<string, string> } | null;

const NON_PAINT_ROLES = ['applicator', 'tool'];
/** A release has only manufacturer slugs. Title case is wrong for these. */
const MANUFACTURERS_BY_SLUG = new Map([
  ['cmon', 'CMON'],
  ['four-ground', '4Ground'],
  ['icm', 'ICM'],
  ['ttcombat', 'TTCombat'],
]);

const optionalText = z.string().default('');
const textList = z.array(z.string()).default([]);
const recordSchema = z.object({ name: z.string(), ean: optionalText, additionalEans: textList });

function joinBarcodes(barcodes: string[]): string {
  return [...new Set(barcodes)].filter(Boolean).join(' ');
}

function formatManufacturer(slug: string): string {
  return (
    MANUFACTURERS_BY_SLUG.get(slug) ??
    findPaintBrand(slug)?.name ??
    slug.replaceAll('-', ' ').replace(/(?<=^| )[a-z]/g, (letter) => letter.toUpperCase())
  );
}

const paintSchema = recordSchema
  .extend({
    brand: z.string(),
    range: optionalText,
    productCode: optionalText,
    hex: optionalText,
    volumeMl: z.number().optional(),
    calculatedEans: textList,
    skus: z.array(z.object({ ean: optionalText })).default([]),
    status: optionalText,
    role: optionalText,
    /** Set only for paints that are not sold for models and miniatures. */
    madeFor: optionalText,
  })
  .transform((paint): ConvertedRecord => {
    if (paint.madeFor || NON_PAINT_ROLES.includes(paint.role)) return null;
    const barcodes = [paint.ean, ...paint.additionalEans, ...paint.skus.map(({ ean }) => ean)];
    return {
      fileName: 'paints.csv',
      row: {
        brand: paint.brand,
        line: paint.range,
        name: paint.name,
        code: paint.productCode,
        colorHex: paint.hex.toUpperCase(),
        capacityMl: String(paint.volumeMl ?? ''),
        barcodes: joinBarcodes(barcodes.filter((ean) => !paint.calculatedEans.includes(ean))),
        calculatedBarcodes: joinBarcodes(paint.calculatedEans),
        isDiscontinued: paint.status === 'discontinued' ? '1' : '',
      },
    };
  });

const productSchema = recordSchema
  .extend({
    manufacturer: z.string().transform(formatManufacturer),
    category: z.string().nullish(),
    gameSystems: textList.nullable(),
    faction: optionalText,
    /** A bundle repeats the barcode of the product that it contains. */
    bundleOf: optionalText,
  })
  .transform(({ name, manufacturer, faction, ...product }): ConvertedRecord => {
    if (product.bundleOf) return null;
    const barcodes = joinBarcodes([product.ean, ...product.additionalEans]);
    const system = product.gameSystems?.[0] ?? '';
    switch (product.category) {
      case 'miniatures':
      case 'terrain':
        return {
          fileName: 'miniatures.csv',
          row: { system, faction, name, manufacturer, barcodes },
        };
      case 'book':
        return {
          fileName: 'books.csv',
          row: { title: name, system, publisher: manufacturer, isbn: barcodes },
        };
      case 'board-game':
        return { fileName: 'board-games.csv', row: { name, publisher: manufacturer, barcodes } };
      default:
        return null;
    }
  });

/** The release file `<key>.json` lists its records under `<key>`. Unknown fields are ignored. */
export const WARHUB_RECORD_SCHEMAS = { paints: paintSchema, products: productSchema };
