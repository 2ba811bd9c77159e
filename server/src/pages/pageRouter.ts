import { Router, type ErrorRequestHandler } from 'express';
import type { ServerDependencies } from '../dependencies.ts';
import { ERROR_STATUSES } from '../http/ApiError.ts';
import { toApiError } from '../http/errorHandler.ts';
import { createAppLinkRouter } from './appLinkFiles.ts';
import { createDeletionRouter } from './deletionPage.ts';
import { createLegalRouter } from './legalPages.ts';
import { renderPage } from './renderPage.ts';
import { createSharedFormulaRouter } from './sharedFormulaPage.ts';

export const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

function createErrorPageHandler({ logger, site }: ServerDependencies): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error: unknown, request, response, _next) => {
    const status = ERROR_STATUSES[toApiError(error, logger).code];
    // A link that does not even decode is as dead as a revoked one.
    const isDeadLink = request.path.startsWith('/s/') && status < 500;
    renderPage(response.status(isDeadLink ? 404 : status), 'error', {
      messageKey: isDeadLink ? 'deadLink' : 'failure',
      appDownloadUrl: isDeadLink ? site.appDownloadUrl : undefined,
    });
  };
}

export function createPageRouter(dependencies: ServerDependencies): Router {
  return Router().use(
    createSharedFormulaRouter(dependencies),
    createDeletionRouter(dependencies),
    createLegalRouter(dependencies),
    createAppLinkRouter(dependencies.site),
    createErrorPageHandler(dependencies),
  );
}
