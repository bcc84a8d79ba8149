import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';

import { RowError } from '../import/importReport';
import { parseHttpUrl } from '../values/text';
import { isPublicAddress } from './publicAddress';

const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const USER_AGENT = 'Siskin catalogue import';

export interface DownloadPolicy {
  maxBytes: number;
  /** For one image, including its redirects. */
  timeoutMs: number;
  concurrency: number;
  resolveHost(hostname: string): Promise<string[]>;
  isAddressAllowed(address: string): boolean;
}

export const DEFAULT_DOWNLOAD_POLICY: DownloadPolicy = {
  maxBytes: 10 * 1024 * 1024,
  timeoutMs: 20_000,
  concurrency: 4,
  resolveHost: async (hostname) =>
    (await lookup(hostname, { all: true })).map(({ address }) => address),
  isAddressAllowed: isPublicAddress,
};

async function resolveAllowedAddresses(url: URL, policy: DownloadPolicy): Promise<string[]> {
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const addresses = isIP(host) === 0 ? await policy.resolveHost(host) : [host];
  if (addresses.length === 0 || !addresses.every(policy.isAddressAllowed)) {
    throw new RowError('the image host has a private address');
  }
  return addresses;
}

async function sendRequest(
  url: URL,
  policy: DownloadPolicy,
  signal: AbortSignal,
): Promise<IncomingMessage> {
  const addresses = await resolveAllowedAddresses(url, policy);
  // The connection uses the checked addresses, so a second DNS answer cannot redirect it.
  const checkedLookup: LookupFunction = (_hostname, _options, callback) =>
    callback(
      null,
      addresses.map((address) => ({ address, family: isIP(address) })),
    );
  const options = {
    lookup: checkedLookup,
    autoSelectFamily: true,
    agent: false,
    signal,
    headers: { 'user-agent': USER_AGENT },
  };
  const request = (url.protocol === 'https:' ? https : http).get(url, options);
  const [response] = await once(request, 'response');
  // After the headers, an error also ends the response stream, where the caller receives it.
  request.on('error', () => {});
  return response;
}

async function readBody(response: IncomingMessage, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new RowError(`the image is larger than ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function followRedirects(
  firstUrl: string,
  policy: DownloadPolicy,
  signal: AbortSignal,
): Promise<Buffer> {
  let url = firstUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await sendRequest(new URL(url), policy, signal);
    const { statusCode = 0, headers } = response;
    if (statusCode === 200) return readBody(response, policy.maxBytes);
    response.destroy();
    if (!REDIRECT_STATUSES.has(statusCode) || headers.location === undefined) {
      throw new RowError(`the image host answered with status ${statusCode}`);
    }
    const nextUrl = parseHttpUrl(new URL(headers.location, url).href);
    if (nextUrl === null) throw new RowError('the image redirects to a URL that is not http(s)');
    url = nextUrl;
  }
  throw new RowError(`the image redirects more than ${MAX_REDIRECT_COUNT} times`);
}

/** Downloads the http(s) `url` within the limits of `policy`. Every failure is a `RowError`. */
export async function downloadImage(url: string, policy: DownloadPolicy): Promise<Buffer> {
  const signal = AbortSignal.timeout(policy.timeoutMs);
  try {
    return await followRedirects(url, policy, signal);
  } catch (error) {
    if (error instanceof RowError) throw error;
    throw new RowError(
      signal.aborted ? 'the image download timed out' : 'the image download failed',
    );
  }
}
