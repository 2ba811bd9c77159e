import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { CONTENT_COLUMN, createStyles, SCREEN_MARGIN } from '../ui/theme';

/** Holds its children directly above the keyboard, on a tab screen. */
export function KeyboardBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  // The screen ends at the tab bar. A hardware keyboard's toolbar covers only a part of that bar.
  const coveredHeight = Math.min(tabBarHeight, keyboardHeight);

  return (
    <KeyboardStickyView offset={{ opened: coveredHeight }} style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.background },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
}));
