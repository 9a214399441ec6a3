import type { ProductFields } from '@shelfwyrm/types';
import { getOrCreate } from './getOrCreate';
import { createBarcodeKey, createNameKey } from './text';
import { normalizePaintBrand } from './vocabulary';

const DISTINGUISHING_FIELDS = [
  'brand',
  'line',
  'productCode',
  'edition',
  'system',
  'faction',
] as const;

/** A product's normalized fields. An empty string is unknown. */
type ProductIdentity = Record<(typeof DISTINGUISHING_FIELDS)[number] | 'name' | 'barcode', string>;

const identityByProduct = new WeakMap<ProductFields, ProductIdentity>();

function createKey(text: string | null): string {
  return createNameKey(text ?? '');
}

function getIdentity(product: ProductFields): ProductIdentity {
  return getOrCreate(identityByProduct, product, () => ({
    name: createKey(product.name),
    brand: createKey(product.brand && normalizePaintBrand(product.brand)),
    line: createKey(product.line),
    productCode: createKey(product.productCode),
    edition: createKey(product.edition).replace(/edition$/, ''),
    system: createKey(product.system),
    faction: createKey(product.faction),
    barcode: createBarcodeKey(createKey(product.barcode)),
  }));
}

/**
 * Two products are the same when they share a barcode, a brand and product code, or a name with no
 * conflicting brand, line, code, edition, system or faction.
 */
export function isSameProduct(firstProduct: ProductFields, secondProduct: ProductFields): boolean {
  if (firstProduct.category !== secondProduct.category) return false;
  const first = getIdentity(firstProduct);
  const second = getIdentity(secondProduct);
  const isShared = (field: keyof ProductIdentity): boolean =>
    first[field] !== '' && first[field] === second[field];
  if (isShared('barcode') || (isShared('productCode') && isShared('brand'))) return true;
  return (
    isShared('name') &&
    DISTINGUISHING_FIELDS.every((field) => !first[field] || !second[field] || isShared(field))
  );
}

function listIndexKeys(product: ProductFields): string[] {
  const { name, productCode, barcode } = getIdentity(product);
  return [name, productCode, barcode].filter(Boolean);
}

/** Returns a function that finds the `products` which are the same as its argument, without a scan. */
export function createProductIndex<Product extends ProductFields>(
  products: Iterable<Product>,
): (product: ProductFields) => Product[] {
  const productsByKey = new Map<string, Product[]>();
  for (const product of products) {
    for (const key of listIndexKeys(product))
      getOrCreate(productsByKey, key, () => []).push(product);
  }
  return (product) => {
    const candidates = new Set(
      listIndexKeys(product).flatMap((key) => productsByKey.get(key) ?? []),
    );
    return [...candidates].filter((candidate) => isSameProduct(candidate, product));
  };
}
