import { join } from 'node:path';

import { installDirectory } from '../../models/installDirectory';
import { getTranslationDirectory, writeModel } from '../bergamot/modelFiles';
import type { probeModel } from '../bergamot/probeModel';
import { formatDirection } from '../engine';
import type { ModelCandidate } from './modelCandidate';

/** Replaces the installed model of the same direction, unless verification or `probe` throws. */
export async function installModel(
  { direction, readFiles }: ModelCandidate,
  modelDirectory: string,
  probe: typeof probeModel,
): Promise<void> {
  const model = await probe(await readFiles(), direction);
  const targetDirectory = join(getTranslationDirectory(modelDirectory), formatDirection(direction));
  await installDirectory(targetDirectory, (stagingDirectory) =>
    writeModel(stagingDirectory, model),
  );
}
