import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { createDeletedAccountError } from '../account/profileRepository.ts';
import { GenerationError } from '../generation/GenerationError.ts';
import { describeError } from '../logging.ts';
import { ApiError, ERROR_STATUSES, errorBodySchema } from './ApiError.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const CLIENT_DISCONNECTED = 'ERR_STREAM_PREMATURE_CLOSE';

/** Returns the client status (4xx) that Express and its body parsers set on their errors. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 0;
  return status >= 400 && status < 500 ? status : null;
}

export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof GenerationError) {
    logger.warn({ code: error.code, reason: error.message }, 'generation failed');
    return new ApiError(error.code, error.message);
  }
  // Every foreign key references a profile, so the account was deleted during the request.
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return createDeletedAccountError();
  }
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus === ERROR_STATUSES.payload_too_large) {
    return new ApiError('payload_too_large', 'The request body exceeds the size limit');
  }
  if (clientErrorStatus) return new ApiError('invalid', 'The request URL or body is malformed');

  logger.error({ error: describeError(error) }, 'request failed');
  return new ApiError('internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error: unknown, _request, response, _next) => {
    if ((error as NodeJS.ErrnoException).code === CLIENT_DISCONNECTED) return;
    const { code, message, fields } = toApiError(error, logger);
    if (response.headersSent) {
      // A streamed body is incomplete; closing the socket is the only way to say so.
      response.destroy();
      return;
    }
    if (fields.retryAfterSeconds) response.set('Retry-After', String(fields.retryAfterSeconds));
    response.status(ERROR_STATUSES[code]).json(errorBodySchema.parse({ code, message, ...fields }));
  };
}
