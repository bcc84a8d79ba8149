import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, createStubApp, listenOnLoopback } from './stubApp';

const PROXY_ADDRESS = '127.0.0.1';

/** Sends one request for each `X-Forwarded-For` value to a server that allows one a client. */
async function getStatuses(trustedProxies: string[], forwardedFor: string[]): Promise<number[]> {
  const server = await listenOnLoopback(
    createStubApp({ rateLimitPerMinute: 1, trustedProxies }).app,
  );
  const statuses: number[] = [];
  for (const value of forwardedFor) {
    const headers = { 'X-Forwarded-For': value, 'X-Real-IP': value, Forwarded: `for=${value}` };
    statuses.push((await fetch(`${server.url}/languages`, { headers })).status);
  }
  await server.close();
  return statuses;
}

describe('past the limit', () => {
  async function requestTwice(path: string): Promise<Response> {
    const { app } = createStubApp({ rateLimitPerMinute: 1 });
    await app.request('/languages');
    return app.request(path);
  }

  it('answers 429 with Retry-After', async () => {
    const response = await requestTwice('/languages');
    await assertError(response, 429, 'rate_limited');
    assert.match(response.headers.get('Retry-After') ?? '', /^[1-9]\d?$/);
  });

  it('refuses image requests too', async () => {
    await assertError(await requestTwice('/images/abc'), 429, 'rate_limited');
  });

  it('still answers health checks', async () => {
    assert.equal((await requestTwice('/health')).status, 200);
  });

  it('accepts the client again a minute later', async ({ mock }) => {
    mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const { app } = createStubApp({ rateLimitPerMinute: 1 });
    await app.request('/languages');
    mock.timers.tick(60_001);
    assert.equal((await app.request('/languages')).status, 200);
  });
});

describe('without a trusted proxy', () => {
  it('ignores forwarding headers', async () => {
    assert.deepEqual(await getStatuses([], ['192.0.2.1', '192.0.2.2']), [200, 429]);
  });

  it('ignores them when only another address is trusted', async () => {
    assert.deepEqual(await getStatuses(['10.0.0.0/8'], ['192.0.2.1', '192.0.2.2']), [200, 429]);
  });
});

describe('behind a trusted proxy', () => {
  it('counts each forwarded client separately', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.1'];
    assert.deepEqual(await getStatuses([PROXY_ADDRESS], addresses), [200, 200, 429]);
  });

  it('ignores the addresses that the client put before its own', async () => {
    const chains = ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1'];
    assert.deepEqual(await getStatuses([PROXY_ADDRESS], chains), [200, 429]);
  });

  it('counts an IPv6 /64 network as one client', async () => {
    const addresses = ['2001:db8:0:1::1', '2001:db8:0:2::1', '2001:db8:0:1::2'];
    assert.deepEqual(await getStatuses([PROXY_ADDRESS], addresses), [200, 200, 429]);
  });

  it('counts an IPv4-mapped address as its IPv4 address', async () => {
    const addresses = ['::ffff:192.0.2.1', '::ffff:192.0.2.2', '192.0.2.1'];
    assert.deepEqual(await getStatuses([PROXY_ADDRESS], addresses), [200, 200, 429]);
  });

  it('gives no new quota for a value that is not an address', async () => {
    assert.deepEqual(await getStatuses([PROXY_ADDRESS], ['first', 'second']), [200, 429]);
  });
});
