import { z } from 'zod';
import { instantSchema } from './primitives';

export const shippingServiceSchema = z.enum([
  'ground_advantage',
  'priority_mail',
  'priority_mail_express',
]);
export type ShippingService = z.infer<typeof shippingServiceSchema>;

export const rateSchema = z.object({ id: shippingServiceSchema, priceCents: z.int().positive() });
export type Rate = z.infer<typeof rateSchema>;

export const carrierEventSchema = z.object({
  id: z.string().min(1).max(200),
  at: instantSchema.max(Date.UTC(9999, 0)),
  /** A USPS event code, such as `01` for delivered. */
  code: z.string().min(1).max(20),
  text: z.string().min(1).max(300),
});
export type CarrierEvent = z.infer<typeof carrierEventSchema>;
