import type { Scan } from './scanSchema';

export const SCANS_DIRECTORY = 'scans';
const MAX_FILE_NAME_SEGMENTS = 2;

function isValidSegment(segment: string): boolean {
  return !['', '.', '..'].includes(segment) && !segment.includes('/');
}

/** Throws if `scanId` is not one path segment, since the result is passed to a recursive delete. */
export function getScanDirectory(scanId: string): string {
  if (!isValidSegment(scanId)) throw new RangeError('scanId must be one path segment.');
  return `${SCANS_DIRECTORY}/${scanId}`;
}

/**
 * Returns the path of a scan's file, relative to the document directory. `fileName` may start with
 * one subdirectory, which must hold no other file: it is kept or deleted as a whole.
 */
export function createScanFilePath(scanId: string, fileName: string): string {
  const segments = fileName.split('/');
  if (segments.length > MAX_FILE_NAME_SEGMENTS || !segments.every(isValidSegment)) {
    throw new RangeError('fileName must have the form "<name>" or "<directory>/<name>".');
  }
  return `${getScanDirectory(scanId)}/${fileName}`;
}

/** Lists each file that `scan` refers to, once. */
export function listScanFilePaths(scan: Scan): string[] {
  const paths = [scan.imagePath];
  if (scan.kind === 'visual') paths.push(scan.croppedImagePath);
  if (scan.kind === 'text') paths.push(...scan.pages.map((page) => page.imagePath), scan.pdfPath);
  return [...new Set(paths)].filter((path) => path !== null);
}
