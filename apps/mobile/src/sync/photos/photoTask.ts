import { errorCodeSchema, instantSchema, mediaKeySchema } from '@shelfwyrm/types';
import { z } from 'zod';

const commonFields = {
  key: mediaKeySchema,
  /** Set after a permanent failure. The task is not attempted again. */
  rejectionCode: errorCodeSchema.optional(),
};

const photoTaskSchema = z.discriminatedUnion('type', [
  z.object({ ...commonFields, type: z.literal('upload') }),
  z.object({
    ...commonFields,
    type: z.literal('copy'),
    sourceKey: mediaKeySchema,
    createdAt: instantSchema,
  }),
  z.object({ ...commonFields, type: z.literal('remove') }),
]);

/** The outstanding operation on one media key. A changed task is a new object. */
export type PhotoTask = z.infer<typeof photoTaskSchema>;

export function parsePhotoTask(json: string | null): PhotoTask | null {
  try {
    return photoTaskSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/** Returns the name of the durable file that holds the bytes of an `upload` task. */
export function getPhotoFileName(key: string): string {
  return `photo-${key.slice(key.lastIndexOf('/') + 1)}.jpg`;
}
