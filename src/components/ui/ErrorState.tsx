import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorCode } from '../../services/api/ApiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  /** The error of the failed request. */
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const translate = useTranslate();

  return (
    <EmptyState
      cellText="#N/A"
      tone="orange"
      title={title}
      message={translate(`errors.${getErrorCode(error)}`)}
      action={{ label: translate('common.tryAgain'), onPress: onRetry }}
    />
  );
}
