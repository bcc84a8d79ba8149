import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Empty variables count as unset, and keep a developer's .env file from changing the result. */
const BASE_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  DEBUG: '',
  TLS_CERTIFICATE_FILE: '',
  TLS_KEY_FILE: '',
  TRUSTED_PROXIES: '',
};

export interface ServerProcess {
  processId: number;
  /** Resolves with the exit code, or with null if a signal ended the process. */
  exit: Promise<number | null>;
  /** Returns everything that the server and its workers have written to stdout and stderr. */
  readOutput(): string;
  /** Resolves with the server's URL as soon as it accepts connections. */
  waitForUrl(): Promise<string>;
  /** Returns the process ids of the workers, as last logged. */
  listWorkerIds(): number[];
  /** Sends SIGTERM, waits for the exit and deletes the output. */
  close(): Promise<void>;
}

/** Runs the production entry point in its own process, on a free loopback port. */
export function spawnServer(environment: Record<string, string>): ServerProcess {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'siskin-server-'));
  const outputPath = join(outputDirectory, 'output.log');
  const outputFile = openSync(outputPath, 'a');
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...BASE_ENVIRONMENT, ...environment },
    stdio: ['ignore', outputFile, outputFile],
  });
  closeSync(outputFile);
  const exit = once(child, 'exit').then(([exitCode]): number | null => exitCode);
  const stopChild = (): boolean => child.kill('SIGTERM');
  process.on('exit', stopChild);
  const readOutput = (): string => readFileSync(outputPath, 'utf8');

  return {
    processId: Number(child.pid),
    exit,
    readOutput,

    waitForUrl: () =>
      waitUntil('the server listens', () => {
        if (child.exitCode !== null) throw new Error(`The server exited: ${readOutput()}`);
        return /"url":"([^"]+)","msg":"Listening/.exec(readOutput())?.[1];
      }),

    listWorkerIds: () =>
      JSON.parse(
        readOutput()
          .match(/(?<="workerIds":)\[.*?]/g)
          ?.at(-1) ?? '[]',
      ),

    async close() {
      stopChild();
      await exit;
      process.off('exit', stopChild);
      rmSync(outputDirectory, { recursive: true, force: true });
    },
  };
}

export async function waitUntilHealthy(serverUrl: string): Promise<void> {
  await waitUntil('/health answers 200', async () => {
    const response = await fetch(`${serverUrl}/health`);
    await response.arrayBuffer();
    return response.ok;
  });
}
