import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { sendError } from './errorHandler';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_CONCURRENT_UPLOADS = 100;

/** Holds the longest translation request, even with every character escaped. */
export const MAX_JSON_BYTES = 64 * 1024;

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: (context) => sendError(context, 'too_large', `The body exceeds ${maxBytes} bytes.`),
  });
}

/** Bounds the memory that uploads hold while they arrive and wait for a worker. */
export function limitConcurrentUploads(): MiddlewareHandler {
  let uploadCount = 0;
  return async (context, next) => {
    if (uploadCount >= MAX_CONCURRENT_UPLOADS) {
      return sendError(context, 'queue_full', 'Too many uploads are in progress.');
    }
    uploadCount += 1;
    try {
      await next();
    } finally {
      uploadCount -= 1;
    }
  };
}
