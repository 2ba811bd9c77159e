import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { AuthenticatedUser } from '../auth/authenticate.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { Language } from '../formula/notation.ts';
import type { ErrorCode } from './ApiError.ts';

interface UserByAuthentication {
  required: AuthenticatedUser;
  /** Null without an Authorization header; an invalid token is still refused. */
  optional: AuthenticatedUser | null;
  none: null;
}

type Authentication = keyof UserByAuthentication;

interface RouteInput<Mode extends Authentication, Params, Query, Body> {
  user: UserByAuthentication[Mode];
  params: Params;
  query: Query;
  body: Body;
  language: Language;
  clientAddress: string;
  /** The origin for links to this server, without a trailing slash. */
  publicUrl: string;
}

export interface Route<
  Mode extends Authentication = Authentication,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI form, such as "/conversions/{id}". */
  path: string;
  summary: string;
  authentication: Mode;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Without it, the route answers 204. */
  response?: Response;
  /** Codes beyond those that authentication and input validation imply. */
  errorCodes?: ErrorCode[];
  /** A returned stream must yield JSON text that matches `response`. */
  handleRequest(
    input: RouteInput<Mode, z.output<Params>, z.output<Query>, z.output<Body>>,
    dependencies: ServerDependencies,
  ): Promise<NoInfer<z.input<Response>> | Readable>;
}

/** One declaration gives a route its validation, its handler's types and its OpenAPI entry. */
export function defineRoute<
  Mode extends Authentication,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Response extends z.ZodType = z.ZodVoid,
>(route: Route<Mode, Params, Query, Body, Response>): Route {
  return route as Route;
}
