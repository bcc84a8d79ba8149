import { open, type FileHandle } from 'node:fs/promises';
import { basename } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type { ImportInput } from '../import/importOptions';
import { ImportError } from '../import/importReport';

const CHUNK_SIZE_BYTES = 128 * 1024;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const ZIP_SIGNATURE = Buffer.from('PK');
const PREVIEW_LENGTH = 64 * 1024;

/** No real record is this long; the limit bounds the memory that a malformed file takes. */
export const MAX_RECORD_LENGTH = 16 * 1024 * 1024;

function convertReadError(error: unknown, { path, encoding = 'UTF-8' }: ImportInput): unknown {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  switch (code) {
    case 'ENOENT':
      return new ImportError(`${path} does not exist.`);
    case 'EISDIR':
      return new ImportError(`${path} is a directory, and this format is one file.`);
    case 'Z_BUF_ERROR':
    case 'Z_DATA_ERROR':
      return new ImportError(`${path} is a truncated or corrupt gzip file. Download it again.`);
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return new ImportError(
        `${path} is not valid ${encoding} text. Save it as UTF-8, or name its encoding with ` +
          '--encoding (such as windows-1252 or utf-16le).',
      );
    default:
      return error;
  }
}

async function* readBytes(file: FileHandle, { path, report }: ImportInput): AsyncGenerator<Buffer> {
  const { size } = await file.stat();
  const { buffer: signature } = await file.read(Buffer.alloc(GZIP_SIGNATURE.length), {
    position: 0,
  });
  if (signature.equals(ZIP_SIGNATURE)) {
    throw new ImportError(`${path} is a zip archive or a workbook. Unpack it, or save it as CSV.`);
  }

  const fileStream = file.createReadStream({ start: 0, highWaterMark: CHUNK_SIZE_BYTES });
  // An error of either stream reaches the loop below, so the callback has nothing to handle.
  const byteStream: Readable = signature.equals(GZIP_SIGNATURE)
    ? pipeline(fileStream, createGunzip({ chunkSize: CHUNK_SIZE_BYTES }), () => {})
    : fileStream;
  for await (const bytes of byteStream) {
    const percent = Math.floor((100 * fileStream.bytesRead) / size);
    report.reportFrequentProgress(`Reading ${basename(path)}: ${percent}%`);
    yield bytes;
  }
}

/** Streams the text of a plain or gzip file in chunks, without its byte order mark. */
export async function* readText(input: ImportInput): AsyncGenerator<string> {
  const decoder = new TextDecoder(input.encoding, { fatal: true });
  let file: FileHandle | undefined;
  try {
    file = await open(input.path);
    for await (const bytes of readBytes(file, input)) yield decoder.decode(bytes, { stream: true });
    yield decoder.decode();
  } catch (error) {
    throw convertReadError(error, input);
  } finally {
    await file?.close();
  }
}

/** Returns the start of the file's text, which is enough to recognise its layout. */
export async function readPreview(input: ImportInput): Promise<string> {
  let preview = '';
  for await (const chunk of readText(input)) {
    preview += chunk;
    if (preview.length >= PREVIEW_LENGTH) break;
  }
  return preview.slice(0, PREVIEW_LENGTH);
}
