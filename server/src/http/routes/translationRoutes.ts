import { createRoute, type OpenAPIHono, z } from '@hono/zod-openapi';
import {
  languagePairSchema,
  translationRequestSchema,
  translationResultSchema,
} from '@siskin/contract';

import type { Translator } from '../backendServices';
import { getCancellationSignal } from '../deadline';
import { describeErrors, describeJson, ENGINE_ERROR_CODES } from '../openApi';
import { limitBodySize, MAX_JSON_BYTES } from '../bodyLimits';

const languagesRoute = createRoute({
  method: 'get',
  path: '/languages',
  summary: 'List the language pairs that this server translates',
  responses: {
    200: describeJson(z.array(languagePairSchema), 'The language pairs'),
    ...describeErrors(),
  },
});

const translateRoute = createRoute({
  method: 'post',
  path: '/translate',
  summary: 'Translate text',
  middleware: limitBodySize(MAX_JSON_BYTES),
  request: { body: { required: true, ...describeJson(translationRequestSchema, 'The text') } },
  responses: {
    200: describeJson(translationResultSchema, 'The translation'),
    ...describeErrors([...ENGINE_ERROR_CODES, 'unsupported_language', 'undetected_language']),
  },
});

export function addTranslationRoutes(app: OpenAPIHono, translator: Translator): void {
  app.openapi(languagesRoute, (context) => context.json(translator.listLanguagePairs(), 200));

  app.openapi(translateRoute, async (context) => {
    const request = context.req.valid('json');
    const signal = getCancellationSignal(context);
    return context.json(await translator.translateText(request, signal), 200);
  });
}
