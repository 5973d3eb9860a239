import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from '@context/SessionContext';
import { useForegroundEffect } from '@hooks/useForegroundEffect';
import { useRecordSelector } from '@hooks/useRecords';
import { markThreadRead } from '@repositories/messages';
import { listUnreadMessages } from '@repositories/threads';
import { showErrorToast } from '@utils/toasts';

/** Marks the thread read while its last message is on screen. Returns the id of the first one that was unread at mount. */
export function useReadMarker(threadId, isScrolledToLatest) {
  const workspace = useWorkspace();
  const listUnread = (view) => listUnreadMessages(view, threadId, workspace.memberId);
  const [firstUnreadId] = useState(() => listUnread(workspace.view).at(-1)?.id);
  const lastUnreadSequence = useRecordSelector((view) => listUnread(view)[0]?.sequence);
  const isVisible = useIsFocused() && isScrolledToLatest;

  function markVisibleMessagesRead() {
    if (!lastUnreadSequence || !isVisible || AppState.currentState === 'background') return;
    markThreadRead(workspace, threadId, lastUnreadSequence).catch(showErrorToast);
  }

  const handleVisibleMessagesChange = useEffectEvent(markVisibleMessagesRead);
  useEffect(() => handleVisibleMessagesChange(), [lastUnreadSequence, isVisible]);
  useForegroundEffect(markVisibleMessagesRead);
  return firstUnreadId;
}
