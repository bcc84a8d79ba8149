import { z } from 'zod';

import {
  createUrlSource,
  downloadFile,
  verifyChecksum,
  type ModelSource,
} from '../../models/modelSource';
import type { ModelFiles } from '../bergamot/modelFiles';
import { parseDirection } from '../engine';
import { decompressFile, type ModelCandidate } from './modelCandidate';

export const MOZILLA_REGISTRY_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

const fileSchema = z.object({ path: z.string() });

const releaseSchema = z.object({
  releaseStatus: z.literal('Release'),
  files: z.intersection(
    z.object({
      model: fileSchema.extend({ uncompressedSize: z.number(), uncompressedHash: z.string() }),
      lexicalShortlist: fileSchema,
    }),
    z.union([
      z.object({ vocab: fileSchema }),
      z.object({ srcVocab: fileSchema, trgVocab: fileSchema }),
    ]),
  ),
});
type ReleaseFiles = z.infer<typeof releaseSchema>['files'];

const registrySchema = z.object({
  baseUrl: z.url(),
  models: z.record(z.string(), z.array(z.unknown())),
});

async function downloadRegistry(registryUrl: string): Promise<z.infer<typeof registrySchema>> {
  const bytes = await downloadFile(registryUrl);
  try {
    return registrySchema.parse(JSON.parse(bytes.toString()));
  } catch (cause) {
    throw new Error(`${registryUrl} is not a model registry.`, { cause });
  }
}

/** The smallest released model is the fastest. Unreleased entries may lack files. */
function selectRelease(entries: unknown[]): ReleaseFiles | undefined {
  return entries
    .flatMap((entry) => releaseSchema.safeParse(entry).data?.files ?? [])
    .sort((left, right) => left.model.uncompressedSize - right.model.uncompressedSize)[0];
}

/** The registry publishes a checksum only for the weights. */
async function downloadModelFiles(source: ModelSource, files: ReleaseFiles): Promise<ModelFiles> {
  const readFile = async ({ path }: { path: string }) =>
    decompressFile(await source.readFile(path), path);
  const weights = await readFile(files.model);
  verifyChecksum(weights, files.model.uncompressedHash, files.model.path);
  const vocabularyFiles = 'vocab' in files ? [files.vocab] : [files.srcVocab, files.trgVocab];
  return {
    weights,
    shortlist: await readFile(files.lexicalShortlist),
    vocabularies: await Promise.all(vocabularyFiles.map(readFile)),
  };
}

/** Lists one released model for each direction between supported languages. */
export async function listRegistryModels(registryUrl: string): Promise<ModelCandidate[]> {
  const registry = await downloadRegistry(registryUrl);
  const source = createUrlSource(registry.baseUrl);
  return Object.entries(registry.models).flatMap(([name, entries]) => {
    const direction = parseDirection(name);
    const files = selectRelease(entries);
    if (!direction || !files) return [];
    return [{ direction, readFiles: () => downloadModelFiles(source, files) }];
  });
}
