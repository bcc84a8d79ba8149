import { createRoute, type OpenAPIHono, z } from '@hono/zod-openapi';
import {
  MAX_LABEL_LENGTH,
  normaliseGtin,
  type OfferQuery,
  offerSchema,
  productSchema,
} from '@siskin/contract';

import { RequestError } from '../../requestError';
import type { Catalogue } from '../backendServices';
import { describeErrors, describeJson, LOOKUP_ERROR_CODES } from '../openApi';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

const barcodeSchema = z
  .string()
  .refine((barcode) => normaliseGtin(barcode) !== null, 'Expected a GTIN with a valid check digit')
  .openapi({ description: 'EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14', example: '3017620422003' });

// PostgreSQL cannot represent U+0000 in text.
const labelSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_LABEL_LENGTH)
  .refine((label) => !label.includes('\0'), 'Expected text without U+0000');

const productRoute = createRoute({
  method: 'get',
  path: '/product/{barcode}',
  summary: 'Look up a product',
  request: { params: z.object({ barcode: barcodeSchema }) },
  responses: {
    200: describeJson(z.union([productSchema, z.null()]), 'The product, or null if it is unknown'),
    ...describeErrors(LOOKUP_ERROR_CODES),
  },
});

const offersRoute = createRoute({
  method: 'get',
  path: '/offers',
  summary: 'List the offers for either a barcode or a label',
  request: {
    query: z.object({ barcode: barcodeSchema.optional(), label: labelSchema.optional() }),
  },
  responses: {
    200: describeJson(z.array(offerSchema), 'The offers; empty if there are none'),
    ...describeErrors(LOOKUP_ERROR_CODES),
  },
});

const imageRoute = createRoute({
  method: 'get',
  path: '/images/{id}',
  summary: 'Get a catalogue image',
  request: { params: z.object({ id: z.string().regex(/^[\w.-]+$/) }) },
  responses: {
    200: {
      description: 'The image, which never changes',
      content: { 'image/*': { schema: { type: 'string', format: 'binary' } } },
    },
    ...describeErrors([...LOOKUP_ERROR_CODES, 'not_found']),
  },
});

function toOfferQuery({ barcode, label }: { barcode?: string; label?: string }): OfferQuery {
  if (barcode !== undefined && label === undefined) return { barcode };
  if (label !== undefined && barcode === undefined) return { label };
  throw new RequestError('invalid_input', 'Exactly one of barcode and label is required.');
}

export function addCatalogueRoutes(app: OpenAPIHono, catalogue: Catalogue): void {
  app.openapi(productRoute, async (context) => {
    const { barcode } = context.req.valid('param');
    return context.json(await catalogue.findProduct(barcode), 200);
  });

  app.openapi(offersRoute, async (context) => {
    const query = toOfferQuery(context.req.valid('query'));
    return context.json(await catalogue.findOffers(query), 200);
  });

  app.openapi(imageRoute, async (context) => {
    const image = await catalogue.findImage(context.req.valid('param').id);
    if (image === null) throw new RequestError('not_found', 'No image has this id.');
    return context.body(new Uint8Array(image.bytes), 200, {
      'Content-Type': image.contentType,
      'Cache-Control': IMMUTABLE_CACHE_CONTROL,
    });
  });
}
