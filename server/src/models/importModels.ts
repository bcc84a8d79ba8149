import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { probeModel } from '../translation/bergamot/probeModel';
import { formatDirection } from '../translation/engine';
import { installModel } from '../translation/import/installModel';
import { listDirectoryModels } from '../translation/import/listDirectoryModels';
import { listRegistryModels } from '../translation/import/listRegistryModels';
import { importImageNetworks } from '../visual/importImageNetworks';

/** Each kind is also the name of its subdirectory in a source directory. */
export const MODEL_KINDS = ['translation', 'image-weights'] as const;
export type ModelKind = (typeof MODEL_KINDS)[number];

interface ImportOptions {
  /** Without it, the models are downloaded. */
  sourceDirectory: string | undefined;
  registryUrl: string;
  kinds: readonly ModelKind[];
  modelDirectory: string;
}

interface ImportResult {
  name: string;
  errorMessage: string | null;
}

function describeFailure(name: string, error: unknown): ImportResult {
  return { name, errorMessage: error instanceof Error ? error.message : String(error) };
}

async function* importTranslationModels(options: ImportOptions): AsyncGenerator<ImportResult> {
  const candidates = await (options.sourceDirectory === undefined
    ? listRegistryModels(options.registryUrl)
    : listDirectoryModels(join(options.sourceDirectory, 'translation')));
  if (candidates.length === 0) throw new Error('The source has no model for a supported language.');
  for (const candidate of candidates) {
    const name = `translation model ${formatDirection(candidate.direction)}`;
    yield await installModel(candidate, options.modelDirectory, probeModel).then(
      () => ({ name, errorMessage: null }),
      (error: unknown) => describeFailure(name, error),
    );
  }
}

async function* importImageWeights(options: ImportOptions): AsyncGenerator<ImportResult> {
  const names = await importImageNetworks({
    sourceDirectory: options.sourceDirectory && join(options.sourceDirectory, 'image-weights'),
    modelDirectory: options.modelDirectory,
  });
  yield* names.map((name) => ({ name: `image network ${name}`, errorMessage: null }));
}

const IMPORTERS = { translation: importTranslationModels, 'image-weights': importImageWeights };

/** Yields the result for each model as it completes. A failure does not stop the other models. */
export async function* importModels(
  options: ImportOptions,
): AsyncGenerator<ImportResult & { kind: ModelKind }> {
  const { sourceDirectory, kinds } = options;
  const availableKinds = kinds.filter(
    (kind) => sourceDirectory === undefined || existsSync(join(sourceDirectory, kind)),
  );
  if (availableKinds.length === 0) {
    throw new Error(`${sourceDirectory} has no ${kinds.join(' or ')} subdirectory.`);
  }
  for (const kind of availableKinds) {
    try {
      for await (const result of IMPORTERS[kind](options)) yield { kind, ...result };
    } catch (error) {
      yield { kind, ...describeFailure(kind, error) };
    }
  }
}
