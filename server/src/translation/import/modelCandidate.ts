import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { ModelFiles } from '../bergamot/modelFiles';
import type { Direction } from '../engine';

/** A model that a source offers. */
export interface ModelCandidate {
  direction: Direction;
  /** Reads, verifies and decompresses the model's files. */
  readFiles(): Promise<ModelFiles>;
}

/** Decompression also verifies the CRC-32 in the gzip trailer. */
export async function decompressFile(bytes: Buffer, name: string): Promise<Buffer> {
  return promisify(gunzip)(bytes).catch((cause: unknown) => {
    throw new Error(`${name} is not a valid gzip file.`, { cause });
  });
}
