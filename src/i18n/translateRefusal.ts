import type { TFunction } from 'i18next';
import { getErrorCode, isApiError } from '../services/api/ApiError';

/** The sentence for a failed account request, with the reason or the delay if the server gave one. */
export function translateRefusal(error: unknown, translate: TFunction): string {
  if (isApiError(error) && error.reason) return translate(`account.errors.${error.reason}`);

  if (isApiError(error) && error.retryAfterSeconds) {
    return translate('account.retryAfter', { count: Math.ceil(error.retryAfterSeconds / 60) });
  }
  return translate(`errors.${getErrorCode(error)}`);
}
