import type { ReactElement } from 'react';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useTranslate } from '../../hooks/useTranslate';
import { openPaywall } from '../navigation/navigate';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

export function UpgradeBadge(): ReactElement | null {
  const translate = useTranslate();
  const isPremium = useIsPremium();
  if (isPremium) return null;

  return (
    <Touchable onPress={() => openPaywall()} style={{ justifyContent: 'center' }}>
      <Badge icon="star" tone="premium" label={translate('common.upgrade')} />
    </Touchable>
  );
}
