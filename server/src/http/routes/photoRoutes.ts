import { createRoute, type OpenAPIHono, type z } from '@hono/zod-openapi';
import {
  coinCurrencySchema,
  coinResultSchema,
  ocrResultSchema,
  visualResultSchema,
} from '@siskin/contract';

import type { BackendServices } from '../backendServices';
import { runWithDeadline } from '../deadline';
import { describeErrors, describeJson, ENGINE_ERROR_CODES } from '../openApi';
import {
  imageFormSchema,
  limitBodySize,
  MAX_UPLOAD_BYTES,
  readUploadedImage,
} from '../requestBody';

function createPhotoRoute<Form extends z.ZodObject, Result extends z.ZodType>(
  path: string,
  summary: string,
  formSchema: Form,
  resultSchema: Result,
) {
  return createRoute({
    method: 'post',
    path,
    summary,
    middleware: limitBodySize(MAX_UPLOAD_BYTES),
    request: {
      body: { required: true, content: { 'multipart/form-data': { schema: formSchema } } },
    },
    responses: {
      200: describeJson(resultSchema, 'The result'),
      ...describeErrors([...ENGINE_ERROR_CODES, 'unsupported_image']),
    },
  });
}

const coinFormSchema = imageFormSchema.extend({ currency: coinCurrencySchema });

const ocrRoute = createPhotoRoute('/ocr', 'Recognise text', imageFormSchema, ocrResultSchema);
const visualRoute = createPhotoRoute(
  '/visual',
  'Identify an item',
  imageFormSchema,
  visualResultSchema,
);
const coinsRoute = createPhotoRoute('/coins', 'Count coins', coinFormSchema, coinResultSchema);

export function addPhotoRoutes(
  app: OpenAPIHono,
  { textRecogniser, visualSearch, coinCounter }: BackendServices,
): void {
  app.openapi(ocrRoute, async (context) => {
    const imageBytes = await readUploadedImage(context.req.valid('form').image);
    const result = await runWithDeadline(context, (signal) =>
      textRecogniser.recogniseText(imageBytes, signal),
    );
    return context.json(result, 200);
  });

  app.openapi(visualRoute, async (context) => {
    const imageBytes = await readUploadedImage(context.req.valid('form').image);
    const result = await runWithDeadline(context, (signal) =>
      visualSearch.identifyItem(imageBytes, signal),
    );
    return context.json(result, 200);
  });

  app.openapi(coinsRoute, async (context) => {
    const { image, currency } = context.req.valid('form');
    const imageBytes = await readUploadedImage(image);
    const result = await runWithDeadline(context, (signal) =>
      coinCounter.countCoins(imageBytes, currency, signal),
    );
    return context.json(result, 200);
  });
}
