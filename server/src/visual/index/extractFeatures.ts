import { selectImage } from '../../catalogue/images/imageRepository';
import type { QueryExecutor } from '../../database/connectDatabase';
import { decodeImage, type RgbImage } from '../../images/decodeImage';
import { describeImage, getDescriptorVersion, type Descriptor } from '../appearance/describeImage';
import { renderViews } from '../appearance/renderViews';
import { createPackTemplate } from '../keypoints/alignPacks';
import { segmentPack } from '../keypoints/segmentPack';
import type { ImageNetworks } from '../networks/imageNetworks';
import { readPackageWords } from '../text/readPackageWords';
import {
  insertViews,
  selectDescribedImageIds,
  selectPackWords,
  upsertPackTemplate,
  type IndexableProduct,
} from './featureRepository';
import type { ViewKind } from './visualTables';

const PACK_DETECTION_LONG_EDGE = 384;

export interface IndexingJob {
  database: QueryExecutor;
  networks: ImageNetworks | null;
  products: IndexableProduct[];
  reportProgress(message: string): void;
}

/** Calls `processImage` once for each of `imageIds` that is not among `processedIds`. */
async function processNewImages(
  { database, reportProgress }: IndexingJob,
  activity: string,
  imageIds: string[],
  processedIds: { has(imageId: string): boolean },
  processImage: (imageId: string, image: RgbImage) => Promise<void>,
): Promise<void> {
  const newImageIds = [...new Set(imageIds)].filter((imageId) => !processedIds.has(imageId));
  for (const [index, imageId] of newImageIds.entries()) {
    reportProgress(`${activity} ${index + 1} of ${newImageIds.length}`);
    const storedImage = await selectImage(database, imageId);
    if (storedImage !== null) await processImage(imageId, await decodeImage(storedImage.bytes));
  }
}

/** Stores the template and words of each catalogue image that lacks them. */
export async function extractPackTemplates(job: IndexingJob): Promise<void> {
  const { database, products } = job;
  const imageIds = products.flatMap(({ catalogueImageId }) => catalogueImageId ?? []);
  const processedIds = await selectPackWords(database);
  await processNewImages(job, 'Reading pack', imageIds, processedIds, async (imageId, image) => {
    const template = await createPackTemplate(await segmentPack(image));
    const words = await readPackageWords(image, PACK_DETECTION_LONG_EDGE);
    await upsertPackTemplate(
      database,
      imageId,
      template,
      words.map(({ text }) => text),
    );
  });
}

/** Stores the descriptors of each image of `viewKind` that lacks them for the job's networks. */
export async function extractDescriptors(job: IndexingJob, viewKind: ViewKind): Promise<void> {
  const { database, networks, products } = job;
  const key = { view_kind: viewKind, descriptor_version: getDescriptorVersion(networks) };
  const imageIds = products
    .filter((product) => product.viewKind === viewKind)
    .flatMap(({ viewImageIds }) => viewImageIds);
  const processedIds = await selectDescribedImageIds(database, key);
  const activity = viewKind === 'photos' ? 'Describing photo' : 'Describing image';
  await processNewImages(job, activity, imageIds, processedIds, async (imageId, image) => {
    const views: Descriptor[] = [];
    for (const view of viewKind === 'photos' ? [image] : renderViews(await segmentPack(image))) {
      views.push((await describeImage(view, networks)).descriptor);
    }
    await insertViews(database, key, imageId, views);
  });
}
