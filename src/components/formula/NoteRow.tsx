import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export function NoteRow({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
