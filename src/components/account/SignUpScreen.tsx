import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useGoogleSignIn } from '../../hooks/useGoogleSignIn';
import { useGuestConversionCount } from '../../hooks/useGuestConversionCount';
import { useSignUp } from '../../hooks/useSignUp';
import { useTranslate } from '../../hooks/useTranslate';
import { Logo } from '../ui/Logo';
import { AlternativeAction } from './AlternativeAction';
import { EmailField } from './EmailField';
import { FormScreen } from './FormScreen';
import { GoogleSignIn } from './GoogleSignIn';
import { LegalLinks } from './LegalLinks';
import { PasswordField } from './PasswordField';
import { signUpSchema } from './schemas';
import { SubmitButton } from './SubmitButton';

export function SignUpScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const translate = useTranslate();
  const count = useGuestConversionCount();
  const signUp = useSignUp();
  const google = useGoogleSignIn(true);
  const form = useAccountForm({
    schema: signUpSchema,
    initialValues: { email: initialEmail, password: '' },
    fieldsByErrorCode: { already_registered: 'email', weak_password: 'password' },
    onSubmit: signUp,
  });

  function openSignIn(): void {
    router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } });
  }

  return (
    <FormScreen
      dismissKind="close"
      illustration={<Logo />}
      title={translate('account.signUp.title')}
      subtitle={
        count > 0
          ? translate('account.signUp.keepsConversions', { count })
          : translate('account.signUp.subtitle')
      }
    >
      <GoogleSignIn action={google} isDisabled={form.isSubmitting} />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={translate('account.password')}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton
        label={translate('account.signUp.submit')}
        form={form}
        isDisabled={google.isSigningIn}
      />
      <AlternativeAction
        question={translate('account.signUp.hasAccount')}
        label={translate('account.signIn.submit')}
        onPress={openSignIn}
      />
      <View style={styles.legalLinks}>
        <LegalLinks />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  legalLinks: { marginTop: 'auto' },
});
