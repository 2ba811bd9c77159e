import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { selectConvertError } from '../../redux/convertSlice';
import { selectIsOffline } from '../../redux/deviceSlice';
import { useAppSelector } from '../../redux/hooks';
import { Notice } from '../ui/Notice';
import { RephraseNotice } from './RephraseNotice';

/** Says why the last attempt gave no formula, or why the next one would not. */
export function ConvertNotice(): ReactElement | null {
  const translate = useTranslate();
  const isOffline = useAppSelector(selectIsOffline);
  const error = useAppSelector(selectConvertError);

  if (isOffline) {
    return (
      <Notice
        // A new key announces the notice again after each attempt.
        key={String(error?.code)}
        icon="cloud-offline-outline"
        title={translate('common.offline')}
        message={translate('convert.textKept')}
      />
    );
  }
  if (!error || error.code === 'offline') return null;
  if (error.code === 'rephrase') return <RephraseNotice details={error.details ?? {}} />;

  const reason = translate(`errors.${error.code}`);
  const isKnownUncounted = ['generation_failed', 'generation_timeout'].includes(error.code);

  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={translate('convert.failed')}
      message={isKnownUncounted ? `${reason} ${translate('convert.notCounted')}` : reason}
    />
  );
}
