import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useFinishScreen } from '../../hooks/useFinishScreen';
import { useTranslate } from '../../hooks/useTranslate';
import { useConfirmPasswordResetMutation } from '../../redux/authEndpoints';
import { IconTile } from '../ui/IconTile';
import { FONTS } from '../ui/theme';
import { AlternativeAction } from './AlternativeAction';
import { FormField } from './FormField';
import { FormScreen } from './FormScreen';
import { PasswordField } from './PasswordField';
import { resetConfirmationSchema } from './schemas';
import { SubmitButton } from './SubmitButton';

interface ResetConfirmationFormProps {
  email: string;
  /** Returns to the first step, where the user can correct the email and get another code. */
  onRequestNewCode: () => void;
}

export function ResetConfirmationForm({
  email,
  onRequestNewCode,
}: ResetConfirmationFormProps): ReactElement {
  const translate = useTranslate();
  const finishScreen = useFinishScreen();
  const [confirmReset] = useConfirmPasswordResetMutation();
  const form = useAccountForm({
    schema: resetConfirmationSchema,
    initialValues: { code: '', newPassword: '' },
    fieldsByErrorCode: { invalid_code: 'code', weak_password: 'newPassword' },
    async onSubmit(values) {
      await confirmReset({ email, ...values }).unwrap();
      finishScreen(translate('account.reset.done'), () =>
        router.dismissTo({ pathname: '/sign-in', params: { email } }),
      );
    },
  });

  return (
    <FormScreen
      illustration={<IconTile name="mail-unread-outline" size={52} />}
      title={translate('account.reset.codeTitle')}
      subtitle={translate('account.reset.codeSubtitle', { email })}
    >
      <FormField
        control={form.control}
        name="code"
        label={translate('account.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
        style={styles.codeInput}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={translate('account.newPassword')}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={translate('account.reset.submit')} form={form} />
      <AlternativeAction
        question={translate('account.reset.hasNoCode')}
        label={translate('account.reset.requestNewCode')}
        onPress={onRequestNewCode}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontFamily: FONTS.mono, fontSize: 18, letterSpacing: 3 },
});
