import type { Context, MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Logger } from 'pino';

/** Returns the pattern of the route that matches the request, or null if only middleware does. */
export function getRoutePattern(context: Context): string | null {
  return matchedRoutes(context).find(({ method }) => method !== 'ALL')?.path ?? null;
}

/** Logs the route pattern, never the URL, which can hold a barcode or a label. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info({
      method: context.req.method,
      route: getRoutePattern(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    });
  };
}
