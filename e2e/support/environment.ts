import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'output');

// These differ from the ports of `npm run dev`, so that both can run at once.
export const METRO_PORT = '8181';
export const SERVER_PORT = '8887';
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
export const API_URL = `http://127.0.0.1:${SERVER_PORT}`;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => join(directory, command)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (path === undefined)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}
