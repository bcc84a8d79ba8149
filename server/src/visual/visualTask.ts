import sharp from 'sharp';

import { analysePhoto, type PhotoAnalysis } from './analysePhoto';
import { alignPacks, type PackAlignment, type Template } from './keypoints/alignPacks';
import { loadImageNetworks } from './networks/imageNetworks';

const WARM_UP_IMAGE_SIZE = 64;

export type VisualTaskInput =
  | { step: 'analyse'; imageBytes: Uint8Array; modelDirectory: string }
  | { step: 'align'; photo: Template; packs: Template[] };

export async function warmUp({ modelDirectory }: { modelDirectory: string }): Promise<void> {
  await loadImageNetworks(modelDirectory).catch((error: Error) => console.error(error.message));
  const size = { width: WARM_UP_IMAGE_SIZE, height: WARM_UP_IMAGE_SIZE };
  const blankImage = sharp({ create: { ...size, channels: 3, background: 'white' } });
  await analysePhoto(await blankImage.png().toBuffer(), modelDirectory, async () => {});
}

/** A search runs two steps in a worker, and shortlists products in the database between them. */
export default function runVisualTask(
  input: VisualTaskInput,
  checkCancellation: () => Promise<void>,
): Promise<PhotoAnalysis | (PackAlignment | null)[]> {
  return input.step === 'analyse'
    ? analysePhoto(input.imageBytes, input.modelDirectory, checkCancellation)
    : alignPacks(input.photo, input.packs);
}
