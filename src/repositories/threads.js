import { COMPANY_THREAD_ID } from '@truckside/domain/messages';
import { groupByKey, memoizeByReference, sortByKey } from '@utils/collections';
import { defineSearchText, filterByQuery } from '@utils/search';

const NO_RECORDS = [];

// A queued message has no sequence yet, and will get a higher one than any received message.
const getMessageSortKey = (message) => message.sequence ?? Infinity;
const getThreadId = (record) => record.threadId;

const groupMessagesByThread = memoizeByReference((messagesById) =>
  groupByKey(sortByKey([...messagesById.values()], getMessageSortKey).reverse(), getThreadId),
);

const groupReadMarkersByThread = memoizeByReference((markersById) => groupByKey(markersById.values(), getThreadId));

/** @returns {import('./messages').Message[]} Last received first. The array keeps its identity until a message changes. */
export function listThreadMessages(view, threadId) {
  return groupMessagesByThread(view.getRecords('messages')).get(threadId) ?? NO_RECORDS;
}

/** Compares sequences, because a message written offline can arrive after later ones were read. */
export function listUnreadMessages(view, threadId, memberId) {
  const readMarkers = groupReadMarkersByThread(view.getRecords('readMarkers')).get(threadId) ?? NO_RECORDS;
  const lastReadSequence = Math.max(0, ...readMarkers.map((readMarker) => readMarker.lastReadSequence));
  return listThreadMessages(view, threadId).filter(
    ({ senderId, sequence }) => sequence > lastReadSequence && senderId !== memberId,
  );
}

/** Returns the company thread, then the threads that have messages, most recently active first. */
export function listThreadIds(messagesById) {
  return [...new Set([COMPANY_THREAD_ID, ...groupMessagesByThread(messagesById).keys()])];
}

export function countAllUnreadMessages(view, member) {
  return listThreadIds(view.getRecords('messages')).reduce(
    (unreadCount, threadId) => unreadCount + listUnreadMessages(view, threadId, member.id).length,
    0,
  );
}

const getMessageSearchText = defineSearchText((message) => [message.text]);
const getThreadSearchText = defineSearchText((thread) => [thread.title]);

/**
 * Returns the `threads` whose title or messages match `query`. Each gets a `previewMessage`: its last matching message,
 * or else its last message.
 */
export function searchThreads(threads, query, messagesById) {
  const titleMatches = new Set(filterByQuery(threads, query, getThreadSearchText));
  return threads.flatMap((thread) => {
    const messages = groupMessagesByThread(messagesById).get(thread.id) ?? NO_RECORDS;
    const [matchingMessage] = filterByQuery(messages, query, getMessageSearchText);
    return matchingMessage || titleMatches.has(thread)
      ? { ...thread, previewMessage: matchingMessage ?? messages[0] }
      : [];
  });
}
