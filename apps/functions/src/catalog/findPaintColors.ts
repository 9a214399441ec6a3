import {
  createNameKey,
  findPaintBrand,
  findPaintLine,
  getOrCreate,
  normalizePaintBrand,
} from '@shelfwyrm/logic';
import type { CallableRequest } from '@shelfwyrm/types';
import type { CallableHandler } from '../runtime/context';
import { createProductCodeKey, type Catalog } from './catalog';

type PaintQuery = CallableRequest<'findPaintColors'>['paints'][number];
/** Normalized fields. An empty string is unknown. */
type PaintKeys = Record<'brand' | 'line' | 'name' | 'code', string>;
type IndexedPaint = PaintKeys & { colorHex: string | null };
type PaintIndex = Map<string, IndexedPaint[]>;

const indexesByCatalog = new WeakMap<Catalog, PaintIndex>();

function createPaintKeys({ brand, line, name, productCode }: PaintQuery): PaintKeys {
  const knownBrand = findPaintBrand(brand ?? '');
  const knownLine = knownBrand && findPaintLine(knownBrand, line ?? '');
  return {
    brand: createNameKey(normalizePaintBrand(brand ?? '')),
    line: createNameKey(knownLine?.name ?? line ?? ''),
    name: createNameKey(name).replaceAll('gray', 'grey'),
    code: createProductCodeKey(productCode ?? ''),
  };
}

function createIndexKey(paint: PaintKeys, field: 'name' | 'code'): string {
  return `${paint.brand} ${field} ${paint[field]}`;
}

function createPaintIndex({ entries }: Catalog): PaintIndex {
  const index: PaintIndex = new Map();
  for (const { fields } of entries) {
    if (fields.category !== 'paint') continue;
    const paint = { ...createPaintKeys(fields), colorHex: fields.colorHex };
    for (const field of ['name', 'code'] as const) {
      if (!paint.brand || !paint[field]) continue;
      getOrCreate(index, createIndexKey(paint, field), (): IndexedPaint[] => []).push(paint);
    }
  }
  return index;
}

function countDistinct(paints: readonly IndexedPaint[], field: keyof IndexedPaint): number {
  return new Set(paints.map((paint) => paint[field]).filter(Boolean)).size;
}

/** Returns a color only if `paints` are rows of one product, or all have the same color. */
function selectColor(
  paints: readonly IndexedPaint[],
  identityFields: (keyof PaintKeys)[],
): string | null {
  const colorHex = paints.find((paint) => paint.colorHex)?.colorHex ?? null;
  const isUnambiguous =
    identityFields.every((field) => countDistinct(paints, field) <= 1) ||
    paints.every((paint) => paint.colorHex === colorHex);
  return isUnambiguous ? colorHex : null;
}

/** Returns the `paints` that share `field` with `query`, or all of them if none does. */
function preferMatches(
  paints: IndexedPaint[],
  query: PaintKeys,
  field: keyof PaintKeys,
): IndexedPaint[] {
  const matches = paints.filter((paint) => query[field] && paint[field] === query[field]);
  return matches.length > 0 ? matches : paints;
}

function findColor(index: PaintIndex, query: PaintKeys): string | null {
  const codeMatches = index.get(createIndexKey(query, 'code')) ?? [];
  const nameMatches = index.get(createIndexKey(query, 'name')) ?? [];
  // Catalogs omit the brand's code prefix: "046" for "MPA-046".
  const suffixMatches = nameMatches.filter(
    ({ code }) =>
      code && query.code.endsWith(code) && !/\d/.test(query.code.slice(0, -code.length)),
  );
  const lineMatches = nameMatches.filter(
    // Sheets abbreviate lines: "Air" for "Warpaints Air".
    ({ line }) => line.includes(query.line) || query.line.includes(line),
  );
  return (
    selectColor(preferMatches(preferMatches(codeMatches, query, 'name'), query, 'line'), [
      'name',
    ]) ??
    selectColor(suffixMatches, ['line']) ??
    selectColor(preferMatches(lineMatches, query, 'line'), ['line', 'code'])
  );
}

export const findPaintColors: CallableHandler<'findPaintColors'> = async (context, { paints }) => {
  const index = getOrCreate(indexesByCatalog, await context.loadCatalog(), createPaintIndex);
  return { colorHexes: paints.map((paint) => findColor(index, createPaintKeys(paint))) };
};
