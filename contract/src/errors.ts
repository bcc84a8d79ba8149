import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_input',
  'unsupported_language',
  'undetected_language',
  'not_found',
  'too_large',
  'unsupported_image',
  'rate_limited',
  'internal_error',
  'queue_full',
  'unavailable',
  'deadline_exceeded',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'Error' });
