import { z } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { validateImage } from '../images/validateImage';
import { sendError } from './errorHandler';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Holds the longest translation request, even with every character escaped. */
export const MAX_JSON_BYTES = 64 * 1024;

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: (context) => sendError(context, 'too_large', `The body exceeds ${maxBytes} bytes.`),
  });
}

export const imageFormSchema = z.object({
  image: z
    .file('Expected a file')
    .openapi({ type: 'string', format: 'binary', description: 'JPEG, PNG or WebP' }),
});

/** Returns the validated bytes of an uploaded image. Uploads are held in memory only. */
export async function readUploadedImage(image: Blob): Promise<Uint8Array> {
  const imageBytes = new Uint8Array(await image.arrayBuffer());
  await validateImage(imageBytes);
  return imageBytes;
}
