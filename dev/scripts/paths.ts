import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PREVIEW_DIRECTORY = join(ROOT_DIRECTORY, 'dev');
/** Metro serves these files at the root of the preview. */
export const PUBLIC_DIRECTORY = join(PREVIEW_DIRECTORY, 'public');
export const SAMPLE_PICTURE_DIRECTORY = join(ROOT_DIRECTORY, 'output', 'sample-pictures');
