import { UPLOAD_LONG_EDGE_PIXELS } from '@siskin/contract';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';

import type { Rectangle, Size } from '@/core/geometry';

const JPEG_OPTIONS: SaveOptions = { format: SaveFormat.JPEG, compress: 0.85 };

/** Each method returns the URI of a temporary upright JPEG. Re-encoding drops all EXIF data. */
export interface PhotoEditor {
  /** Reduces the long edge to `UPLOAD_LONG_EDGE_PIXELS`. A smaller photo keeps its size. */
  downscalePhoto(uri: string): Promise<string>;
  /** `region` is in fractions of the photo's width and height. */
  cropPhoto(uri: string, region: Rectangle): Promise<string>;
}

async function editImage(
  uri: string,
  applyEdit: (context: ImageManipulatorContext, size: Size) => void,
  saveOptions: SaveOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  applyEdit(context, { width: original.width, height: original.height });
  const edited = await context.renderAsync();
  try {
    return await edited.saveAsync(saveOptions);
  } finally {
    // A decoded photo occupies tens of megabytes that the garbage collector does not account for.
    for (const nativeObject of [context, original, edited]) nativeObject.release();
  }
}

export function downscaleToJpeg(
  uri: string,
  maxLongEdge: number,
  saveOptions: SaveOptions = {},
): Promise<ImageResult> {
  function limitLongEdge(context: ImageManipulatorContext, { width, height }: Size): void {
    if (Math.max(width, height) <= maxLongEdge) return;
    context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
  }
  return editImage(uri, limitLongEdge, { ...JPEG_OPTIONS, ...saveOptions });
}

export const nativePhotoEditor: PhotoEditor = {
  downscalePhoto: async (uri) => (await downscaleToJpeg(uri, UPLOAD_LONG_EDGE_PIXELS)).uri,

  async cropPhoto(uri, region) {
    function cropToRegion(context: ImageManipulatorContext, { width, height }: Size): void {
      context.crop({
        originX: Math.floor(region.x * width),
        originY: Math.floor(region.y * height),
        width: Math.floor(region.width * width),
        height: Math.floor(region.height * height),
      });
    }
    return (await editImage(uri, cropToRegion, JPEG_OPTIONS)).uri;
  },
};
