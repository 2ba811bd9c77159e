import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslate } from '../../hooks/useTranslate';
import { IconButton } from '../ui/IconButton';
import { FormField, type FormFieldProps } from './FormField';

interface PasswordFieldProps<Fields extends FieldValues> extends FormFieldProps<Fields> {
  /** Shows the length rule, and has the password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Fields extends FieldValues>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Fields>): ReactElement {
  const translate = useTranslate();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormField
      hint={isNew ? translate('account.errors.too_short') : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={translate(isRevealed ? 'account.hidePassword' : 'account.showPassword')}
          size={22}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
