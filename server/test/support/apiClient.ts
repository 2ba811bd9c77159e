import supertest from 'supertest';
import { assertMatchesOpenApi } from './openApiContract.ts';

/** An HTTP client that checks every response against openapi.json. */
export function createApiClient(baseUrl, token = undefined) {
  async function sendRequest(method, url, body = undefined, headers = {}) {
    const request = supertest(baseUrl)[method](url).set(headers);
    if (token) request.auth(token, { type: 'bearer' });
    const response = await request.send(body);
    assertMatchesOpenApi(method, url, response);
    return response;
  }

  return {
    token,
    sendRequest,
    get: (url, headers = {}) => sendRequest('get', url, undefined, headers),
    post: (url, body = undefined, headers = {}) => sendRequest('post', url, body, headers),
    patch: (url, body) => sendRequest('patch', url, body),
    delete: (url) => sendRequest('delete', url),
    convert: (description = 'sum column B', fields = {}) =>
      sendRequest('post', '/convert', { description, target: 'excel', ...fields }),
  };
}

/** Returns a client with the session of a new guest, and that guest's `userId`. */
export async function createGuestClient(baseUrl) {
  const { body } = await createApiClient(baseUrl).post('/auth/guest');
  const client = createApiClient(baseUrl, body.token);
  const { body: profile } = await client.get('/me');
  return { ...client, userId: profile.id };
}
