import type { ErrorCode } from '@siskin/contract';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import type { ZodError } from 'zod';

import { redactError } from '../logger';
import { RequestError } from '../requestError';
import { getRoutePattern } from './requestLog';

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  invalid_input: 400,
  unsupported_language: 400,
  undetected_language: 400,
  not_found: 404,
  too_large: 413,
  unsupported_image: 415,
  rate_limited: 429,
  internal_error: 500,
  queue_full: 503,
  unavailable: 503,
  deadline_exceeded: 504,
};

/** The convention of nginx for a client that has disconnected. It appears only in the log. */
const CLIENT_CLOSED_STATUS = 499;

const UNAVAILABLE_RETRY_AFTER_SECONDS = 2;

/** Socket errors, and the SQLSTATE classes for connection, resource and shutdown errors. */
const OUTAGE_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;
/** The `pg` driver reports these without a code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)/;

function isDatabaseOutage({ code = '', message }: NodeJS.ErrnoException): boolean {
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

/** Zod's messages name the field and the expectation, and never quote the value. */
export function createValidationError({ issues }: ZodError): RequestError {
  const problems = issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}.`);
  return new RequestError('invalid_input', problems.join(' '));
}

export function sendError(context: Context, code: ErrorCode, message: string): Response {
  const status = STATUS_BY_ERROR_CODE[code];
  if (status === 503) context.header('Retry-After', String(UNAVAILABLE_RETRY_AFTER_SECONDS));
  return context.json({ error: { code, message } }, status);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (context.req.raw.signal.aborted) return new Response(null, { status: CLIENT_CLOSED_STATUS });
    if (error instanceof RequestError) return sendError(context, error.code, error.message);
    // Thrown by the JSON validator.
    if (error instanceof HTTPException) {
      return sendError(context, 'invalid_input', 'The body must be valid application/json.');
    }
    logger.error({ route: getRoutePattern(context), error: redactError(error) }, 'Request failed.');
    return isDatabaseOutage(error)
      ? sendError(context, 'unavailable', 'The database is unavailable.')
      : sendError(context, 'internal_error', 'The server failed to handle the request.');
  };
}
