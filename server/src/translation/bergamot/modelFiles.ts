import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import { parseDirection, type TranslationStep } from '../engine';

/** In order of preference. The first is faster, but needs a model with precomputed alphas. */
export const GEMM_PRECISIONS = ['int8shiftAlphaAll', 'int8shiftAll'] as const;

const MANIFEST_FILE_NAME = 'manifest.json';
const WEIGHTS_FILE_NAME = 'model.bin';
const SHORTLIST_FILE_NAME = 'shortlist.bin';

const manifestSchema = z.object({
  gemmPrecision: z.enum(GEMM_PRECISIONS),
  vocabularyFileNames: z.array(z.string()),
});

export interface ModelFiles {
  weights: Buffer;
  shortlist: Buffer;
  /** One shared vocabulary, or the source and the target vocabulary. */
  vocabularies: Buffer[];
}

export interface BergamotModel extends ModelFiles {
  gemmPrecision: (typeof GEMM_PRECISIONS)[number];
}

/** Returns the directory that holds one subdirectory for each direction, such as `en-es`. */
export function getTranslationDirectory(modelDirectory: string): string {
  return join(modelDirectory, 'translation');
}

export async function listBergamotSteps(modelDirectory: string): Promise<TranslationStep[]> {
  const directory = getTranslationDirectory(modelDirectory);
  if (!existsSync(directory)) return [];
  return (await readdir(directory)).flatMap((name): TranslationStep[] => {
    const direction = parseDirection(name);
    const path = join(directory, name);
    const isModel = direction !== null && existsSync(join(path, MANIFEST_FILE_NAME));
    return isModel ? [{ ...direction, engine: 'bergamot', path }] : [];
  });
}

export async function readModel(directory: string): Promise<BergamotModel> {
  const readModelFile = (fileName: string) => readFile(join(directory, fileName));
  const manifestBytes = await readModelFile(MANIFEST_FILE_NAME);
  const manifest = manifestSchema.parse(JSON.parse(manifestBytes.toString()));
  return {
    gemmPrecision: manifest.gemmPrecision,
    weights: await readModelFile(WEIGHTS_FILE_NAME),
    shortlist: await readModelFile(SHORTLIST_FILE_NAME),
    vocabularies: await Promise.all(manifest.vocabularyFileNames.map(readModelFile)),
  };
}

export async function writeModel(directory: string, model: BergamotModel): Promise<void> {
  const vocabularyFileNames: string[] = [];
  for (const [index, vocabulary] of model.vocabularies.entries()) {
    const fileName = `vocabulary-${index}.spm`;
    await writeFile(join(directory, fileName), vocabulary);
    vocabularyFileNames.push(fileName);
  }
  await writeFile(join(directory, WEIGHTS_FILE_NAME), model.weights);
  await writeFile(join(directory, SHORTLIST_FILE_NAME), model.shortlist);
  const manifest = { gemmPrecision: model.gemmPrecision, vocabularyFileNames };
  await writeFile(join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
}
