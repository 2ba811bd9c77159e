import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import express, { type Express, type Request } from 'express';
import type { z } from 'zod';
import { authenticateBearer, type AuthenticatedUser } from '../auth/authenticate.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { ApiError } from './ApiError.ts';
import type { Route } from './defineRoute.ts';
import { getRequestLanguage } from './language.ts';

const parseJsonBody = express.json({ limit: '64kb' });

function parseInput<Output>(
  schema: z.ZodType<Output> | undefined,
  input: unknown,
): Output | Record<string, never> {
  if (!schema) return {};
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'request'}: ${message}`,
  );
  throw new ApiError('invalid', problems.join('; '));
}

async function findUser(
  route: Route,
  request: Request,
  { database }: ServerDependencies,
): Promise<AuthenticatedUser | null> {
  const { authorization } = request.headers;
  if (route.authentication === 'none') return null;
  if (route.authentication === 'optional' && !authorization) return null;
  return authenticateBearer(database, authorization);
}

export function mountRoute(app: Express, route: Route, dependencies: ServerDependencies): void {
  const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
  const middleware = route.body ? [parseJsonBody] : [];

  app[route.method](expressPath, ...middleware, async (request, response) => {
    const input = {
      user: await findUser(route, request, dependencies),
      params: parseInput(route.params, request.params),
      query: parseInput(route.query, request.query),
      body: parseInput(route.body, request.body),
      language: getRequestLanguage(request),
      clientAddress: request.ip ?? '',
      publicUrl: dependencies.getPublicUrl(request),
    };
    const result = await route.handleRequest(input, dependencies);

    if (result instanceof Readable) await pipeline(result, response.type('json'));
    // Parsing removes keys that the schema does not declare.
    else if (route.response) response.json(route.response.parse(result));
    else response.status(204).end();
  });
}
