import { createNameKey } from '../text';
import { INDIE_MINIATURE_BRANDS } from './indieMiniatureBrands';
import { MAJOR_MINIATURE_BRANDS } from './majorMiniatureBrands';
import type { PaintBrand, PaintLine } from './paintBrand';
import { SCALE_MODEL_BRANDS } from './scaleModelBrands';
import type { VocabularyTerm } from './term';

export const PAINT_BRANDS: readonly PaintBrand[] = [
  ...MAJOR_MINIATURE_BRANDS,
  ...INDIE_MINIATURE_BRANDS,
  ...SCALE_MODEL_BRANDS,
];

export function listSpellings(term: VocabularyTerm): string[] {
  return [term.name, ...term.aliases];
}

function indexBySpelling<Term extends VocabularyTerm>(terms: readonly Term[]): Map<string, Term> {
  return new Map(
    terms.flatMap((term) =>
      listSpellings(term).map((spelling) => [createNameKey(spelling), term] as const),
    ),
  );
}

const BRANDS_BY_KEY = indexBySpelling(PAINT_BRANDS);
const LINES_BY_BRAND = new Map(PAINT_BRANDS.map((brand) => [brand, indexBySpelling(brand.lines)]));

export function findPaintBrand(brandName: string): PaintBrand | undefined {
  return BRANDS_BY_KEY.get(createNameKey(brandName));
}

export function findPaintLine(brand: PaintBrand, lineName: string): PaintLine | undefined {
  return LINES_BY_BRAND.get(brand)?.get(createNameKey(lineName));
}

/** Returns the canonical name of a known brand, and any other `brandName` trimmed. */
export function normalizePaintBrand(brandName: string): string {
  return findPaintBrand(brandName)?.name ?? brandName.trim();
}
