import { createHash } from 'node:crypto';

import type { QueryExecutor } from '../../database/connectDatabase';
import { selectEvenly } from '../../math/selectEvenly';
import { embedViewGroups, fitAppearanceModel } from '../appearance/appearanceModel';
import { getDescriptorVersion } from '../appearance/describeImage';
import { computeSignature } from '../appearance/signature';
import { splitWords } from '../text/packageWords';
import type { IndexingJob } from './extractFeatures';
import { selectPackWords, selectViewGroups, type IndexableProduct } from './featureRepository';
import {
  replaceIndex,
  selectIndexRevision,
  type AppearanceModels,
  type IndexEntry,
} from './indexRepository';
import { VIEW_KINDS, type ViewKind } from './visualTables';

const MAX_SAMPLE_PRODUCT_COUNT = 512;
const MAX_SAMPLE_IMAGE_COUNT = 2048;
const ENTRY_BATCH_SIZE = 64;
const MAX_SIGNED_BYTE = 127;

function quantiseEmbedding(embedding: Float32Array): Int8Array {
  const maximum = embedding.reduce((largest, value) => Math.max(largest, Math.abs(value)), 0);
  return new Int8Array(embedding.map((value) => Math.round((MAX_SIGNED_BYTE * value) / maximum)));
}

function filterByKind(products: IndexableProduct[], viewKind: ViewKind): IndexableProduct[] {
  return products.filter((product) => product.viewKind === viewKind);
}

/** Fits a model for each kind of view, because real photos outscore renders in a shared one. */
async function fitModels({ database, networks, products }: IndexingJob): Promise<AppearanceModels> {
  const models: AppearanceModels = {};
  for (const viewKind of VIEW_KINDS) {
    const sample = selectEvenly(filterByKind(products, viewKind), MAX_SAMPLE_PRODUCT_COUNT);
    if (sample.length === 0) continue;
    const imagesPerProduct = Math.floor(MAX_SAMPLE_IMAGE_COUNT / sample.length);
    const productViews = await selectViewGroups(
      database,
      { view_kind: viewKind, descriptor_version: getDescriptorVersion(networks) },
      sample.map(({ viewImageIds }) => viewImageIds.slice(0, imagesPerProduct)),
    );
    models[viewKind] = await fitAppearanceModel(productViews);
  }
  return models;
}

async function* generateEntryBatches(
  database: QueryExecutor,
  job: IndexingJob,
  models: AppearanceModels,
): AsyncGenerator<(IndexEntry & { prototype: Int8Array })[]> {
  const packWords = await selectPackWords(database);
  for (const viewKind of VIEW_KINDS) {
    const key = { view_kind: viewKind, descriptor_version: getDescriptorVersion(job.networks) };
    const products = filterByKind(job.products, viewKind);
    for (let start = 0; start < products.length; start += ENTRY_BATCH_SIZE) {
      job.reportProgress(`Indexing product ${start + 1} of ${products.length}`);
      const batch = products.slice(start, start + ENTRY_BATCH_SIZE);
      const imageIdGroups = batch.map(({ viewImageIds }) => viewImageIds);
      const viewGroups = await selectViewGroups(database, key, imageIdGroups);
      const embeddings = await embedViewGroups(models[viewKind]!, viewGroups);
      yield batch.map(({ productId, text, catalogueImageId }, index) => ({
        productId,
        viewKind,
        words: splitWords([text, ...(packWords.get(catalogueImageId ?? '') ?? [])].join(' ')),
        signature: computeSignature(embeddings[index]!),
        prototype: quantiseEmbedding(embeddings[index]!),
      }));
    }
  }
}

/** Builds the index from the stored features, unless it was built from the same input. */
export async function buildIndex(job: IndexingJob): Promise<void> {
  const { database, networks, products } = job;
  const descriptorVersion = getDescriptorVersion(networks);
  const hash = createHash('sha256').update(descriptorVersion);
  for (const product of products) hash.update(JSON.stringify(product));
  const revision = hash.digest('hex');
  if (revision === (await selectIndexRevision(database))) return;

  job.reportProgress('Fitting the appearance models');
  const models = await fitModels(job);
  await replaceIndex(database, { revision, descriptorVersion, models }, (transaction) =>
    generateEntryBatches(transaction, job, models),
  );
}
