import { Command, Option } from 'commander';

import { readModelDirectory } from '../config';
import { importModels, MODEL_KINDS, type ModelKind } from '../models/importModels';
import { MOZILLA_REGISTRY_URL } from '../translation/import/listRegistryModels';
import { runCommand } from './runCommand';

const options = new Command('npm run models:import --')
  .description('Installs the optional translation models and image networks in MODEL_DIRECTORY.')
  .option('--source <directory>', 'copy from its translation/ and image-weights/ subdirectories')
  .addOption(
    new Option(
      '--registry <url>',
      "download translation models from this copy of Mozilla's registry",
    )
      .default(MOZILLA_REGISTRY_URL)
      .conflicts('source'),
  )
  .addOption(new Option('--only <kind>', 'import one kind of model').choices(MODEL_KINDS))
  .parse()
  .opts<{ source?: string; registry: string; only?: ModelKind }>();

await runCommand(async () => {
  const modelDirectory = readModelDirectory(process.env);
  const results = importModels({
    sourceDirectory: options.source,
    registryUrl: options.registry,
    kinds: options.only ? [options.only] : MODEL_KINDS,
    modelDirectory,
  });
  const installedKinds = new Set<ModelKind>();
  for await (const { kind, name, errorMessage } of results) {
    if (errorMessage === null) {
      console.log(`Installed ${name}`);
      installedKinds.add(kind);
    } else {
      console.error(`Did not install ${name}: ${errorMessage}`);
      process.exitCode = 1;
    }
  }
  if (installedKinds.has('image-weights')) {
    console.log('Run "npm run visual:index" to index the catalogue\'s images with the networks.');
  }
  if (installedKinds.size > 0)
    console.log(`Restart the server to load the models in ${modelDirectory}.`);
});
