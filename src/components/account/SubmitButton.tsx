import type { ReactElement } from 'react';
import type { FormSubmission } from '../../hooks/useAccountForm';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface SubmitButtonProps {
  label: string;
  form: FormSubmission;
  isDisabled?: boolean;
}

/** The form's main action, below any failure that belongs to no field. */
export function SubmitButton({ label, form, isDisabled }: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.errorMessage && (
        <Notice icon="alert-circle" tone="danger" message={form.errorMessage} />
      )}
      <Button
        label={label}
        isLoading={form.isSubmitting}
        isDisabled={isDisabled}
        onPress={form.submitForm}
      />
    </>
  );
}
