import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from './Logo';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme';

export function BrandHeader({ action }: { action?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <Logo />
      <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        Formulark
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
  name: { flex: 1, fontSize: 18 },
});
