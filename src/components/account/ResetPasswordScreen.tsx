import { useState, type ReactElement } from 'react';
import { ResetConfirmationForm } from './ResetConfirmationForm';
import { ResetRequestForm } from './ResetRequestForm';

export function ResetPasswordScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const [{ email, isCodeSent }, setStep] = useState({ email: initialEmail, isCodeSent: false });

  if (isCodeSent) {
    return (
      <ResetConfirmationForm
        email={email}
        onRequestNewCode={() => setStep({ email, isCodeSent: false })}
      />
    );
  }
  return (
    <ResetRequestForm
      initialEmail={email}
      onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}
