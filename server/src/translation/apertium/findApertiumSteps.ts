import { existsSync, realpathSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { Direction, TranslationStep } from '../engine';

export const MODE_CONVERTER_COMMAND = 'apertium-wblank-mode';

const MODES: (Direction & { name: string; debianPackage: string })[] = [
  { from: 'en', to: 'es', name: 'eng-spa', debianPackage: 'apertium-eng-spa' },
  { from: 'es', to: 'en', name: 'spa-eng', debianPackage: 'apertium-eng-spa' },
  { from: 'es', to: 'ca', name: 'spa-cat', debianPackage: 'apertium-spa-cat' },
  { from: 'ca', to: 'es', name: 'cat-spa', debianPackage: 'apertium-spa-cat' },
  { from: 'ca', to: 'fr', name: 'cat-fra', debianPackage: 'apertium-fra-cat' },
  { from: 'fr', to: 'ca', name: 'fra-cat', debianPackage: 'apertium-fra-cat' },
  { from: 'es', to: 'it', name: 'spa-ita', debianPackage: 'apertium-spa-ita' },
  { from: 'it', to: 'es', name: 'ita-spa', debianPackage: 'apertium-spa-ita' },
  { from: 'es', to: 'pt', name: 'es-pt_BR', debianPackage: 'apertium-es-pt' },
  { from: 'pt', to: 'es', name: 'pt-es', debianPackage: 'apertium-es-pt' },
  { from: 'es', to: 'gl', name: 'es-gl', debianPackage: 'apertium-es-gl' },
  { from: 'gl', to: 'es', name: 'gl-es', debianPackage: 'apertium-es-gl' },
];

interface ApertiumInstallation {
  steps: TranslationStep[];
  missingPackages: string[];
}

/** Finds Apertium on `searchPath`, and the modes in `share/apertium` of the same prefix. */
export function findApertiumSteps(searchPath: string): ApertiumInstallation {
  const binaryDirectory = searchPath
    .split(delimiter)
    .find((directory) => existsSync(join(directory, MODE_CONVERTER_COMMAND)));
  if (binaryDirectory === undefined) {
    const pairPackages = new Set(MODES.map((mode) => mode.debianPackage));
    return { steps: [], missingPackages: ['apertium', ...pairPackages] };
  }

  // `/bin` may be a symbolic link to `/usr/bin`.
  const modeDirectory = join(realpathSync(binaryDirectory), '../share/apertium/modes');
  const steps: TranslationStep[] = [];
  const missingPackages = new Set<string>();
  for (const { from, to, name, debianPackage } of MODES) {
    const path = join(modeDirectory, `${name}.mode`);
    if (existsSync(path)) steps.push({ from, to, engine: 'apertium', path });
    else missingPackages.add(debianPackage);
  }
  return { steps, missingPackages: [...missingPackages] };
}
