import { createRoute, type OpenAPIHono, z } from '@hono/zod-openapi';
import { errorResponseSchema } from '@siskin/contract';

import { RequestError } from '../../requestError';
import type { BackendServices } from '../backendServices';
import { describeJson } from '../openApi';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check readiness',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'The database and engines are ready'),
    503: describeJson(errorResponseSchema, 'unavailable'),
  },
});

export function addHealthRoute(app: OpenAPIHono, services: BackendServices): void {
  app.openapi(healthRoute, async (context) => {
    const { database, engines } = await services.checkHealth();
    if (!database) throw new RequestError('unavailable', 'The database is unavailable.');
    if (!engines) throw new RequestError('unavailable', 'The engines are not ready.');
    return context.json({ status: 'ok' as const }, 200);
  });
}
