import type { QueryExecutor } from '../../database/connectDatabase';
import type { PhotoAnalysis } from '../analysePhoto';
import { embedViewGroups } from '../appearance/appearanceModel';
import { COLOUR_DESCRIPTOR_VERSION, convertDescriptor } from '../appearance/describeImage';
import { computeHammingDistance, computeSignature } from '../appearance/signature';
import { selectCandidateProducts, type CandidateProduct } from '../index/candidateRepository';
import type { LoadedIndex } from '../index/indexCache';
import { VIEW_KINDS, type ViewKind } from '../index/visualTables';
import { computeDotProduct, normaliseVector } from '../matrix';
import { selectProductIdsByText } from '../text/productTextRepository';

/** Each source has its own quota, so that no signal and no kind of product displaces another. */
const SHORTLIST_SIZES = { photos: 8, renders: 24, packText: 12, catalogueText: 6 };

type PhotoEmbeddings = Partial<Record<ViewKind, Float32Array>>;

export interface AppearanceAgreement {
  viewKind: ViewKind;
  usesNetworks: boolean;
  /** About 0 for an unrelated item, and about 1 for one more of the indexed views. */
  similarity: number;
}

export interface ShortlistedProduct {
  product: CandidateProduct;
  appearance: AppearanceAgreement | null;
}

/** Returns no embeddings if the index was built with networks that this server does not have. */
async function embedPhoto(photo: PhotoAnalysis, index: LoadedIndex): Promise<PhotoEmbeddings> {
  const { descriptorVersion } = index;
  const descriptor = convertDescriptor(
    photo.descriptor,
    photo.descriptorVersion,
    descriptorVersion,
  );
  const embeddings: PhotoEmbeddings = {};
  for (const viewKind of VIEW_KINDS) {
    const model = index.models[viewKind];
    if (model && descriptor) [embeddings[viewKind]] = await embedViewGroups(model, [[descriptor]]);
  }
  return embeddings;
}

function selectBestIds(scored: { productId: number; score: number }[], count: number): number[] {
  const sorted = scored.toSorted((left, right) => right.score - left.score);
  return sorted.slice(0, count).map(({ productId }) => productId);
}

function shortlistByAppearance({ entries }: LoadedIndex, embeddings: PhotoEmbeddings): number[] {
  return VIEW_KINDS.flatMap((viewKind) => {
    const embedding = embeddings[viewKind];
    if (embedding === undefined) return [];
    const photoSignature = computeSignature(embedding);
    const scored = entries
      .filter((entry) => entry.viewKind === viewKind)
      .map(({ productId, signature }) => ({
        productId,
        score: -computeHammingDistance(photoSignature, signature),
      }));
    return selectBestIds(scored, SHORTLIST_SIZES[viewKind]);
  });
}

function shortlistByPackText({ entries, trigrams }: LoadedIndex, photo: PhotoAnalysis): number[] {
  const scores = trigrams.scoreWordLists(photo.words);
  const scored = entries
    .map(({ productId }, entryIndex) => ({ productId, score: scores[entryIndex]! }))
    .filter(({ score }) => score > 0);
  return selectBestIds(scored, SHORTLIST_SIZES.packText);
}

function compareAppearance(
  { appearance }: CandidateProduct,
  index: LoadedIndex,
  embeddings: PhotoEmbeddings,
): AppearanceAgreement | null {
  const embedding = appearance && embeddings[appearance.viewKind];
  if (!appearance || !embedding) return null;
  const { viewKind, prototype } = appearance;
  normaliseVector(prototype);
  return {
    viewKind,
    usesNetworks: index.descriptorVersion !== COLOUR_DESCRIPTOR_VERSION,
    similarity: computeDotProduct(embedding, prototype) * index.models[viewKind]!.similarityScale,
  };
}

/** Selects the few dozen products that are worth comparing with `photo` in detail. */
export async function shortlistProducts(
  database: QueryExecutor,
  index: LoadedIndex | null,
  photo: PhotoAnalysis,
): Promise<ShortlistedProduct[]> {
  const productIds = await selectProductIdsByText(
    database,
    photo.words,
    SHORTLIST_SIZES.catalogueText,
  );
  const embeddings = index === null ? {} : await embedPhoto(photo, index);
  if (index !== null) {
    productIds.push(...shortlistByAppearance(index, embeddings));
    productIds.push(...shortlistByPackText(index, photo));
  }
  const products = await selectCandidateProducts(database, productIds, index?.revision ?? null);
  return products.map((product) => ({
    product,
    appearance: index && compareAppearance(product, index, embeddings),
  }));
}
