import { createRequire } from 'node:module';

import type * as openCvExports from '@techstark/opencv-js';

export type OpenCv = typeof openCvExports;

let openCvPromise: Promise<OpenCv> | undefined;

function initialiseOpenCv(): Promise<OpenCv> {
  // The module is a thenable that resolves to itself, so awaiting it, as `import()` does, never
  // returns. It is loaded with `require`, and the promise resolves to a copy without `then`.
  const openCvModule = createRequire(import.meta.url)('@techstark/opencv-js');
  return new Promise((resolve) => {
    openCvModule.then(() => resolve({ ...openCvModule, then: undefined }));
  });
}

/** Loads OpenCV once per process. The caller must `delete()` every OpenCV object it creates. */
export function loadOpenCv(): Promise<OpenCv> {
  openCvPromise ??= initialiseOpenCv();
  return openCvPromise;
}
