import type { ReactElement } from 'react';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useTranslate } from '../../hooks/useTranslate';
import { useRequestPasswordResetMutation } from '../../redux/authEndpoints';
import { IconTile } from '../ui/IconTile';
import { EmailField } from './EmailField';
import { FormScreen } from './FormScreen';
import { resetRequestSchema } from './schemas';
import { SubmitButton } from './SubmitButton';

interface ResetRequestFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestForm({
  initialEmail,
  onCodeSent,
}: ResetRequestFormProps): ReactElement {
  const translate = useTranslate();
  const [requestCode] = useRequestPasswordResetMutation();
  const form = useAccountForm({
    schema: resetRequestSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode({ email }).unwrap();
      onCodeSent(email);
    },
  });

  return (
    <FormScreen
      illustration={<IconTile name="key-outline" size={52} />}
      title={translate('account.reset.title')}
      subtitle={translate('account.reset.subtitle')}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={translate('account.reset.sendCode')} form={form} />
    </FormScreen>
  );
}
