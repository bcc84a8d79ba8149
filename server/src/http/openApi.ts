import type { RouteConfig, z } from '@hono/zod-openapi';
import { type ErrorCode, errorResponseSchema } from '@siskin/contract';

import { STATUS_BY_ERROR_CODE } from './errorHandler';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

const COMMON_ERROR_CODES: ErrorCode[] = ['rate_limited', 'internal_error'];

export const LOOKUP_ERROR_CODES: ErrorCode[] = [
  'invalid_input',
  'unavailable',
  'deadline_exceeded',
];

export const ENGINE_ERROR_CODES: ErrorCode[] = [
  'invalid_input',
  'too_large',
  'queue_full',
  'unavailable',
  'deadline_exceeded',
];

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

/** Documents `codes`, and those that any route can return, grouped by status. */
export function describeErrors(codes: ErrorCode[] = []): Pick<RouteConfig['responses'], never> {
  const allCodes = [...codes, ...COMMON_ERROR_CODES];
  return Object.fromEntries(
    allCodes.map((code) => {
      const status = STATUS_BY_ERROR_CODE[code];
      const codesOfStatus = allCodes.filter((other) => STATUS_BY_ERROR_CODE[other] === status);
      return [status, describeJson(errorResponseSchema, codesOfStatus.join(', '))];
    }),
  );
}
