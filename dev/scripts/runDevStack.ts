import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { readServerConfig, type ServerConfig } from '../../server/src/config';
import { createDatabaseIfMissing } from '../../server/src/database/createDatabase';
import { startServer } from '../../server/src/startServer';
import { writeSampleCatalogue, type SampleCatalogue } from '../sampleData/writeSampleCatalogue';
import { writeSamplePictures } from '../sampleData/writeSamplePictures';
import { importSampleCatalogue } from './importSampleCatalogue';
import {
  PREVIEW_DIRECTORY,
  PUBLIC_DIRECTORY,
  ROOT_DIRECTORY,
  SAMPLE_PICTURE_DIRECTORY,
} from './paths';
import { runMetro } from './runMetro';

export const DEV_MODES = ['preview', 'fake', 'phone'] as const;
export type DevMode = (typeof DEV_MODES)[number];

const DECODER_FILE_NAME = 'zxing_reader.wasm';

function getMetroPort(): string {
  return process.env.METRO_PORT ?? '8081';
}

function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const entry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (entry) return entry.address;
  throw new Error('This computer has no local network address. Join the network of your phone.');
}

/** Writes the sample catalogue, the sample pictures and the browser's barcode decoder. */
async function writeSampleFiles(): Promise<SampleCatalogue> {
  console.log('Preparing the sample catalogue and pictures…');
  const [catalogue] = await Promise.all([
    writeSampleCatalogue(PUBLIC_DIRECTORY),
    writeSamplePictures(SAMPLE_PICTURE_DIRECTORY),
  ]);
  const decoderPath = createRequire(import.meta.url).resolve(
    `zxing-wasm/reader/${DECODER_FILE_NAME}`,
  );
  await copyFile(decoderPath, join(PUBLIC_DIRECTORY, DECODER_FILE_NAME));
  return catalogue;
}

function printAddresses(addresses: Record<string, string>): void {
  const rows = Object.entries({ ...addresses, 'Sample pictures': SAMPLE_PICTURE_DIRECTORY });
  const table = rows.map(([name, address]) => `  ${name.padEnd(17)}${address}`).join('\n');
  console.log(
    `\n${table}\n\nScan a sample picture with "Choose a photo". Ctrl-C stops everything.\n`,
  );
}

/** An empty `apiUrl` selects the fake services. The app benchmark sets OPTIMISE_PREVIEW. */
function runPreview(apiUrl: string, signal: AbortSignal): Promise<void> {
  const optimisationArguments = process.env.OPTIMISE_PREVIEW ? ['--no-dev', '--minify'] : [];
  printAddresses({
    Preview: `http://localhost:${getMetroPort()}`,
    Server: apiUrl || 'fake services',
  });
  return runMetro({
    projectDirectory: PREVIEW_DIRECTORY,
    cliArguments: ['--web', '--localhost', '--port', getMetroPort(), ...optimisationArguments],
    environment: { EXPO_PUBLIC_API_URL: apiUrl, BROWSER: 'none' },
    signal,
  });
}

function runPhoneBundler(apiUrl: string, signal: AbortSignal): Promise<void> {
  const { hostname } = new URL(apiUrl);
  printAddresses({ Metro: `http://${hostname}:${getMetroPort()}`, Server: apiUrl });
  return runMetro({
    projectDirectory: ROOT_DIRECTORY,
    cliArguments: ['--dev-client', '--lan', '--port', getMetroPort()],
    environment: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
    signal,
  });
}

function createStopSignal(): AbortSignal {
  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort());
  process.on('SIGTERM', () => controller.abort());
  return controller.signal;
}

/** Runs the backend and Metro until SIGINT or SIGTERM. Only `phone` listens beyond loopback. */
export async function runDevStack(mode: DevMode): Promise<void> {
  if (mode === 'fake') {
    await writeSampleFiles();
    return runPreview('', createStopSignal());
  }

  const config: ServerConfig = {
    ...readServerConfig({ LOG_LEVEL: 'warn', ...process.env }),
    host: mode === 'phone' ? findLocalNetworkAddress() : '127.0.0.1',
  };
  await createDatabaseIfMissing(config.databaseUrl);
  await importSampleCatalogue(await writeSampleFiles(), config);
  const server = await startServer(config);
  try {
    await (mode === 'phone' ? runPhoneBundler : runPreview)(server.url, createStopSignal());
  } finally {
    await server.close();
  }
}
