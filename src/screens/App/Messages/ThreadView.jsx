import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import Fill from '@components/atoms/Fill';
import EmptyState from '@components/molecules/EmptyState';
import FirstPullState from '@components/organisms/FirstPullState';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { spacing } from '@themes/metrics';
import MessageComposer from './MessageComposer';
import MessageRow from './MessageRow';
import ScrollToLatestButton from './ScrollToLatestButton';
import { useReadMarker } from './useReadMarker';
import { useThreadMessages } from './useThreadMessages';

// The list is inverted, so offset 0 is the last message. Within this offset, it follows new messages.
const AUTOSCROLL_OFFSET = 80;

export default function ThreadView({ threadId, title, emptyMessage, mayHaveOlderMessages }) {
  const { t } = useTranslation('messages');
  const { hasPulled } = useSyncStatus();
  const listRef = useRef(null);
  const [isScrolledToLatest, setIsScrolledToLatest] = useState(true);
  const { messages, olderRecords } = useThreadMessages(threadId, mayHaveOlderMessages);
  const firstUnreadId = useReadMarker(threadId, isScrolledToLatest);
  const scrollToLatest = () => listRef.current?.scrollToOffset({ offset: 0 });

  function renderPlaceholder() {
    if (!hasPulled) return <FirstPullState />;
    if (olderRecords?.hasMore) return <OlderRecordsFooter {...olderRecords} />;
    return <EmptyState icon="message-outline" title={t('empty.title')} message={emptyMessage} />;
  }

  function renderContent() {
    if (messages.length > 0) {
      return (
        <FlatList
          inverted
          ref={listRef}
          data={messages}
          renderItem={({ item, index }) => (
            <MessageRow
              message={item}
              previousMessage={messages[index + 1]}
              isFirstUnread={item.id === firstUnreadId}
            />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_OFFSET }}
          contentContainerStyle={styles.list}
          ListFooterComponent={olderRecords && <OlderRecordsFooter {...olderRecords} />}
          onEndReached={olderRecords?.error ? undefined : olderRecords?.loadMore}
          onScroll={({ nativeEvent }) => setIsScrolledToLatest(nativeEvent.contentOffset.y <= AUTOSCROLL_OFFSET)}
        />
      );
    }
    return <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>;
  }

  return (
    <Fill>
      <Fill>
        {renderContent()}
        {!isScrolledToLatest && <ScrollToLatestButton threadId={threadId} onPress={scrollToLatest} />}
      </Fill>
      <MessageComposer threadId={threadId} title={title} onSend={scrollToLatest} />
    </Fill>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  placeholder: { flexGrow: 1, padding: spacing.lg },
});
