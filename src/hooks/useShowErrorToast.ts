import { useCallback } from 'react';
import { getErrorCode } from '../services/api/ApiError';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

export function useShowErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  const translate = useTranslate();

  return useCallback(
    (error) => showToast({ message: translate(`errors.${getErrorCode(error)}`), isError: true }),
    [showToast, translate],
  );
}
