import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, FONTS, useColors } from './theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. Autocorrect is off: it would rewrite cell references. */
export function Input({ style, ...inputProps }: InputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    // The frame around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
