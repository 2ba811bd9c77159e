import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, RADII } from './theme';

export function Logo(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.tile}>
      <View style={styles.bar} />
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADII.small,
    backgroundColor: colors.accent,
  },
  bar: { width: 16, height: 3.5, borderRadius: 2, backgroundColor: colors.onAccent },
}));
