import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibleName?: string;
  variant?: ComponentProps<typeof Text>['variant'];
  color?: ColorName;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibleName = label,
  variant = 'body',
  color = 'accent',
  leadingIcon,
  trailingIcon,
  maxFontSizeMultiplier,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={[styles.button, style]}>
      {leadingIcon && <Icon name={leadingIcon} size={15} color={color} />}
      <Text
        variant={variant}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
