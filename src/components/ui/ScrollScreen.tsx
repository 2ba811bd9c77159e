import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from './Screen';
import { CONTENT_COLUMN, SCREEN_MARGIN } from './theme';

interface ScrollScreenProps {
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the scrolling content. The keyboard covers it, so forms keep their button inline. */
  footer?: ReactNode;
  /** True inside the tab navigator, whose bar already clears the home indicator. */
  isTab?: boolean;
  /** The distance kept between the caret and the keyboard. */
  keyboardOffset?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  footer,
  isTab = false,
  keyboardOffset = 120,
  scrollRef,
  children,
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab ? SCREEN_MARGIN : Math.max(insets.bottom + 8, 16);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={keyboardOffset}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, !footer && { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: 16,
    paddingTop: 4,
    paddingBottom: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  footer: { ...CONTENT_COLUMN, gap: 10, paddingTop: 10, paddingHorizontal: SCREEN_MARGIN },
});
