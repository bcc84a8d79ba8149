import { decodeImage } from '../images/decodeImage';
import { describeImage, getDescriptorVersion, type Descriptor } from './appearance/describeImage';
import { createPhotoTemplate, type Template } from './keypoints/alignPacks';
import { loadImageNetworks } from './networks/imageNetworks';
import { rankGenericNames, type GenericName } from './networks/rankGenericNames';
import { readBarcode } from './readBarcode';
import type { PackageWord } from './text/packageWords';
import { readPackageWords } from './text/readPackageWords';

const PHOTO_LONG_EDGE = 1600;
const TEXT_DETECTION_LONG_EDGE = 640;

/** Everything that the search needs from a photo. It does not depend on the catalogue. */
export interface PhotoAnalysis {
  barcode: string | null;
  words: PackageWord[];
  descriptor: Descriptor;
  descriptorVersion: string;
  genericNames: GenericName[];
  template: Template;
}

export async function analysePhoto(
  imageBytes: Uint8Array,
  modelDirectory: string,
  checkCancellation: () => Promise<void>,
): Promise<PhotoAnalysis> {
  const image = await decodeImage(imageBytes, PHOTO_LONG_EDGE);
  const barcode = await readBarcode(image);
  await checkCancellation();
  const words = await readPackageWords(image, TEXT_DETECTION_LONG_EDGE);
  await checkCancellation();
  // The networks are optional, and `warmUp` has reported any that are damaged.
  const networks = await loadImageNetworks(modelDirectory).catch(() => null);
  const { descriptor, networkOutputs } = await describeImage(image, networks);
  await checkCancellation();
  return {
    barcode,
    words,
    descriptor,
    descriptorVersion: getDescriptorVersion(networks),
    genericNames: rankGenericNames(networkOutputs.map(({ classLogits }) => classLogits)),
    template: await createPhotoTemplate(image),
  };
}
