import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { History } from '../../hooks/useHistory';
import { useTranslate } from '../../hooks/useTranslate';
import { searchTextChanged } from '../../redux/historySlice';
import { useAppDispatch } from '../../redux/hooks';
import { goToConvert } from '../navigation/navigate';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ListSection } from '../ui/ListSection';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const SKELETON_ROW_WIDTHS = ['86%', '62%', '78%', '54%'] as const;

function HistorySkeleton(): ReactElement {
  return (
    <Skeleton>
      <ListSection>
        {SKELETON_ROW_WIDTHS.map((width) => (
          <View key={width} style={{ gap: 12, padding: 16 }}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="48%" height={12} />
            <SkeletonBlock width={104} height={20} />
          </View>
        ))}
      </ListSection>
    </Skeleton>
  );
}

/** What the list shows when it has no rows. */
export function HistoryPlaceholder({ history }: { history: History }): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { conversions, error, isSearching, refresh } = history;

  if (!conversions && error) {
    return <ErrorState title={translate('history.loadFailed')} error={error} onRetry={refresh} />;
  }
  if (!conversions) return <HistorySkeleton />;

  if (isSearching) {
    return (
      <EmptyState
        cellText="?"
        title={translate('history.noMatch.title')}
        message={translate('history.noMatch.message')}
        action={{
          label: translate('history.clearSearch'),
          onPress: () => dispatch(searchTextChanged('')),
        }}
      />
    );
  }

  return (
    <EmptyState
      cellText="="
      title={translate('history.empty')}
      action={{ label: translate('common.makeFormula'), onPress: goToConvert }}
    />
  );
}
