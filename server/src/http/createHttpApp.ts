import { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import type { Logger } from 'pino';

import type { BackendServices } from './backendServices';
import { enforceDeadline } from './deadline';
import { createErrorHandler, createValidationError, sendError } from './errorHandler';
import { limitRate } from './rateLimit';
import { logRequests } from './requestLog';
import { addCatalogueRoutes } from './routes/catalogueRoutes';
import { addHealthRoute } from './routes/healthRoute';
import { addPhotoRoutes } from './routes/photoRoutes';
import { addTranslationRoutes } from './routes/translationRoutes';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface HttpAppOptions {
  services: BackendServices;
  logger: Logger;
  rateLimitPerMinute: number;
  trustedProxies: string[];
}

const setDefaultHeaders: MiddlewareHandler = (context, next) => {
  // The API is public and takes no credentials, so any origin may call it.
  context.header('Access-Control-Allow-Origin', '*');
  // Keeps barcodes and labels out of the HTTP caches of phones and proxies.
  context.header('Cache-Control', 'no-store');
  context.header('X-Content-Type-Options', 'nosniff');
  return next();
};

export function createHttpApp({
  services,
  logger,
  rateLimitPerMinute,
  trustedProxies,
}: HttpAppOptions): OpenAPIHono {
  const app = new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
  app.onError(createErrorHandler(logger));
  app.notFound((context) => sendError(context, 'not_found', 'No route has this method and path.'));

  app.use(logRequests(logger), setDefaultHeaders, enforceDeadline);
  // Precedes the rate limit, which must not refuse the probes of a load balancer.
  addHealthRoute(app, services);
  app.use(limitRate(rateLimitPerMinute, trustedProxies));

  app.options('*', cors({ allowMethods: ['GET', 'POST'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  addCatalogueRoutes(app, services.catalogue);
  addPhotoRoutes(app, services);
  addTranslationRoutes(app, services.translator);
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Siskin API', version: '1.0.0' } });
  return app;
}
