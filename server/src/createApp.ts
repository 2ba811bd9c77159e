import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { createGoogleBrowserRouter } from './auth/google/browserRouter.ts';
import type { ServerDependencies } from './dependencies.ts';
import { ApiError } from './http/ApiError.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { mountRoute } from './http/mountRoute.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createAssetRouter } from './pages/assetRouter.ts';
import { CONTENT_SECURITY_POLICY, createPageRouter } from './pages/pageRouter.ts';
import { API_ROUTES } from './routes.ts';

// Responses are private or revocable, so no cache may keep one.
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(
  dependencies: ServerDependencies,
  leadingMiddleware: RequestHandler[] = [],
): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(...leadingMiddleware, createRequestLogger(dependencies.logger));
  app.use(
    helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY } }),
  );
  app.use('/assets', createAssetRouter());
  app.use(forbidCaching);

  for (const route of API_ROUTES) mountRoute(app, route, dependencies);
  app.use(createGoogleBrowserRouter(dependencies), createPageRouter(dependencies));

  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
