import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';

import { listen } from '../../src/http/listen';
import { BARCODE, createStubApp, listenOnLoopback } from './stubApp';

const directory = mkdtempSync(join(tmpdir(), 'siskin-tls-'));
const tls = { certificatePath: join(directory, 'cert.pem'), keyPath: join(directory, 'key.pem') };
execFileSync(
  'openssl',
  [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1', '-subj', '/CN=127.0.0.1'],
    ...[
      '-addext',
      'subjectAltName=IP:127.0.0.1',
      '-out',
      tls.certificatePath,
      '-keyout',
      tls.keyPath,
    ],
  ],
  { stdio: 'pipe' },
);
const cert = readFileSync(tls.certificatePath);
after(() => rmSync(directory, { recursive: true }));

async function getHttpsStatus(url: string): Promise<number | undefined> {
  const [response] = await once(https.get(url, { ca: cert, agent: false }), 'response');
  return response.resume().statusCode;
}

/** Terminates TLS and appends the client's address to `X-Forwarded-For`, as nginx does. */
async function startTlsProxy(upstreamUrl: string): Promise<https.Server> {
  const proxy = https.createServer(
    { cert, key: readFileSync(tls.keyPath) },
    (request, response) => {
      const chain = [request.headers['x-forwarded-for'] ?? [], request.socket.remoteAddress].flat();
      const headers = { 'X-Forwarded-For': chain.join(', ') };
      http.get(upstreamUrl + request.url, { headers }, (upstreamResponse) => {
        upstreamResponse.pipe(response.writeHead(Number(upstreamResponse.statusCode)));
      });
    },
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return proxy;
}

describe('HTTPS', () => {
  it('is served directly with the configured certificate', async (test) => {
    const server = await listen(createStubApp().app, { host: '127.0.0.1', port: 0, tls });
    test.after(server.close);
    assert.equal(await getHttpsStatus(`${server.url}/product/${BARCODE}`), 200);
  });

  it('is served through a proxy that terminates TLS', async (test) => {
    const server = await listenOnLoopback(createStubApp({ trustedProxies: ['127.0.0.1'] }).app);
    const proxy = await startTlsProxy(server.url);
    test.after(() => Promise.all([once(proxy.close(), 'close'), server.close()]));
    const { port } = proxy.address() as AddressInfo;
    assert.equal(await getHttpsStatus(`https://127.0.0.1:${port}/product/${BARCODE}`), 200);
  });
});

it('says what to change when the port is taken', async (test) => {
  const { app } = createStubApp();
  const server = await listenOnLoopback(app);
  test.after(server.close);
  const port = Number(new URL(server.url).port);
  await assert.rejects(listen(app, { host: '127.0.0.1', port, tls: null }), /Change HOST or PORT/);
});
