import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GoogleSignInAction } from '../../hooks/useGoogleSignIn';
import { useTranslate } from '../../hooks/useTranslate';
import { useGetCapabilitiesQuery } from '../../redux/profileEndpoints';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';

interface GoogleSignInProps {
  action: GoogleSignInAction;
  isDisabled: boolean;
}

/** Renders nothing if the server has no Google configuration. */
export function GoogleSignIn({ action, isDisabled }: GoogleSignInProps): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslate();
  const { data: capabilities } = useGetCapabilitiesQuery();
  if (!capabilities?.isGoogleSignInAvailable) return null;

  return (
    <>
      <Button
        variant="secondary"
        icon="logo-google"
        label={translate('account.google.continue')}
        isLoading={action.isSigningIn}
        isDisabled={isDisabled}
        onPress={action.signInWithGoogle}
      />
      {action.errorMessage && (
        <Notice icon="alert-circle" tone="danger" message={action.errorMessage} />
      )}
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="label" weight="regular" color="textSecondary">
          {translate('account.google.or')}
        </Text>
        <View style={styles.line} />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: -4 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
