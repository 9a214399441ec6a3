import { parseMoney } from '@shelfwyrm/logic';
import { OUNCES_PER_POUND, parcelSchema, priceCentsSchema, type Parcel } from '@shelfwyrm/types';
import { z } from 'zod';

/** Returns the typed dollar amount in cents, or NaN, which every price schema rejects. */
export function parseDollars(text: string, languageTag: string): number {
  const amount = parseMoney(text, 'USD', languageTag);
  return amount.status === 'valid' ? amount.minorUnits : NaN;
}

export function createPriceTextSchema(languageTag: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDollars(text, languageTag))
    .pipe(priceCentsSchema);
}

/** A parcel as typed. */
export type ParcelText = Record<'pounds' | 'ounces' | 'lengthIn' | 'widthIn' | 'heightIn', string> &
  Pick<Parcel, 'isGroundOnly'>;

export function formatParcel({
  weightOz,
  lengthIn,
  widthIn,
  heightIn,
  isGroundOnly,
}: Parcel): ParcelText {
  return {
    pounds: String(Math.floor(weightOz / OUNCES_PER_POUND)),
    ounces: String(weightOz % OUNCES_PER_POUND),
    lengthIn: String(lengthIn),
    widthIn: String(widthIn),
    heightIn: String(heightIn),
    isGroundOnly,
  };
}

function parseMeasurement(text: string): number {
  return /^\d*[.,]?\d*$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

/** Reports the first problem on the parcel as a whole, because one component edits all of its fields. */
export const parcelTextSchema = z.custom<ParcelText>().transform((text, context) => {
  const parsed = parcelSchema.safeParse({
    weightOz: parseMeasurement(text.pounds) * OUNCES_PER_POUND + parseMeasurement(text.ounces),
    lengthIn: parseMeasurement(text.lengthIn),
    widthIn: parseMeasurement(text.widthIn),
    heightIn: parseMeasurement(text.heightIn),
    isGroundOnly: text.isGroundOnly,
  });
  if (parsed.success) return parsed.data;
  context.addIssue({ code: 'custom', message: parsed.error.issues[0]?.message });
  return z.NEVER;
});
