import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { History } from '../../hooks/useHistory';
import { useTranslate } from '../../hooks/useTranslate';
import { selectIsOffline } from '../../redux/deviceSlice';
import { useAppSelector } from '../../redux/hooks';
import { PreviousNotationNotice } from '../formula/PreviousNotationNotice';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';

/** Says that the rows below may be out of date. */
export function HistoryNotices({ history }: { history: History }): ReactElement | null {
  const translate = useTranslate();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline && !history.error) return null;

  return (
    <View style={styles.notices}>
      <Notice
        icon="cloud-offline-outline"
        title={translate(isOffline ? 'common.offline' : 'history.refreshFailed')}
        message={history.conversions?.length ? translate('history.showingSaved') : undefined}
      >
        {!isOffline && (
          <TextButton
            label={translate('common.tryAgain')}
            variant="secondary"
            onPress={history.refresh}
            style={styles.retryButton}
          />
        )}
      </Notice>
      {history.hasPreviousNotation && <PreviousNotationNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 8, marginBottom: 12 },
  retryButton: { alignSelf: 'flex-start', marginVertical: -12 },
});
