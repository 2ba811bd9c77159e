import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGuestConversionCount } from '../../hooks/useGuestConversionCount';
import { useTranslate } from '../../hooks/useTranslate';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface GuestConversionsChoiceProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The offer to move the guest's conversions to the account. Renders nothing without any. */
export function GuestConversionsChoice({
  isChecked,
  onChange,
}: GuestConversionsChoiceProps): ReactElement | null {
  const translate = useTranslate();
  const count = useGuestConversionCount();
  if (count === 0) return null;

  return (
    <Card>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
        <View style={styles.texts}>
          <Text weight="semibold">{translate('account.signIn.keepConversions', { count })}</Text>
          <Text variant="secondary" color={isChecked ? 'textSecondary' : 'danger'}>
            {translate(isChecked ? 'account.signIn.keptHint' : 'account.signIn.discardedHint')}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
