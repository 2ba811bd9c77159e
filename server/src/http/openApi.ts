import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { ERROR_STATUSES, errorBodySchema, type ErrorCode } from './ApiError.ts';
import type { Route } from './defineRoute.ts';

const SECURITY_BY_AUTHENTICATION: Record<Route['authentication'], RouteConfig['security']> = {
  required: [{ bearerToken: [] }],
  optional: [{ bearerToken: [] }, {}],
  none: [],
};

function describeJson(schema: z.ZodType): { 'application/json': { schema: z.ZodType } } {
  return { 'application/json': { schema } };
}

function listErrorCodes(route: Route): ErrorCode[] {
  const codes: ErrorCode[] = [...(route.errorCodes ?? []), 'internal_error'];
  if (route.params || route.query || route.body) codes.push('invalid');
  if (route.body) codes.push('payload_too_large');
  if (route.authentication !== 'none') codes.push('unauthorized');
  return codes;
}

function describeResponses(route: Route): Record<number, ResponseConfig> {
  const responses: Record<number, ResponseConfig> = route.response
    ? { 200: { description: 'Success', content: describeJson(route.response) } }
    : { 204: { description: 'Success' } };
  const errorCodes = listErrorCodes(route);
  for (const status of new Set(errorCodes.map((code) => ERROR_STATUSES[code]))) {
    responses[status] = {
      description: errorCodes.filter((code) => ERROR_STATUSES[code] === status).join(', '),
      content: describeJson(errorBodySchema),
    };
  }
  return responses;
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      method: route.method,
      path: route.path,
      summary: route.summary,
      security: SECURITY_BY_AUTHENTICATION[route.authentication],
      request: {
        params: route.params,
        query: route.query,
        body: route.body && { required: true, content: describeJson(route.body) },
      },
      responses: describeResponses(route),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Formulark API', version: '1.0.0' },
  });
}
