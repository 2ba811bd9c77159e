import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '../../hooks/useShowToast';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  SCREEN_MARGIN,
  TAB_BAR_HEIGHT,
} from './theme';

function getDurationMs({ action, isError }: Toast): number {
  if (action) return 8000;
  return isError ? 5000 : 2000;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  // A toast with an action is within reach of the thumb, unless the keyboard would cover it.
  const position =
    toast?.action && !isKeyboardVisible
      ? { bottom: insets.bottom + TAB_BAR_HEIGHT + 12 }
      : { top: Math.max(insets.top, 8) + 4 };

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View style={[styles.overlay, position]}>
        {toast && (
          <Animated.View
            role="status"
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            exiting={FadeOut.duration(MOTION_DURATION_MS)}
            style={styles.toast}
          >
            <Icon
              name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              color="onInverseSurface"
            />
            <Text
              variant="secondary"
              weight="semibold"
              color="onInverseSurface"
              style={styles.message}
            >
              {toast.message}
            </Text>
            {toast.action && (
              <TextButton
                label={toast.action.label}
                variant="secondary"
                color="inverseAccent"
                onPress={runAction}
                style={styles.action}
              />
            )}
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingRight: 18,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flexShrink: 1, paddingVertical: 10 },
  action: { marginLeft: 8 },
}));
