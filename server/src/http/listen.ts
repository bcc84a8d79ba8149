import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { type AddressInfo, isIPv6 } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import { CLIENT_TIMEOUT_MS } from '@siskin/contract';

import type { ServerConfig } from '../config';

const SERVER_OPTIONS: http.ServerOptions = {
  // Bounds how long a stalled upload holds memory.
  requestTimeout: 2 * CLIENT_TIMEOUT_MS,
  connectionsCheckingInterval: 5_000,
  // Exceeds the usual 60 s of proxies, so that they never reuse a connection that is closing.
  keepAliveTimeout: 65_000,
};

const IDLE_SWEEP_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  /** Stops accepting connections, and resolves when the requests in progress are answered. */
  close(): Promise<void>;
}

async function createServer(tls: ServerConfig['tls']): Promise<http.Server> {
  if (tls === null) return http.createServer(SERVER_OPTIONS);
  const [cert, key] = await Promise.all([readFile(tls.certificatePath), readFile(tls.keyPath)]);
  return https.createServer({ ...SERVER_OPTIONS, cert, key });
}

async function drainServer(server: http.Server): Promise<void> {
  // A client that keeps its connection busy is told to reconnect, which reaches another replica.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  // `close` ends only the connections that are idle when it is called.
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), CLIENT_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(sweepTimer);
  clearTimeout(timeoutTimer);
}

export async function listen(
  app: OpenAPIHono,
  { host, port, tls }: Pick<ServerConfig, 'host' | 'port' | 'tls'>,
): Promise<RunningServer> {
  const server = await createServer(tls);
  server.on('request', getRequestListener(app.fetch));
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot listen on ${host}:${port} (${error.code}). Change HOST or PORT.`);
  });

  const urlHost = isIPv6(host) ? `[${host}]` : host;
  return {
    url: `${tls ? 'https' : 'http'}://${urlHost}:${(server.address() as AddressInfo).port}`,
    close: () => drainServer(server),
  };
}
