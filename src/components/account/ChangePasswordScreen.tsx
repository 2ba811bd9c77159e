import type { ReactElement } from 'react';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useFinishScreen } from '../../hooks/useFinishScreen';
import { useTranslate } from '../../hooks/useTranslate';
import { useChangePasswordMutation } from '../../redux/authEndpoints';
import { IconTile } from '../ui/IconTile';
import { FormScreen } from './FormScreen';
import { PasswordField } from './PasswordField';
import { passwordChangeSchema } from './schemas';
import { SubmitButton } from './SubmitButton';

export function ChangePasswordScreen(): ReactElement {
  const translate = useTranslate();
  const finishScreen = useFinishScreen();
  const [changePassword] = useChangePasswordMutation();
  const form = useAccountForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { invalid_credentials: 'currentPassword', weak_password: 'newPassword' },
    messagesByErrorCode: { invalid_credentials: translate('account.change.wrongPassword') },
    async onSubmit(passwords) {
      await changePassword(passwords).unwrap();
      finishScreen(translate('account.change.done'));
    },
  });

  return (
    <FormScreen
      illustration={<IconTile name="key-outline" size={52} />}
      title={translate('account.change.title')}
      subtitle={translate('account.change.subtitle')}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={translate('account.change.currentPassword')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={translate('account.newPassword')}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={translate('account.reset.submit')} form={form} />
    </FormScreen>
  );
}
