import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslate } from '../../hooks/useTranslate';
import { DeletionSheet } from '../account/DeletionSheet';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

/** A guest cannot sign out, because nothing would lead back to the guest's data. */
export function SessionSection({ isGuest }: { isGuest: boolean }): ReactElement {
  const translate = useTranslate();
  const signOut = useSignOut();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View>
      <ListSection>
        {!isGuest && (
          <ListRow
            icon="log-out-outline"
            iconColor="text"
            label={translate('settings.signOut')}
            hasChevron={false}
            onPress={signOut}
          />
        )}
        <ListRow
          icon="trash-outline"
          color="danger"
          label={translate(`account.deletion.${isGuest ? 'guest' : 'member'}.action`)}
          hasChevron={false}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListSection>
      <DeletionSheet
        isGuest={isGuest}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
