import { z } from 'zod';
import { categorySchema } from './inventory';
import { LIMITS } from './limits';
import { createTextSchema } from './primitives';
import { productFieldsSchema } from './scan';

export const paintQuerySchema = productFieldsSchema.pick({
  name: true,
  brand: true,
  line: true,
  productCode: true,
});

export const catalogCallables = {
  findPaintColors: {
    request: z.object({ paints: z.array(paintQuerySchema).max(LIMITS.paintLookupCount) }),
    /** One entry per paint; `null` when the catalog has no unambiguous match. */
    response: z.object({ colorHexes: z.array(productFieldsSchema.shape.colorHex) }),
  },
  suggestProducts: {
    request: z.object({
      query: createTextSchema(LIMITS.nameLength),
      /** `category` and `brand` rank matches; they exclude none. */
      category: categorySchema,
      brand: productFieldsSchema.shape.brand,
    }),
    response: z.object({ products: z.array(productFieldsSchema) }),
  },
};
