import type { ReactElement } from 'react';
import type { ConversionState } from '../../hooks/useConversion';
import { useTranslate } from '../../hooks/useTranslate';
import { FormulaSkeleton } from '../formula/FormulaSkeleton';
import { goToConvert, openPaywall } from '../navigation/navigate';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';

interface ConversionPlaceholderProps {
  state: Exclude<ConversionState, { status: 'loaded' }>;
}

export function ConversionPlaceholder({ state }: ConversionPlaceholderProps): ReactElement {
  const translate = useTranslate();

  switch (state.status) {
    case 'loading':
      return <FormulaSkeleton />;
    case 'failed':
      return (
        <ErrorState
          title={translate('result.loadFailed')}
          error={state.error}
          onRetry={state.retry}
        />
      );
    case 'locked':
      return (
        <EmptyState
          cellText="###"
          tone="premium"
          title={translate('history.olderLocked')}
          action={{ label: translate('common.upgrade'), onPress: () => openPaywall() }}
        />
      );
    case 'missing':
      return (
        <EmptyState
          cellText="#REF!"
          tone="orange"
          title={translate('result.deleted')}
          action={{ label: translate('common.makeFormula'), onPress: goToConvert }}
        />
      );
  }
}
