import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountBadge from '@components/atoms/CountBadge';
import { useWorkspace } from '@context/SessionContext';
import { useRecordSelector } from '@hooks/useRecords';
import { listUnreadMessages } from '@repositories/threads';

export default function UnreadBadge({ threadId }) {
  const { t } = useTranslation('messages');
  const { memberId } = useWorkspace();
  const count = useRecordSelector((view) => listUnreadMessages(view, threadId, memberId).length);
  if (count === 0) return null;
  return (
    <View accessible aria-label={t('unreadCount', { count })}>
      <CountBadge count={count} />
    </View>
  );
}
