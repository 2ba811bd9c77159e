import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslate } from '../../hooks/useTranslate';
import { FREE_DAILY_LIMIT } from '../../services/limits';
import { openPaywall } from '../navigation/navigate';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function getNextUtcMidnight(): Date {
  const date = new Date();
  date.setUTCHours(24, 0, 0, 0);
  return date;
}

function LimitMessage(): ReactElement {
  const translate = useTranslate();
  const time = useFormatter().formatTime(getNextUtcMidnight());

  return (
    <View style={styles.message}>
      <IconTile name="hourglass-outline" tone="premium" />
      <Text role="heading" variant="heading" isCentered>
        {translate('convert.limit.title', { limit: FREE_DAILY_LIMIT })}
      </Text>
      <View>
        <Text color="textSecondary" isCentered>
          {translate('convert.limit.renewal', { time })}
        </Text>
        <Text color="textSecondary" isCentered>
          {translate('convert.limit.textKept')}
        </Text>
      </View>
    </View>
  );
}

interface LimitSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function LimitSheet({ isVisible, onClose }: LimitSheetProps): ReactElement {
  const translate = useTranslate();

  function upgradePlan(): void {
    onClose();
    openPaywall();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <Button label={translate('common.upgrade')} onPress={upgradePlan} />
          <Button variant="plain" label={translate('common.notNow')} onPress={onClose} />
        </>
      }
    >
      <LimitMessage />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 14, paddingTop: 12, paddingBottom: 4 },
});
