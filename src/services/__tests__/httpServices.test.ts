import axios, { AxiosError, type AxiosResponse } from 'axios';

import { createHttpServices } from '../httpServices';

const API_URL = 'https://api.example.com';
const { signal } = new AbortController();

function createServices(sendRequest: () => Promise<unknown>) {
  const client = axios.create();
  client.request = jest.fn().mockImplementation(sendRequest);
  jest.spyOn(axios, 'create').mockReturnValueOnce(client);
  return createHttpServices(`${API_URL}/`);
}

function createStatusError(status: number, code = 'invalid_input') {
  const response = { status, data: { error: { code, message: '' } } } as AxiosResponse;
  return new AxiosError('', AxiosError.ERR_BAD_RESPONSE, undefined, undefined, response);
}

it.each([
  ['a connection failure', new AxiosError('', AxiosError.ERR_NETWORK), 'offline'],
  ["the client's timeout", new AxiosError('', AxiosError.ECONNABORTED), 'timeout'],
  ["the server's deadline", createStatusError(504), 'timeout'],
  ['a 4xx', createStatusError(429), 'unavailable'],
  ['a 5xx', createStatusError(500), 'unavailable'],
  [
    'a pair without a route',
    createStatusError(400, 'unsupported_language'),
    'unsupported-language',
  ],
])('classifies %s', async (_description, error, failure) => {
  const services = createServices(() => Promise.reject(error));

  await expect(services.getLanguagePairs(signal)).rejects.toMatchObject({ failure });
});

it('treats an invalid response as unavailable', async () => {
  const services = createServices(async () => ({ data: '<html>Sign in to the Wi-Fi</html>' }));

  await expect(services.getProduct('3017620422003', signal)).rejects.toMatchObject({
    failure: 'unavailable',
  });
});

it.each([
  ['/images/1', `${API_URL}/images/1`],
  ['https://images.example.net/1.jpg', null],
])('resolves the image %s to %s', async (imageUrl, expected) => {
  const candidates = [{ label: 'Item', barcode: null, imageUrl }];
  const services = createServices(async () => ({
    data: { label: 'Item', confidence: 1, alternatives: [], candidates },
  }));

  expect((await services.identifyItem(new Blob(), signal)).candidates[0]?.imageUrl).toBe(expected);
});
