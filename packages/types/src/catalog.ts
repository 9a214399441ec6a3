import { z } from 'zod';
import { categorySchema } from './inventory';
import { LIMITS } from './limits';
import { createTextSchema } from './primitives';
import { productFieldsSchema } from './scan';

export const catalogCallables = {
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
