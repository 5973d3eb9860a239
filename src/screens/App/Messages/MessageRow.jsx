import { getDateInZone } from '@truckside/domain/dates';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import DayHeading from '@components/molecules/DayHeading';
import { useWorkspace } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import { useStyles } from '@hooks/useStyles';
import MessageBubble from './MessageBubble';
import { buildStyles } from './MessageRow.styles';
import MessageStatus from './MessageStatus';

export default memo(function MessageRow({ message, previousMessage, isFirstUnread }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(buildStyles);
  const { timeZone } = useCompany();
  const sender = useRecord('members', message.senderId);
  const isOwn = message.senderId === useWorkspace().memberId;
  const date = getDateInZone(message.createdAt, timeZone);
  const isFirstOfDay = !previousMessage || date > getDateInZone(previousMessage.createdAt, timeZone);
  const showsSender = !isOwn && (isFirstOfDay || isFirstUnread || previousMessage.senderId !== message.senderId);

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {isFirstOfDay && (
        <View style={styles.dayHeading}>
          <DayHeading date={date} />
        </View>
      )}
      {isFirstUnread && (
        <Row style={styles.unreadDivider}>
          <View style={styles.unreadLine} />
          <AppText isBold role="heading" variant="caption" color="primary">
            {t('newMessages')}
          </AppText>
          <View style={styles.unreadLine} />
        </Row>
      )}
      {showsSender && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {sender?.name}
        </AppText>
      )}
      <MessageBubble message={message} isOwn={isOwn} />
      <MessageStatus message={message} isOwn={isOwn} />
    </View>
  );
});
