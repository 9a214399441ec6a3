import { z } from 'zod';
import { itemContentSchema } from './inventory';
import { idSchema } from './primitives';

/** A field below this confidence is highlighted for review. */
export const CONFIDENCE_THRESHOLD = 0.6;

/** The item fields that describe a product rather than one collector's copy of it. */
export const productFieldsSchema = itemContentSchema.pick({
  category: true,
  name: true,
  brand: true,
  line: true,
  colorName: true,
  colorHex: true,
  capacity: true,
  edition: true,
  system: true,
  publisher: true,
  faction: true,
  productCode: true,
  barcode: true,
});
export type ProductFields = z.infer<typeof productFieldsSchema>;
export type ProductFieldName = keyof ProductFields;

export const scanResultSchema = z.object({
  fields: productFieldsSchema.partial(),
  confidence: z.partialRecord(productFieldsSchema.keyof(), z.number().min(0).max(1)),
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const identificationSchema = z.object({
  /** `null` when the image is unreadable. */
  result: scanResultSchema.nullable(),
  /** The next best catalog matches, best first. Empty when `result` is certain. */
  alternatives: z.array(productFieldsSchema),
});
export type Identification = z.infer<typeof identificationSchema>;

/** `users/{uid}/scanUsage/{YYYY-MM}`. `used` counts free scans only. */
export const scanUsageSchema = z.object({
  userId: idSchema,
  month: z.string().regex(/^\d{4}-\d{2}$/),
  used: z.int().nonnegative(),
});
export type ScanUsage = z.infer<typeof scanUsageSchema>;

export const scanCallables = {
  identifyScan: {
    request: z.object({ requestId: idSchema, imageBase64: z.string() }),
    response: identificationSchema.extend({ isCharged: z.boolean() }),
  },
};
