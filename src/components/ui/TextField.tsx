import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { createStyles, RADII } from './theme';

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A control at the end of the field, such as a visibility toggle. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {accessory}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 8 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: 50, paddingHorizontal: 16, paddingVertical: 12 },
}));
