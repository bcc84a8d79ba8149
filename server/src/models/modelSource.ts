import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

/** A directory or a base URL that model files are imported from. */
export interface ModelSource {
  readFile(relativePath: string): Promise<Buffer>;
}

export function createDirectorySource(directory: string): ModelSource {
  return { readFile: (relativePath) => readFile(join(directory, relativePath)) };
}

export function createUrlSource(baseUrl: string): ModelSource {
  const prefix = baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`;
  return { readFile: (relativePath) => downloadFile(prefix + relativePath) };
}

export async function downloadFile(url: string): Promise<Buffer> {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await fetch(url, { signal }).catch((cause: unknown) => {
    throw new Error(`Cannot connect to ${url}.`, { cause });
  });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return Buffer.from(await response.arrayBuffer());
}

/** Throws unless the SHA-256 of `bytes`, in hexadecimal, is `expectedChecksum`. */
export function verifyChecksum(bytes: Uint8Array, expectedChecksum: string, name: string): void {
  const checksum = createHash('sha256').update(bytes).digest('hex');
  if (checksum !== expectedChecksum.toLowerCase()) {
    throw new Error(`The SHA-256 of ${name} is ${checksum}, expected ${expectedChecksum}.`);
  }
}

export async function readVerifiedFile(
  source: ModelSource,
  relativePath: string,
  expectedChecksum: string,
): Promise<Buffer> {
  const bytes = await source.readFile(relativePath);
  verifyChecksum(bytes, expectedChecksum, relativePath);
  return bytes;
}
