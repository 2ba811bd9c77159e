import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslate } from '../../hooks/useTranslate';
import { TextField, type TextFieldProps } from '../ui/TextField';

export interface FormFieldProps<Fields extends FieldValues> extends TextFieldProps {
  control: Control<Fields>;
  name: Path<Fields>;
}

export function FormField<Fields extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Fields>): ReactElement {
  const translate = useTranslate();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  // The schema's messages are keys; a refusal's message is already translated.
  const errorMessage =
    error?.message && translate(`account.errors.${error.message}`, { defaultValue: error.message });

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={errorMessage}
      onChangeText={onChange}
      onBlur={onBlur}
      // Keeps the keyboard open between fields, and after a validation error.
      submitBehavior="submit"
    />
  );
}
