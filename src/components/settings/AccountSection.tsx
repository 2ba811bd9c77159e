import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { useTranslate } from '../../hooks/useTranslate';
import { selectMe } from '../../redux/cacheSlice';
import { selectIsOffline } from '../../redux/deviceSlice';
import { useAppSelector } from '../../redux/hooks';
import { useGetCapabilitiesQuery, useGetMeQuery } from '../../redux/profileEndpoints';
import { selectHasSession } from '../../redux/sessionSlice';
import { getErrorCode } from '../../services/api/ApiError';
import { openPaywall } from '../navigation/navigate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { AccountSummary, AccountSummarySkeleton } from './AccountSummary';

function SignUpOffer(): ReactElement {
  const translate = useTranslate();
  // Loaded ahead, so that the Google button does not move the fields after the form has opened.
  useGetCapabilitiesQuery();

  return (
    <View style={styles.offer}>
      <Text variant="secondary" color="textSecondary">
        {translate('settings.guestHint')}
      </Text>
      <View style={styles.offerButtons}>
        <Button
          label={translate('account.signUp.submit')}
          onPress={() => router.navigate('/sign-up')}
          style={styles.offerButton}
        />
        <Button
          variant="secondary"
          label={translate('account.signIn.submit')}
          onPress={() => router.navigate('/sign-in')}
          style={styles.offerButton}
        />
      </View>
    </View>
  );
}

/** Shown while a session exists whose profile has never been loaded. */
function AccountPlaceholder(): ReactElement {
  const translate = useTranslate();
  const { error, isFetching, refetch } = useGetMeQuery();

  if (!error || isFetching) {
    return (
      <Card>
        <AccountSummarySkeleton />
      </Card>
    );
  }

  return (
    <Notice
      icon="cloud-offline-outline"
      title={translate('settings.loadFailed')}
      message={translate(`errors.${getErrorCode(error)}`)}
    >
      <TextButton
        variant="secondary"
        label={translate('common.tryAgain')}
        onPress={refetch}
        style={styles.retryButton}
      />
    </Notice>
  );
}

export function AccountSection(): ReactElement {
  const translate = useTranslate();
  const hasSession = useAppSelector(selectHasSession);
  const isOffline = useAppSelector(selectIsOffline);
  const me = useAppSelector(selectMe);
  const isPremium = useIsPremium();
  const manageSubscription = useManageSubscription();

  if (hasSession && !me) return <AccountPlaceholder />;

  return (
    <>
      {isOffline && (
        <Notice
          icon="cloud-offline-outline"
          title={translate('common.offline')}
          message={translate('settings.offlineHint')}
        />
      )}
      <ListSection>
        <View>
          <AccountSummary me={me} />
          {!me?.email && <SignUpOffer />}
        </View>
        {!isPremium && (
          <ListRow
            icon="star"
            iconColor="premium"
            label={translate('settings.upgrade')}
            onPress={openPaywall}
          />
        )}
        {/* Also after expiry: the store may still be retrying a failed payment. */}
        {me?.entitlement.source && (
          <ListRow
            icon="card-outline"
            label={translate('settings.manageSubscription')}
            onPress={manageSubscription}
          />
        )}
        {me?.hasPassword && (
          <ListRow
            icon="key-outline"
            label={translate('account.change.title')}
            onPress={() => router.navigate('/change-password')}
          />
        )}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 14, paddingHorizontal: 16, paddingBottom: 16 },
  offerButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  offerButton: { flexGrow: 1, flexShrink: 1, minHeight: 48, paddingHorizontal: 12 },
  retryButton: { alignSelf: 'flex-start', marginVertical: -12 },
});
