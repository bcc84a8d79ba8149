import type { RgbImage } from '../../images/decodeImage';
import type { ImageNetworks, NetworkOutput } from '../networks/imageNetworks';
import { computeColourHistograms, COLOUR_HISTOGRAM_COUNT } from './colourHistograms';

/** Increment after any change to descriptors or pack templates, so that images are re-indexed. */
export const FEATURE_FORMAT = 1;

export const COLOUR_DESCRIPTOR_VERSION = `${FEATURE_FORMAT}:colour`;

/** Colour histograms, then pooled network layers. Each block holds quantised square roots. */
export type Descriptor = Uint8Array[];

/** Descriptors are comparable only if they have the same version. */
export function getDescriptorVersion(networks: ImageNetworks | null): string {
  return networks === null ? COLOUR_DESCRIPTOR_VERSION : `${FEATURE_FORMAT}:${networks.checksum}`;
}

/** Converts `descriptor` from `version` to `targetVersion`, or returns null if it cannot. */
export function convertDescriptor(
  descriptor: Descriptor,
  version: string,
  targetVersion: string,
): Descriptor | null {
  if (version === targetVersion) return descriptor;
  if (targetVersion !== COLOUR_DESCRIPTOR_VERSION) return null;
  return descriptor.slice(0, COLOUR_HISTOGRAM_COUNT);
}

function quantiseBlock(values: Float32Array): Uint8Array {
  const maximum = Math.max(Number.MIN_VALUE, ...values);
  return Uint8Array.from(values, (value) => Math.round(255 * Math.sqrt(value / maximum)));
}

export async function describeImage(
  image: RgbImage,
  networks: ImageNetworks | null,
): Promise<{ descriptor: Descriptor; networkOutputs: NetworkOutput[] }> {
  const networkOutputs = (await networks?.runNetworks(image)) ?? [];
  const blocks = [
    ...(await computeColourHistograms(image)),
    ...networkOutputs.flatMap(({ pooledLayers }) => pooledLayers),
  ];
  return { descriptor: blocks.map(quantiseBlock), networkOutputs };
}
