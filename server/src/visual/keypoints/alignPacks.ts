import type { RgbImage } from '../../images/decodeImage';
import { resizeImage } from '../../images/transformImage';
import { compareColours, type Colour, type ColourAgreement } from './compareColours';
import { detectKeypoints, type Keypoints } from './detectKeypoints';
import { estimatePose, projectPoint, type Pose } from './estimatePose';
import { expandKeypoints, findConsistentMatches } from './matchKeypoints';
import type { Pack } from './segmentPack';

const PACK_KEYPOINT_COUNT = 500;
const PACK_THUMBNAIL_REDUCTION = 8;
const PHOTO_LONG_EDGE = 512;
const PHOTO_KEYPOINT_COUNT = 3000;
const PHOTO_THUMBNAIL_REDUCTION = 4;
const MIN_VISIBLE_PIXEL_COUNT = 50;

/** What alignment needs of a pack or a photo. */
export interface Template {
  keypoints: Keypoints;
  thumbnail: RgbImage;
}

export interface PackAlignment extends ColourAgreement {
  inlierCount: number;
}

async function createTemplate(
  image: RgbImage,
  keypointCount: number,
  thumbnailReduction: number,
): Promise<Template> {
  return {
    keypoints: await detectKeypoints(image, keypointCount),
    thumbnail: await resizeImage(image, Math.max(image.width, image.height) / thumbnailReduction),
  };
}

export function createPackTemplate(pack: Pack): Promise<Template> {
  return createTemplate(pack, PACK_KEYPOINT_COUNT, PACK_THUMBNAIL_REDUCTION);
}

export async function createPhotoTemplate(photo: RgbImage): Promise<Template> {
  const image = await resizeImage(photo, PHOTO_LONG_EDGE);
  return createTemplate(image, PHOTO_KEYPOINT_COUNT, PHOTO_THUMBNAIL_REDUCTION);
}

function readColour({ pixels, width }: RgbImage, x: number, y: number): Colour {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
  return [pixels[offset]!, pixels[offset + 1]!, pixels[offset + 2]!];
}

/** Variants of a brand share a logo, and so keypoints, but differ elsewhere on the pack. */
function compareThumbnails(pack: RgbImage, photo: RgbImage, pose: Pose): ColourAgreement | null {
  const packColours: Colour[] = [];
  const photoColours: Colour[] = [];
  for (let y = 0.5; y < pack.height; y += 1) {
    for (let x = 0.5; x < pack.width; x += 1) {
      const point = projectPoint(pose, x * PACK_THUMBNAIL_REDUCTION, y * PACK_THUMBNAIL_REDUCTION);
      const photoX = point[0] / PHOTO_THUMBNAIL_REDUCTION;
      const photoY = point[1] / PHOTO_THUMBNAIL_REDUCTION;
      if (photoX >= 0 && photoX < photo.width && photoY >= 0 && photoY < photo.height) {
        packColours.push(readColour(pack, x, y));
        photoColours.push(readColour(photo, photoX, photoY));
      }
    }
  }
  if (packColours.length < MIN_VISIBLE_PIXEL_COUNT) return null;
  return compareColours(packColours, photoColours);
}

/** Locates each of `packs` in `photo`. The result is null for a pack that is not found. */
export async function alignPacks(
  photo: Template,
  packs: Template[],
): Promise<(PackAlignment | null)[]> {
  const photoKeypoints = expandKeypoints(photo.keypoints);
  const alignments: (PackAlignment | null)[] = [];
  for (const pack of packs) {
    const matches = await findConsistentMatches(photoKeypoints, expandKeypoints(pack.keypoints));
    const pose = await estimatePose(matches);
    const agreement = pose && compareThumbnails(pack.thumbnail, photo.thumbnail, pose);
    alignments.push(pose && agreement && { ...agreement, inlierCount: pose.inlierCount });
  }
  return alignments;
}
