import type { IncomingMessage } from 'node:http';
import { isIP } from 'node:net';

import type { MiddlewareHandler } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddr from 'proxy-addr';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { sendError } from './errorHandler';

const WINDOW_SECONDS = 60;
const IPV6_NETWORK_BYTES = 8;

/** Clients without a known IP address share one quota. */
const UNKNOWN_CLIENT_KEY = 'unknown';

/** An IPv6 subscriber controls a whole /64 network, so the network identifies the client. */
function getClientKey(address: string): string {
  const ipVersion = isIP(address);
  if (ipVersion === 0) return UNKNOWN_CLIENT_KEY;
  if (ipVersion === 4) return address;
  return ipaddr.process(address).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

/**
 * Limits the requests of each client. `X-Forwarded-For` is read from the right, and only as far
 * as `trustedProxies` wrote it, so a client cannot choose its own identity.
 */
export function limitRate(requestsPerMinute: number, trustedProxies: string[]): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: WINDOW_SECONDS });
  const isTrustedProxy = proxyAddr.compile(trustedProxies);

  return async (context, next) => {
    // `app.request()` has no socket.
    const incoming: IncomingMessage | undefined = context.env?.incoming;
    const key = incoming ? getClientKey(proxyAddr(incoming, isTrustedProxy)) : UNKNOWN_CLIENT_KEY;
    try {
      await limiter.consume(key);
    } catch (rejection) {
      const { msBeforeNext } = rejection as RateLimiterRes;
      context.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      return sendError(
        context,
        'rate_limited',
        `The limit is ${requestsPerMinute} requests a minute.`,
      );
    }
    await next();
  };
}
