import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslate } from '../../hooks/useTranslate';
import { FormField, type FormFieldProps } from './FormField';

export function EmailField<Fields extends FieldValues>(
  fieldProps: Omit<FormFieldProps<Fields>, 'label'>,
): ReactElement {
  const translate = useTranslate();

  return (
    <FormField
      label={translate('account.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the "username" field.
      textContentType="username"
      enterKeyHint="next"
      {...fieldProps}
    />
  );
}
