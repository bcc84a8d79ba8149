import { Readable } from 'node:stream';

import { Busboy } from '@fastify/busboy';

import { RequestError } from '../requestError';

const MAX_PART_COUNT = 8;
const MAX_FIELD_BYTES = 1024;

type FormValues = Map<string, string | Buffer>;

function parseParts(body: Readable, contentType: string): Promise<FormValues> {
  return new Promise((resolve, reject) => {
    const values: FormValues = new Map();
    const parser = new Busboy({
      headers: { 'content-type': contentType },
      limits: { parts: MAX_PART_COUNT, fields: MAX_PART_COUNT, fieldSize: MAX_FIELD_BYTES },
    });
    parser.on('field', (name, value) => values.set(name, value));
    parser.on('file', (name, file) => {
      const chunks: Buffer[] = [];
      file.on('data', (chunk: Buffer) => chunks.push(chunk));
      file.on('end', () => values.set(name, Buffer.concat(chunks)));
      file.on('error', reject);
    });
    parser.on('partsLimit', reject).on('fieldsLimit', reject).on('error', reject);
    parser.on('finish', () => resolve(values));
    body.on('error', reject).pipe(parser);
  });
}

/**
 * Reads a form into memory as it arrives. `Request.formData()` has no limit on the number of
 * parts, and blocks the event loop for seconds on a body that has thousands.
 */
export async function readMultipartForm(request: Request): Promise<Record<string, unknown>> {
  const body = Readable.from(request.body ?? []);
  try {
    return Object.fromEntries(await parseParts(body, request.headers.get('Content-Type') ?? ''));
  } catch {
    body.unpipe();
    const message = `The body must be valid multipart/form-data of at most ${MAX_PART_COUNT} parts.`;
    throw new RequestError('invalid_input', message);
  }
}
