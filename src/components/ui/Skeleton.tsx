import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTranslate } from '../../hooks/useTranslate';
import { useColors } from './theme';

const PULSE_DURATION_MS = 800;

/** Pulses its children, and tells screen readers that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const translate = useTranslate();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[{ gap: 12 }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 14 }: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  const borderRadius = Math.min(height / 2, 18);

  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}
