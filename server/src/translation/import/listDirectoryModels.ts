import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { createDirectorySource, readVerifiedFile } from '../../models/modelSource';
import type { ModelFiles } from '../bergamot/modelFiles';
import { parseDirection } from '../engine';
import { decompressFile, type ModelCandidate } from './modelCandidate';

const CHECKSUM_FILE_NAME = 'SHA256SUMS';

/** Maps each path in the output of `sha256sum` to its checksum. */
function parseChecksums(text: string): Map<string, string> {
  const lines = text.matchAll(/^([\da-f]{64}) [ *](?:\.\/)?(.+)$/gm);
  return new Map([...lines].map(([, checksum = '', path = '']) => [path, checksum]));
}

/** Lists the models in `directory`: SHA256SUMS, and Mozilla's gzip files in `en-es` and so on. */
export async function listDirectoryModels(directory: string): Promise<ModelCandidate[]> {
  const source = createDirectorySource(directory);
  const checksums = parseChecksums((await source.readFile(CHECKSUM_FILE_NAME)).toString());

  async function readModelFiles(modelName: string): Promise<ModelFiles> {
    const fileNames = await readdir(join(directory, modelName));

    async function readFileByPrefix(prefix: string): Promise<Buffer> {
      const fileName = fileNames.find((name) => name.startsWith(`${prefix}.`));
      if (fileName === undefined) throw new Error(`${modelName} has no ${prefix}.*.gz file.`);
      const path = `${modelName}/${fileName}`;
      const checksum = checksums.get(path);
      if (checksum === undefined) throw new Error(`${CHECKSUM_FILE_NAME} does not list ${path}.`);
      return decompressFile(await readVerifiedFile(source, path, checksum), path);
    }

    const hasTwoVocabularies = fileNames.some((name) => name.startsWith('srcvocab.'));
    const vocabularyPrefixes = hasTwoVocabularies ? ['srcvocab', 'trgvocab'] : ['vocab'];
    return {
      weights: await readFileByPrefix('model'),
      shortlist: await readFileByPrefix('lex'),
      vocabularies: await Promise.all(vocabularyPrefixes.map(readFileByPrefix)),
    };
  }

  return (await readdir(directory)).flatMap((name) => {
    const direction = parseDirection(name);
    return direction ? [{ direction, readFiles: () => readModelFiles(name) }] : [];
  });
}
