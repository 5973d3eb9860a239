import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '@components/molecules/EmptyState';
import LoadState from '@components/molecules/LoadState';
import { useBottomInset } from '@hooks/useBottomInset';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { spacing } from '@themes/metrics';
import FirstPullState from './FirstPullState';
import OlderRecordsFooter from './OlderRecordsFooter';

const FLOATING_BUTTON_PADDING = 88;
// In screen heights. FlatList's default of 21 renders about 100 rows when a list opens.
const WINDOW_SIZE = 7;

/**
 * A virtualized list of cached records, with pull to refresh and its loading, error and empty states. `emptyState`
 * holds EmptyState's props, `query` is the search text if any, and `olderRecords` is the result of `useOlderRecords`.
 * `requiresOlderRecords` means that the cache has none of the list's records, so offline is an error, not an empty list.
 */
export default function RecordList({ emptyState, query, olderRecords, requiresOlderRecords, ...listProps }) {
  const { t } = useTranslation();
  const { hasPulled, isOffline } = useSyncStatus();
  const isFetchIncomplete = Boolean(olderRecords?.isLoading || olderRecords?.error);
  const showsLoadState = listProps.data.length === 0 && isFetchIncomplete && (requiresOlderRecords || !isOffline);

  function renderPlaceholder() {
    if (!hasPulled) return <FirstPullState />;
    if (showsLoadState) return <LoadState error={olderRecords.error} onRetry={olderRecords.loadMore} />;
    if (query) return <EmptyState icon="magnify" title={t('noMatches.title')} message={t('noMatches.message')} />;
    return <EmptyState {...emptyState} />;
  }

  return (
    <FlatList
      keyExtractor={(record) => record.id}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl()}
      contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() + FLOATING_BUTTON_PADDING }]}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        olderRecords && hasPulled && !showsLoadState ? <OlderRecordsFooter {...olderRecords} /> : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
