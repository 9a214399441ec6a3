import { errorCodeSchema, instantSchema, mediaKeySchema } from '@shelfwyrm/types';
import { z } from 'zod';
import { parseStoredValue } from '../parseStoredValue';

const commonFields = {
  key: mediaKeySchema,
  /** Set after a permanent failure. The task is not attempted again. */
  rejectionCode: errorCodeSchema.optional(),
  /** When true, a `remove` task replaces this task once it succeeds or fails permanently. */
  isReleased: z.boolean().optional(),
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
  return parseStoredValue(photoTaskSchema, json);
}
