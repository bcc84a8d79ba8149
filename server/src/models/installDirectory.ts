import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/**
 * Creates or replaces `targetDirectory` with the files that `writeFiles` writes to a staging
 * directory. The staging directory is renamed into place, so `targetDirectory` never holds partial
 * content. If `writeFiles` throws, `targetDirectory` is unchanged.
 */
export async function installDirectory(
  targetDirectory: string,
  writeFiles: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  const parentDirectory = dirname(targetDirectory);
  await mkdir(parentDirectory, { recursive: true });
  // A sibling of the target, because `rename` does not cross file systems.
  const temporaryDirectory = await mkdtemp(join(parentDirectory, '.import-'));
  try {
    const stagingDirectory = join(temporaryDirectory, 'staging');
    await mkdir(stagingDirectory);
    await writeFiles(stagingDirectory);
    if (existsSync(targetDirectory)) {
      await rename(targetDirectory, join(temporaryDirectory, 'previous'));
    }
    await rename(stagingDirectory, targetDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
