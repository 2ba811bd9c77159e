import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useDeleteConversion } from '../../hooks/useDeleteConversion';
import { useHistory } from '../../hooks/useHistory';
import { useTranslate } from '../../hooks/useTranslate';
import { selectIsOffline } from '../../redux/deviceSlice';
import { useAppSelector } from '../../redux/hooks';
import type { Conversion } from '../../services/api/schema';
import { Screen } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';
import { CONTENT_COLUMN, SCREEN_MARGIN, useColors } from '../ui/theme';
import { HistoryNotices } from './HistoryNotices';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { HistoryRow } from './HistoryRow';
import { SearchField } from './SearchField';
import { UpgradeBanner } from './UpgradeBanner';

export function HistoryScreen(): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const history = useHistory();
  const deleteConversion = useDeleteConversion();
  const isOffline = useAppSelector(selectIsOffline);
  const listRef = useRef<FlatList<Conversion>>(null);
  useScrollToTop(listRef);

  const conversions = history.conversions ?? [];
  const hasNoHistory = history.conversions?.length === 0 && !history.isSearching;

  return (
    <Screen>
      <View style={styles.header}>
        <ScreenTitle>{translate('common.tabs.history')}</ScreenTitle>
        {!hasNoHistory && <SearchField />}
      </View>
      <FlatList
        ref={listRef}
        data={conversions}
        keyExtractor={(conversion) => conversion.id}
        renderItem={({ item: conversion, index }) => (
          <HistoryRow
            conversion={conversion}
            isFirst={index === 0}
            isLast={index === conversions.length - 1}
            onDelete={isOffline ? undefined : deleteConversion}
          />
        )}
        ListHeaderComponent={history.conversions && <HistoryNotices history={history} />}
        ListEmptyComponent={<HistoryPlaceholder history={history} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {history.isLoadingMore && <ActivityIndicator color={colors.textSecondary} />}
            {history.hasHiddenConversions && history.conversions && <UpgradeBanner />}
          </View>
        }
        refreshControl={
          <RefreshControl
            refreshing={history.isRefreshing}
            onRefresh={history.refresh}
            tintColor={colors.textSecondary}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        onEndReached={history.loadMore}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    gap: 12,
    paddingTop: 4,
    paddingBottom: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingTop: 2, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: 14, paddingTop: 14, paddingBottom: SCREEN_MARGIN },
});
