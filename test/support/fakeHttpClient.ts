import { AxiosError, create, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ApiError } from '../../src/services/api/schema';
import { device } from './fakeDevice';

export interface FakeRequest {
  /** The matched pattern, such as "DELETE /conversions/:id". */
  route: string;
  /** The value of the pattern's parameter. */
  pathParameter: string;
  query: Record<string, string | undefined>;
  body: Record<string, unknown>;
  token: string | null;
  language: string;
}

export type Handler = (request: FakeRequest) => unknown;

/** Thrown by a handler to answer with an error. */
export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: ApiError['code'],
    readonly fields: Partial<ApiError> = {},
  ) {}
}

/** Thrown by a handler to answer with nothing. */
export class NoResponse {}

function matchRoute(routes: string[], config: InternalAxiosRequestConfig) {
  const requestLine = `${config.method?.toUpperCase()} ${config.url}`;

  for (const route of routes) {
    const match = new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`).exec(requestLine);
    if (match) return { route, pathParameter: match[1] ?? '' };
  }
  throw new Error(`The fake server has no handler for "${requestLine}".`);
}

/** A real axios instance whose adapter calls `handlers` and records into `requests`. */
export function createFakeHttpClient(handlers: Record<string, Handler>, requests: FakeRequest[]) {
  return create({
    async adapter(config) {
      const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (!device.isOnline) throw networkError;

      const request: FakeRequest = {
        ...matchRoute(Object.keys(handlers), config),
        query: config.params ?? {},
        body: JSON.parse(config.data ?? '{}'),
        token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
        language: String(config.headers['Accept-Language']),
      };
      requests.push(request);

      function createResponse(status: number, body: unknown): AxiosResponse {
        return { status, statusText: '', headers: {}, config, data: JSON.stringify(body) ?? '' };
      }

      try {
        return createResponse(200, await handlers[request.route]?.(request));
      } catch (error) {
        if (error instanceof NoResponse) throw networkError;
        if (!(error instanceof ErrorResponse)) throw error;

        const body = { code: error.code, message: 'Never shown', ...error.fields };
        throw new AxiosError('Failed', undefined, config, {}, createResponse(error.status, body));
      }
    },
  });
}
