import { selectEvenly } from '../../math/selectEvenly';
import { computeMean, computeMedian } from '../../math/statistics';
import {
  addScaledVector,
  computeDotProduct,
  computeMeanVector,
  listRows,
  multiplyMatrices,
  normaliseVector,
  stackRows,
  type Matrix,
} from '../matrix';
import type { Descriptor } from './describeImage';
import { findPrincipalAxes } from './principalAxes';

const MAX_AXIS_COUNT = 384;
/** The variance that whitening reduces an axis to, relative to the mean variance of the axes. */
const TARGET_VARIANCE_RATIO = 0.1;
const MAX_HELD_OUT_COUNT = 64;
/** With fewer products, the mean describes the products themselves and similarity is noise. */
const MIN_CALIBRATED_PRODUCT_COUNT = 5;
const MIN_TYPICAL_SIMILARITY = 0.4;

/** Maps descriptors to a space where the views of one product differ little. */
export interface AppearanceModel {
  meanBlocks: Float32Array[];
  /** The directions in which the views of one product vary, and the fraction removed of each. */
  whitening: { axes: Matrix; reductions: number[] } | null;
  /** Scales cosines so that a held-out view typically has similarity 1 to its own product. */
  similarityScale: number;
}

function convertToUnitBlocks(descriptor: Descriptor): Float32Array[] {
  const blocks = descriptor.map((block) => new Float32Array(block));
  blocks.forEach(normaliseVector);
  return blocks;
}

/** Subtracts the mean from each block, and concatenates the blocks with equal weight. */
function centreDescriptor(descriptor: Descriptor, meanBlocks: Float32Array[]): Float32Array {
  const vector = new Float32Array(meanBlocks.reduce((sum, block) => sum + block.length, 0));
  let offset = 0;
  convertToUnitBlocks(descriptor).forEach((block, index) => {
    addScaledVector(block, meanBlocks[index]!, -1);
    normaliseVector(block);
    vector.set(block, offset);
    offset += block.length;
  });
  return vector;
}

/** Returns one unit vector for each group of views: their whitened mean. */
export async function embedViewGroups(
  { meanBlocks, whitening }: Omit<AppearanceModel, 'similarityScale'>,
  viewGroups: Descriptor[][],
): Promise<Float32Array[]> {
  const vectors = stackRows(
    viewGroups.map((views) =>
      computeMeanVector(views.map((view) => centreDescriptor(view, meanBlocks))),
    ),
  );
  if (whitening !== null) {
    const { axes, reductions } = whitening;
    const coordinates = await multiplyMatrices(vectors, axes, { transposeRight: true });
    const values = coordinates.values.map(
      (coordinate, index) => coordinate * reductions[index % axes.rowCount]!,
    );
    const corrections = await multiplyMatrices({ ...coordinates, values }, axes);
    addScaledVector(vectors.values, corrections.values, -1);
  }
  const embeddings = listRows(vectors);
  embeddings.forEach(normaliseVector);
  return embeddings;
}

function computeMeanBlocks(views: Descriptor[]): Float32Array[] {
  const meanBlocks = views[0]!.map((block) => new Float32Array(block.length));
  for (const view of views) {
    convertToUnitBlocks(view).forEach((block, index) =>
      addScaledVector(meanBlocks[index]!, block, 1 / views.length),
    );
  }
  return meanBlocks;
}

async function fitWhitening(
  productViews: Descriptor[][],
  meanBlocks: Float32Array[],
): Promise<AppearanceModel['whitening']> {
  const residuals = productViews
    .flatMap((views) => {
      const vectors = views.map((view) => centreDescriptor(view, meanBlocks));
      const productMean = computeMeanVector(vectors);
      for (const vector of vectors) addScaledVector(vector, productMean, -1);
      return vectors;
    })
    .filter((residual) => residual.some((value) => value !== 0));
  if (residuals.length === 0) return null;

  const { axes, eigenvalues } = await findPrincipalAxes(stackRows(residuals), MAX_AXIS_COUNT);
  const target = TARGET_VARIANCE_RATIO * computeMean(eigenvalues);
  return { axes, reductions: eigenvalues.map((value) => 1 - Math.sqrt(target / (target + value))) };
}

/**
 * Fits the model to `productViews`, the views of each of a sample of products. The last view of
 * some products is held out of the fit, and calibrates the similarity for this catalogue.
 */
export async function fitAppearanceModel(productViews: Descriptor[][]): Promise<AppearanceModel> {
  const heldOutProducts = selectEvenly(
    productViews.filter((views) => views.length > 1),
    MAX_HELD_OUT_COUNT,
  );
  const trainingViews = productViews.map((views) =>
    heldOutProducts.includes(views) ? views.slice(0, -1) : views,
  );
  const meanBlocks = computeMeanBlocks(trainingViews.flat());
  const model = { meanBlocks, whitening: await fitWhitening(trainingViews, meanBlocks) };
  if (heldOutProducts.length < MIN_CALIBRATED_PRODUCT_COUNT) {
    return { ...model, similarityScale: 0 };
  }

  const similarities: number[] = [];
  for (const views of heldOutProducts) {
    const [prototype, heldOut] = await embedViewGroups(model, [
      views.slice(0, -1),
      views.slice(-1),
    ]);
    similarities.push(computeDotProduct(prototype!, heldOut!));
  }
  const median = computeMedian(similarities);
  return { ...model, similarityScale: 1 / Math.max(median, MIN_TYPICAL_SIMILARITY) };
}
