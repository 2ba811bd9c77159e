import type { ApiError as ServerError } from './schema';

export type ErrorCode =
  | ServerError['code']
  /** No response, and the phone reports no connection. */
  | 'offline'
  /** No response, although the phone reports a connection. */
  | 'unreachable'
  /** The response belongs to a session that has ended, and was discarded. */
  | 'session_changed';

export interface ApiError extends Omit<ServerError, 'code' | 'message'> {
  code: ErrorCode;
  /** Null without a response. */
  status: number | null;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

export function getErrorCode(error: unknown): ErrorCode {
  return isApiError(error) ? error.code : 'internal_error';
}
