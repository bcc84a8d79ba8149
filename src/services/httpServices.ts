import {
  CLIENT_TIMEOUT_MS,
  coinResultSchema,
  errorResponseSchema,
  languagePairSchema,
  ocrResultSchema,
  offerSchema,
  productSchema,
  translationResultSchema,
  visualResultSchema,
} from '@siskin/contract';
import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ServiceError, type ServiceFailure } from './serviceError';
import type { Services } from './services';

const GATEWAY_TIMEOUT_STATUS = 504;

const productResponseSchema = productSchema.nullable();
const offerListSchema = z.array(offerSchema);
const languagePairListSchema = z.array(languagePairSchema);

function classifyError(error: unknown): ServiceFailure {
  if (!isAxiosError(error)) return 'unavailable';
  if (error.code === AxiosError.ECONNABORTED) return 'timeout';
  if (error.code === AxiosError.ERR_NETWORK) return 'offline';
  if (error.response?.status === GATEWAY_TIMEOUT_STATUS) return 'timeout';

  const errorCode = errorResponseSchema.safeParse(error.response?.data).data?.error.code;
  if (errorCode === 'unsupported_language') return 'unsupported-language';
  return errorCode === 'undetected_language' ? 'undetected-language' : 'unavailable';
}

function createUpload(fields: Record<string, string | Blob>): AxiosRequestConfig {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return { method: 'post', data: form };
}

export function createHttpServices(apiUrl: string): Services {
  const baseURL = apiUrl.replace(/\/+$/, '');
  // Only React Native's XMLHttpRequest accepts file parts in a FormData; its `fetch` does not.
  const client = axios.create({ baseURL, timeout: CLIENT_TIMEOUT_MS, adapter: 'xhr' });

  async function sendRequest<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    try {
      return schema.parse((await client.request(config)).data);
    } catch (error) {
      throw new ServiceError(classifyError(error));
    }
  }

  /** Keeps only images on the backend: another host would learn what was scanned. */
  function resolveImage<Item extends { imageUrl: string | null }>(item: Item): Item {
    return { ...item, imageUrl: item.imageUrl?.startsWith('/') ? baseURL + item.imageUrl : null };
  }

  return {
    async getProduct(barcode, signal) {
      const url = `/product/${encodeURIComponent(barcode)}`;
      const product = await sendRequest(productResponseSchema, { url, signal });
      return product && resolveImage(product);
    },
    getOffers: (params, signal) => sendRequest(offerListSchema, { url: '/offers', params, signal }),
    async identifyItem(image, signal) {
      const config = { ...createUpload({ image }), url: '/visual', signal };
      const result = await sendRequest(visualResultSchema, config);
      return { ...result, candidates: result.candidates.map(resolveImage) };
    },
    recogniseText: (image, signal) =>
      sendRequest(ocrResultSchema, { ...createUpload({ image }), url: '/ocr', signal }),
    getLanguagePairs: (signal) =>
      sendRequest(languagePairListSchema, { url: '/languages', signal }),
    translateText: (data, signal) =>
      sendRequest(translationResultSchema, { method: 'post', url: '/translate', data, signal }),
    countCoins: (image, currency, signal) =>
      sendRequest(coinResultSchema, {
        ...createUpload({ image, currency }),
        url: '/coins',
        signal,
      }),
  };
}
