import { type OpenAPIHono, z } from '@hono/zod-openapi';
import {
  coinCurrencySchema,
  coinResultSchema,
  ocrResultSchema,
  visualResultSchema,
} from '@siskin/contract';

import { validateImage } from '../../images/validateImage';
import type { BackendServices } from '../backendServices';
import { limitBodySize, limitConcurrentUploads, MAX_UPLOAD_BYTES } from '../bodyLimits';
import { getCancellationSignal } from '../deadline';
import { createValidationError } from '../errorHandler';
import { describeErrors, describeJson, ENGINE_ERROR_CODES } from '../openApi';
import { readMultipartForm } from '../readMultipartForm';

const imageFormSchema = z.object({
  image: z
    .instanceof(Uint8Array, { error: 'Expected a file' })
    .openapi({ type: 'string', format: 'binary', description: 'JPEG, PNG or WebP' }),
});

interface PhotoRoute<Form, Result> {
  path: string;
  summary: string;
  formSchema: z.ZodType<Form>;
  resultSchema: z.ZodType<Result>;
  analysePhoto(form: Form, signal: AbortSignal): Promise<Result>;
}

export function addPhotoRoutes(app: OpenAPIHono, services: BackendServices): void {
  const concurrencyLimit = limitConcurrentUploads();

  /** The one upload path. It avoids `app.openapi`, whose validator calls `Request.formData()`. */
  function addPhotoRoute<Form extends { image: Uint8Array }, Result extends object>({
    path,
    summary,
    formSchema,
    resultSchema,
    analysePhoto,
  }: PhotoRoute<Form, Result>): void {
    app.openAPIRegistry.registerPath({
      method: 'post',
      path,
      summary,
      request: {
        body: { required: true, content: { 'multipart/form-data': { schema: formSchema } } },
      },
      responses: {
        200: describeJson(resultSchema, 'The result'),
        ...describeErrors([...ENGINE_ERROR_CODES, 'unsupported_image']),
      },
    });

    app.post(path, concurrencyLimit, limitBodySize(MAX_UPLOAD_BYTES), async (context) => {
      const form = formSchema.safeParse(await readMultipartForm(context.req.raw));
      if (!form.success) throw createValidationError(form.error);
      await validateImage(form.data.image);
      return context.json(await analysePhoto(form.data, getCancellationSignal(context)));
    });
  }

  addPhotoRoute({
    path: '/ocr',
    summary: 'Recognise printed text',
    formSchema: imageFormSchema,
    resultSchema: ocrResultSchema,
    analysePhoto: ({ image }, signal) => services.textRecogniser.recogniseText(image, signal),
  });

  addPhotoRoute({
    path: '/visual',
    summary: 'Identify an item',
    formSchema: imageFormSchema,
    resultSchema: visualResultSchema,
    analysePhoto: ({ image }, signal) => services.visualSearch.identifyItem(image, signal),
  });

  addPhotoRoute({
    path: '/coins',
    summary: 'Count coins',
    formSchema: imageFormSchema.extend({ currency: coinCurrencySchema }),
    resultSchema: coinResultSchema,
    analysePhoto: ({ image, currency }, signal) =>
      services.coinCounter.countCoins(image, currency, signal),
  });
}
