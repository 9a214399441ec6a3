import { getOrCreate } from '@shelfwyrm/logic';
import type { CallableHandler } from '../runtime/context';
import type { Catalog } from './catalog';
import { createProductSuggester, type ProductSuggester } from './createProductSuggester';

// The index is built on the first request, so that scans never pay for it.
const suggestersByCatalog = new WeakMap<Catalog, ProductSuggester>();

export const suggestProducts: CallableHandler<'suggestProducts'> = async (context, request) => {
  const catalog = await context.loadCatalog();
  return { products: getOrCreate(suggestersByCatalog, catalog, createProductSuggester)(request) };
};
