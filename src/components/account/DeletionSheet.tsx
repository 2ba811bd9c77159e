import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorCode } from '../../services/api/ApiError';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { DeletedDataList } from './DeletedDataList';

function SubscriptionWarning(): ReactElement {
  const translate = useTranslate();
  const manageSubscription = useManageSubscription();
  const isPremium = useIsPremium();

  // The store may bill a subscription that this account does not hold.
  if (!isPremium) {
    return (
      <Text variant="secondary" color="textSecondary">
        {translate('account.deletion.possibleSubscription')}
      </Text>
    );
  }

  return (
    <Notice
      icon="card-outline"
      tone="premium"
      message={translate('account.deletion.activeSubscription')}
    >
      <TextButton
        variant="secondary"
        color="premium"
        trailingIcon="chevron-forward"
        label={translate('settings.manageSubscription')}
        onPress={manageSubscription}
        style={styles.manageButton}
      />
    </Notice>
  );
}

interface DeletionSheetProps {
  isGuest: boolean;
  isVisible: boolean;
  onClose: () => void;
}

export function DeletionSheet({ isGuest, isVisible, onClose }: DeletionSheetProps): ReactElement {
  const translate = useTranslate();
  const { deleteAccount, isDeleting, error } = useDeleteAccount(isGuest);
  const keyPrefix = `account.deletion.${isGuest ? 'guest' : 'member'}` as const;

  function getDeleteLabel(): string {
    if (isDeleting) return translate('account.deletion.running');
    return translate(error ? 'common.tryAgain' : `${keyPrefix}.action`);
  }

  function closeUnlessDeleting(): void {
    // A sent request cannot be withdrawn, and this sheet shows its failure.
    if (!isDeleting) onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={translate(`${keyPrefix}.title`)}
      onClose={closeUnlessDeleting}
      footer={
        <>
          <Button
            variant="danger"
            label={getDeleteLabel()}
            isLoading={isDeleting}
            onPress={deleteAccount}
          />
          <Button
            variant="plain"
            label={translate(error ? 'common.notNow' : `${keyPrefix}.keep`)}
            isDisabled={isDeleting}
            onPress={onClose}
          />
        </>
      }
    >
      {error !== undefined && (
        <Notice
          icon="alert-circle"
          tone="danger"
          title={translate('account.deletion.unconfirmed')}
          message={`${translate('account.deletion.unconfirmedHint')} ${translate(`errors.${getErrorCode(error)}`)}`}
        />
      )}
      <DeletedDataList isGuest={isGuest} />
      <SubscriptionWarning />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  manageButton: { alignSelf: 'flex-start', marginTop: -14, marginBottom: -12 },
});
