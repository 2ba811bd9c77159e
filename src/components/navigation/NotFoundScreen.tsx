import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { BrandHeader } from '../ui/BrandHeader';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/ScrollScreen';
import { goToConvert } from './navigate';

export function NotFoundScreen(): ReactElement {
  const translate = useTranslate();

  return (
    <ScrollScreen>
      <BrandHeader />
      <EmptyState
        cellText="#NAME?"
        tone="orange"
        title={translate('common.unknownLink.title')}
        message={translate('common.unknownLink.message')}
        action={{ label: translate('common.makeFormula'), onPress: goToConvert }}
      />
    </ScrollScreen>
  );
}
