import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { useGetDataSummaryQuery } from '../../redux/accountEndpoints';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const COUNT_NAMES = ['conversionCount', 'explanationCount', 'sharedLinkCount'] as const;

function DeletedItem({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.item}>
      <Icon name="close-circle" color="danger" />
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

/** What a deletion removes. The counts are the server's, so they include hidden history. */
export function DeletedDataList({ isGuest }: { isGuest: boolean }): ReactElement {
  const translate = useTranslate();
  const {
    currentData: summary,
    isFetching,
    isError,
  } = useGetDataSummaryQuery(undefined, { refetchOnMountOrArgChange: true });

  function renderCounts(): ReactNode {
    if (isError && !isFetching)
      return <DeletedItem label={translate('account.deletion.uncounted')} />;

    if (!summary) {
      return (
        <Skeleton>
          <SkeletonBlock width="50%" height={22} />
          <SkeletonBlock width="62%" height={22} />
        </Skeleton>
      );
    }

    return COUNT_NAMES.filter((name) => summary[name] > 0).map((name) => (
      <DeletedItem
        key={name}
        label={translate(`account.deletion.${name}`, { count: summary[name] })}
      />
    ));
  }

  return (
    <View style={styles.list}>
      <Text color="textSecondary">{translate('account.deletion.introduction')}</Text>
      <DeletedItem label={translate(`account.deletion.${isGuest ? 'guest' : 'member'}.profile`)} />
      {renderCounts()}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
