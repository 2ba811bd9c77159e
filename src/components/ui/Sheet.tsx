import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { useTranslate } from '../../hooks/useTranslate';
import { Text } from './Text';
import { CONTENT_COLUMN, createStyles, MOTION_DURATION_MS, RADII, SCREEN_MARGIN } from './theme';

const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: MOTION_DURATION_MS };

interface SheetProps {
  isVisible: boolean;
  /** Called for the backdrop, a drag down, Android's Back and the screen reader's escape gesture. */
  onClose: () => void;
  title?: string;
  /** Fixed below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet({ isVisible, onClose, title, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useRevealFocusedInput(scrollRef, contentRef);

  // Stays true during the closing animation.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    Keyboard.dismiss();
    progress.set(
      withTiming(isVisible ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isVisible) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [isVisible, isMounted, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <Modal
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Pressable
            role="button"
            aria-label={translate('common.close')}
            onPress={onClose}
            style={styles.root}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + 24 }]}
        >
          <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + 12 }, slideStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.grabber} />
                {title && (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
              </View>
            </GestureDetector>
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              <View ref={contentRef} collapsable={false} style={styles.content}>
                {children}
              </View>
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: 16, paddingTop: 10, paddingBottom: 12, paddingHorizontal: SCREEN_MARGIN },
  grabber: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { gap: 16, paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: 4, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
}));
