import { useEffect, useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecordSelector } from '@hooks/useRecords';
import { subscribeToThread } from '@repositories/messages';
import { listThreadMessages } from '@repositories/threads';

/** Returns the thread's live `messages`, and with `mayHaveOlderMessages`, the `olderRecords` that pages back from them. */
export function useThreadMessages(threadId, mayHaveOlderMessages) {
  const workspace = useWorkspace();
  const { cache } = workspace;
  const messages = useRecordSelector((view) => listThreadMessages(view, threadId));
  useEffect(() => subscribeToThread(workspace, threadId), [workspace, threadId]);

  const cachedMessagesById = useSyncExternalStore(cache.subscribe, () => cache.getValue().recordsByEntity.messages);
  const olderRecords = useOlderRecords({
    entityName: 'messages',
    path: '/messages',
    params: { threadId, beforeSequence: messages.findLast(({ id }) => cachedMessagesById?.has(id))?.sequence },
    loadsAutomatically: mayHaveOlderMessages && messages.length === 0,
  });
  return { messages, olderRecords: mayHaveOlderMessages ? olderRecords : undefined };
}
