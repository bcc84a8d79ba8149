import { expect, request } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

const START_TIMEOUT_MS = 600_000;

/** Waits for Metro's first bundle and for the server's engines, which no test should pay for. */
export default async function waitForPreview(): Promise<void> {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: START_TIMEOUT_MS });
  const html = await (await client.get('/')).text();
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(html) ?? [];
  await expect(await client.get(bundlePath)).toBeOK();
  await expect(async () => expect(await client.get(`${API_URL}/health`)).toBeOK()).toPass({
    timeout: START_TIMEOUT_MS,
  });
  await client.dispose();
}
