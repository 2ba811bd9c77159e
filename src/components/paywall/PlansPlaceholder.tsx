import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { selectIsOffline } from '../../redux/deviceSlice';
import { useAppSelector } from '../../redux/hooks';
import { Notice } from '../ui/Notice';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export type PlansStatus = 'loading' | 'failed' | 'unavailable';

export function PlansPlaceholder({ status }: { status: PlansStatus }): ReactElement {
  const translate = useTranslate();
  const isOffline = useAppSelector(selectIsOffline);

  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={52} />
        <SkeletonBlock height={52} />
      </Skeleton>
    );
  }

  if (status === 'failed' && isOffline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={translate('common.offline')}
        message={translate('paywall.offlineHint')}
      />
    );
  }

  return (
    <Notice
      icon="storefront-outline"
      title={translate(`paywall.${status}.title`)}
      message={translate(`paywall.${status}.message`)}
    />
  );
}
