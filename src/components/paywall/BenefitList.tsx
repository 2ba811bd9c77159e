import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useTranslate } from '../../hooks/useTranslate';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const BENEFITS = [
  { name: 'conversions', icon: 'infinite' },
  { name: 'explanations', icon: 'bulb-outline' },
  { name: 'history', icon: 'time-outline' },
] as const;

export function BenefitList(): ReactElement {
  const translate = useTranslate();
  const isCompact = useIsCompactHeight();

  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.benefit}>
          <IconTile name={icon} size={isCompact ? 28 : 40} />
          <View style={styles.texts}>
            <Text variant={isCompact ? 'secondary' : 'body'} weight="semibold">
              {translate(`paywall.benefits.${name}.title`)}
            </Text>
            {!isCompact && (
              <Text variant="secondary" color="textSecondary">
                {translate(`paywall.benefits.${name}.detail`)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 16, marginVertical: 6 },
  compactList: { gap: 6 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
