import { z } from 'zod';
import { countryCodeSchema, createTextSchema, emptySchema } from './primitives';

const addressLineSchema = createTextSchema(60);

export const shippingAddressSchema = z.object({
  fullName: addressLineSchema.min(1, 'Enter the full name'),
  street: addressLineSchema.min(1, 'Enter the street address'),
  unit: addressLineSchema,
  city: addressLineSchema.min(1, 'Enter the city'),
  state: z.string().regex(/^[A-Z]{2}$/, 'Choose a state'),
  zip: z
    .string()
    .trim()
    .regex(/^\d{5}(-\d{4})?$/, 'Enter a 5-digit ZIP code'),
  country: countryCodeSchema,
});
export type ShippingAddress = z.infer<typeof shippingAddressSchema>;

export const addressCallables = {
  validateAddress: { request: shippingAddressSchema, response: emptySchema },
};
