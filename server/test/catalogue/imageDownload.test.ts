import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { after, beforeEach, describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { computeCheckDigit } from '@siskin/contract';

import {
  DEFAULT_DOWNLOAD_POLICY,
  downloadImage,
  type DownloadPolicy,
} from '../../src/catalogue/images/downloadImage';
import { isPublicAddress } from '../../src/catalogue/images/publicAddress';
import { drawImage, listReasons, setUpCatalogue } from './catalogueFixture';

const LOOPBACK_ADDRESS = '127.0.0.1';
const SLOW_RESPONSE_MS = 50;

const { importFeed, importDump, findProduct } = await setUpCatalogue();
const imageBytes = await drawImage('green');

let requestedPaths: string[] = [];
let openRequestCount = 0;
let maxOpenRequestCount = 0;

const server = createServer(async (request, response) => {
  const url = new URL(request.url ?? '', origin);
  requestedPaths.push(url.pathname);
  switch (url.pathname) {
    case '/image':
      return response.end(imageBytes);
    case '/slow':
      openRequestCount += 1;
      maxOpenRequestCount = Math.max(maxOpenRequestCount, openRequestCount);
      await setTimeout(SLOW_RESPONSE_MS);
      openRequestCount -= 1;
      return response.end(imageBytes);
    case '/unfinished':
      return response.write(imageBytes);
    case '/redirect':
      return response.writeHead(302, { location: url.searchParams.get('to') ?? '/redirect' }).end();
    case '/page':
      return response.end('<html></html>');
    default:
      return response.writeHead(404).end();
  }
});
await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
const { port } = server.address() as AddressInfo;
const origin = `http://images.test:${port}`;

beforeEach(() => {
  requestedPaths = [];
});
after(() => {
  server.closeAllConnections();
  server.close();
});

/** Every host name resolves to the test's own server. */
const guardedPolicy: DownloadPolicy = {
  ...DEFAULT_DOWNLOAD_POLICY,
  resolveHost: async () => [LOOPBACK_ADDRESS],
};
const openPolicy: DownloadPolicy = {
  ...guardedPolicy,
  isAddressAllowed: (address) => address === LOOPBACK_ADDRESS,
};

describe('isPublicAddress', () => {
  const privateAddresses =
    '0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 169.254.0.1 172.31.0.1 192.168.1.1';
  const privateIpv6Addresses =
    ':: ::1 ::ffff:127.0.0.1 64:ff9b::a00:1 2002:a00:1:: fd00::1 fe80::1';
  for (const address of `${privateAddresses} ${privateIpv6Addresses}`.split(' ')) {
    it(`refuses ${address}`, () => assert.equal(isPublicAddress(address), false));
  }
  for (const address of ['172.32.0.1', '2a00::1']) {
    it(`accepts ${address}`, () => assert.equal(isPublicAddress(address), true));
  }
});

describe('downloadImage', () => {
  it('follows a redirect', async () => {
    assert.deepEqual(await downloadImage(`${origin}/redirect?to=/image`, openPolicy), imageBytes);
  });

  for (const host of ['images.test', LOOPBACK_ADDRESS]) {
    it(`sends no request to the private host ${host}`, async () => {
      await assert.rejects(downloadImage(`http://${host}:${port}/image`, guardedPolicy), /private/);
      assert.deepEqual(requestedPaths, []);
    });
  }

  it('checks the address again after a redirect', async () => {
    const policy = { ...openPolicy, isAddressAllowed: () => requestedPaths.length === 0 };
    await assert.rejects(downloadImage(`${origin}/redirect?to=/image`, policy), /private/);
    assert.deepEqual(requestedPaths, ['/redirect']);
  });

  it('stops an endless redirect', async () => {
    await assert.rejects(downloadImage(`${origin}/redirect`, openPolicy), /redirects more than/);
  });

  it('stops at the size limit', async () => {
    const policy = { ...openPolicy, maxBytes: 10 };
    await assert.rejects(downloadImage(`${origin}/unfinished`, policy), /larger than 10 bytes/);
  });

  it('stops at the timeout', async () => {
    const policy = { ...openPolicy, timeoutMs: 100 };
    await assert.rejects(downloadImage(`${origin}/unfinished`, policy), /timed out/);
  });
});

describe('an import', () => {
  it('downloads nothing without the option', async () => {
    await importFeed([{ image_link: `${origin}/image` }]);
    assert.deepEqual(requestedPaths, []);
  });

  it('stores the image that a record names', async () => {
    await importDump([{ image_front_url: `${origin}/image` }], { downloadPolicy: openPolicy });
    assert.match((await findProduct())?.imageUrl ?? '', /^\/images\/\w+$/);
  });

  it('does not download for a product that has an image', async () => {
    await importFeed([{ image_link: `${origin}/image` }], { downloadPolicy: openPolicy });
    await importFeed([{ image_link: `${origin}/image` }], { downloadPolicy: openPolicy });
    assert.deepEqual(requestedPaths, ['/image']);
  });

  for (const [path, expectedReason] of [
    ['/page', 'the download is not a complete image'],
    ['/missing', 'the image host answered with status 404'],
  ]) {
    it(`warns that ${expectedReason}`, async () => {
      const { warnings } = await importFeed([{ image_link: origin + path }], {
        downloadPolicy: openPolicy,
      });
      assert.deepEqual(listReasons(warnings), [expectedReason]);
    });
  }

  it('keeps to the concurrency limit', async () => {
    const rows = ['1', '2', '3', '4', '5', '6'].map((digit) => ({
      gtin: `400000${digit}${computeCheckDigit(`400000${digit}`)}`,
      image_link: `${origin}/slow`,
    }));

    await importFeed(rows, { downloadPolicy: { ...openPolicy, concurrency: 2 } });

    assert.equal(requestedPaths.length, rows.length);
    assert.ok(maxOpenRequestCount <= 2);
  });
});
