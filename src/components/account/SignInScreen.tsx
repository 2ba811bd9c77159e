import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useGoogleSignIn } from '../../hooks/useGoogleSignIn';
import { useSignIn } from '../../hooks/useSignIn';
import { useTranslate } from '../../hooks/useTranslate';
import { Logo } from '../ui/Logo';
import { TextButton } from '../ui/TextButton';
import { AlternativeAction } from './AlternativeAction';
import { EmailField } from './EmailField';
import { FormScreen } from './FormScreen';
import { GoogleSignIn } from './GoogleSignIn';
import { GuestConversionsChoice } from './GuestConversionsChoice';
import { PasswordField } from './PasswordField';
import { signInSchema } from './schemas';
import { SubmitButton } from './SubmitButton';

export function SignInScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const translate = useTranslate();
  const [keepGuestConversions, setKeepGuestConversions] = useState(true);
  const signIn = useSignIn();
  const google = useGoogleSignIn(keepGuestConversions);
  const form = useAccountForm({
    schema: signInSchema,
    initialValues: { email: initialEmail, password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    onSubmit: (credentials) => signIn({ ...credentials, keepGuestConversions }),
  });

  function openSignUp(): void {
    router.replace({ pathname: '/sign-up', params: { email: form.getValues('email') } });
  }

  function openPasswordReset(): void {
    const email = form.getValues('email');
    // The user returns here with a new password, so the old one and its refusal are discarded.
    form.reset({ email, password: '' });
    router.navigate({ pathname: '/reset-password', params: { email } });
  }

  return (
    <FormScreen
      dismissKind="close"
      illustration={<Logo />}
      title={translate('account.signIn.title')}
      subtitle={translate('account.signIn.subtitle')}
    >
      <GuestConversionsChoice isChecked={keepGuestConversions} onChange={setKeepGuestConversions} />
      <GoogleSignIn action={google} isDisabled={form.isSubmitting} />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          label={translate('account.password')}
          onSubmitEditing={form.submitForm}
        />
        <TextButton
          variant="secondary"
          label={translate('account.signIn.forgotPassword')}
          onPress={openPasswordReset}
          style={styles.resetButton}
        />
      </View>
      <SubmitButton
        label={translate('account.signIn.submit')}
        form={form}
        isDisabled={google.isSigningIn}
      />
      <AlternativeAction
        question={translate('account.signIn.hasNoAccount')}
        label={translate('account.signUp.submit')}
        onPress={openSignUp}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-end', marginBottom: -10 },
});
