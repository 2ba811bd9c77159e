import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';
import { translateRefusal } from '../i18n/translateRefusal';
import { getErrorCode, type ErrorCode } from '../services/api/ApiError';
import { useTranslate } from './useTranslate';

interface AccountFormOptions<Fields extends FieldValues> {
  schema: z.ZodType<Fields>;
  /** The form resets to these whenever they change. */
  initialValues: Fields;
  /** The field that shows each refusal. Any other failure becomes `errorMessage`. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, Path<Fields>>>;
  /** Replaces the default sentence of a refusal. */
  messagesByErrorCode?: Partial<Record<ErrorCode, string>>;
  onSubmit: (values: Fields) => Promise<void>;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** A form that validates on submit, sends once at a time, and shows refusals beside their fields. */
export function useAccountForm<Fields extends FieldValues>(
  options: AccountFormOptions<Fields>,
): UseFormReturn<Fields> & FormSubmission {
  const translate = useTranslate();
  const form = useForm<Fields>({
    resolver: standardSchemaResolver(options.schema),
    values: options.initialValues,
  });
  const { isSubmitting, errors } = form.formState;

  async function sendValues(values: Fields): Promise<void> {
    Keyboard.dismiss();

    try {
      await options.onSubmit(values);
    } catch (error) {
      const code = getErrorCode(error);
      form.setError(options.fieldsByErrorCode?.[code] ?? 'root', {
        message: options.messagesByErrorCode?.[code] ?? translateRefusal(error, translate),
      });
    }
  }

  function submitForm(): void {
    // The return key stays enabled during the request.
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  return { ...form, submitForm, isSubmitting, errorMessage: errors.root?.message };
}
