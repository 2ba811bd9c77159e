import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { deletePersistedSlices } from '../../redux/persistence';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { SCREEN_MARGIN } from '../ui/theme';

/** The root error boundary. It renders outside the providers of RootLayout. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const translate = useTranslate();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  function restartApp(): void {
    // A damaged cache would cause the same error again, and the server has all of its data.
    void deletePersistedSlices(['cache']).finally(retry);
  }

  return (
    <Screen>
      <View style={styles.content}>
        <EmptyState
          cellText="#NULL!"
          tone="danger"
          title={translate('common.crash.title')}
          message={translate('common.crash.message')}
          action={{ label: translate('common.tryAgain'), onPress: restartApp }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: SCREEN_MARGIN },
});
