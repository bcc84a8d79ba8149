import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import type { BergamotModel, ModelFiles } from '../../src/translation/bergamot/modelFiles';

/** Not a loadable model: the real probe rejects it. */
export const MODEL_FILES = {
  weights: Buffer.from('weights'),
  shortlist: Buffer.from('shortlist'),
  vocabularies: [Buffer.from('vocabulary')],
} satisfies ModelFiles;

export const COMPRESSED_FILES = {
  'en-es/model.enes.bin.gz': gzipSync('weights'),
  'en-es/lex.enes.bin.gz': gzipSync('shortlist'),
  'en-es/vocab.enes.spm.gz': gzipSync('vocabulary'),
};

export async function acceptModel(files: ModelFiles): Promise<BergamotModel> {
  return { ...files, gemmPrecision: 'int8shiftAll' };
}

export function computeChecksum(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Writes `files` and their SHA256SUMS to `directory`. */
export async function writeSourceFiles(
  directory: string,
  files: Record<string, Buffer> = COMPRESSED_FILES,
): Promise<void> {
  let checksums = '';
  for (const [path, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), bytes);
    checksums += `${computeChecksum(bytes)}  ${path}\n`;
  }
  await writeFile(join(directory, 'SHA256SUMS'), checksums);
}
