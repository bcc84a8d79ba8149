import assert from 'node:assert/strict';

import type { OpenAPIHono } from '@hono/zod-openapi';
import { type ErrorCode, errorResponseSchema } from '@siskin/contract';
import sharp from 'sharp';

import type { BackendServices } from '../../src/http/backendServices';
import { createHttpApp } from '../../src/http/createHttpApp';
import { listen, type RunningServer } from '../../src/http/listen';
import { createMemoryLogger } from '../support/memoryLogger';

export const BARCODE = '3017620422003';

const EMPTY_SERVICES: BackendServices = {
  catalogue: {
    findProduct: async () => null,
    findOffers: async () => [],
    findImage: async () => null,
  },
  textRecogniser: { recogniseText: async () => ({ text: '', lang: null, truncated: false }) },
  translator: {
    listLanguagePairs: () => [],
    translateText: async ({ text }) => ({ translated: text, from: 'en', isApproximate: false }),
  },
  visualSearch: {
    identifyItem: async () => ({ label: '', confidence: 0, alternatives: [], candidates: [] }),
  },
  coinCounter: { countCoins: async () => ({ lines: [], unrecognised: 0, coins: [] }) },
  checkHealth: async () => ({ database: true, engines: true }),
};

interface StubAppOptions extends Partial<Omit<BackendServices, 'catalogue'>> {
  catalogue?: Partial<BackendServices['catalogue']>;
  rateLimitPerMinute?: number;
  trustedProxies?: string[];
}

/** Creates the HTTP layer alone, on services that find nothing unless they are overridden. */
export function createStubApp({
  rateLimitPerMinute = 1000,
  trustedProxies = [],
  catalogue,
  ...overrides
}: StubAppOptions = {}): { app: OpenAPIHono; logLines: string[] } {
  const { logger, lines } = createMemoryLogger();
  const services = {
    ...EMPTY_SERVICES,
    ...overrides,
    catalogue: { ...EMPTY_SERVICES.catalogue, ...catalogue },
  };
  const app = createHttpApp({ services, logger, rateLimitPerMinute, trustedProxies });
  return { app, logLines: lines };
}

export function listenOnLoopback(app: OpenAPIHono): Promise<RunningServer> {
  return listen(app, { host: '127.0.0.1', port: 0, tls: null });
}

export function createBlankImage(width = 64, height = 64): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function buildJsonPost(body: unknown): RequestInit {
  return {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

export async function assertError(
  response: Response,
  status: number,
  code: ErrorCode,
): Promise<void> {
  const body = errorResponseSchema.safeParse(await response.json());
  assert.deepEqual({ status: response.status, code: body.data?.error.code }, { status, code });
}
