import { AppError } from '@shelfwyrm/types';
import { z } from 'zod';

export function parseRequest<Value>(schema: z.ZodType<Value>, data: unknown): Value {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  throw new AppError('invalid_request', `Invalid request: ${z.prettifyError(parsed.error)}`);
}
