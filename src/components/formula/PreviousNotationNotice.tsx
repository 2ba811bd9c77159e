import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { Notice } from '../ui/Notice';

/** Only the server can print a cached formula in another notation. */
export function PreviousNotationNotice(): ReactElement {
  const translate = useTranslate();

  return (
    <Notice
      icon="swap-horizontal-outline"
      tone="premium"
      title={translate('result.previousNotation.title')}
      message={translate('result.previousNotation.message')}
    />
  );
}
