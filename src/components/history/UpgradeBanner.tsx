import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { openPaywall } from '../navigation/navigate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles, RADII } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function UpgradeBanner(): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();

  return (
    <Touchable onPress={() => openPaywall()} style={styles.banner}>
      <Icon name="lock-closed" size={16} color="premium" />
      <Text variant="secondary" weight="semibold" color="premium" style={styles.label}>
        {translate('history.olderLocked')}
      </Text>
      <Icon name="chevron-forward" size={16} color="premium" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 15,
    borderRadius: RADII.button,
    backgroundColor: colors.premiumSoft,
  },
  label: { flex: 1 },
}));
