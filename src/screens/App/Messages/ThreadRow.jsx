import { COMPANY_THREAD_ID } from '@truckside/domain/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import ListRow from '@components/molecules/ListRow';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useRecord } from '@hooks/useRecords';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing } from '@themes/metrics';
import UnreadBadge from './UnreadBadge';

export default function ThreadRow({ thread: { id, title, previewMessage }, onPress }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(buildStyles);
  const { formatRecentTime } = useFormatter();
  const { memberId } = useWorkspace();
  const sender = useRecord('members', previewMessage?.senderId);

  function formatPreview({ senderId, text }) {
    return t('preview', { name: senderId === memberId ? t('you') : sender?.name, text: text || t('media:photo') });
  }

  return (
    <ListRow
      isCard
      leading={
        <View style={styles.icon}>
          <AppIcon
            name={id === COMPANY_THREAD_ID ? 'account-group-outline' : 'clipboard-text-outline'}
            color="primary"
          />
        </View>
      }
      title={title}
      subtitle={previewMessage ? formatPreview(previewMessage) : t('empty.title')}
      onPress={onPress}
    >
      {previewMessage && (
        <Row>
          <Fill>
            <AppText variant="caption" color="secondaryText">
              {previewMessage.isPending ? t('sync:waiting') : formatRecentTime(previewMessage.createdAt)}
            </AppText>
          </Fill>
          <UnreadBadge threadId={id} />
        </Row>
      )}
    </ListRow>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({ icon: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.selection } });
