import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers or downloading its debugger. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface MetroOptions {
  projectDirectory: string;
  cliArguments: string[];
  environment: Record<string, string>;
  signal: AbortSignal;
}

/** Runs `expo start` until it exits or `signal` aborts. Throws if it fails. */
export async function runMetro({
  projectDirectory,
  cliArguments,
  environment,
  signal,
}: MetroOptions): Promise<void> {
  if (signal.aborted) return;
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
  signal.addEventListener('abort', () => metro.kill());

  const [exitCode] = await once(metro, 'exit');
  if (exitCode && !signal.aborted) throw new Error(`Metro stopped with exit code ${exitCode}.`);
}
