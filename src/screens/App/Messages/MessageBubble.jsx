import { arePendingPhotosAbandoned } from '@truckside/domain/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import AttachedPhotoGrid from '@components/organisms/AttachedPhotoGrid';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import { useRecord } from '@hooks/useRecords';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';

const PHOTO_BUBBLE_WIDTH = 232;

function MissingPhotosLabel({ message, count, color }) {
  const { t } = useTranslation('messages');
  const sender = useRecord('members', message.senderId);
  const now = useCurrentTime();
  if (arePendingPhotosAbandoned(message, sender, now)) {
    return <IconLabel icon="image-off-outline" color={color} label={t('abandonedPhotos', { count })} />;
  }
  return <IconLabel icon="image-sync-outline" color={color} label={t('pendingPhotos', { count })} />;
}

function MessagePhotos({ message, color }) {
  const { id, photoIds, pendingPhotoCount } = message;
  const photos = useOwnerPhotos({ ownerType: 'message', ownerId: id });
  // The sender's device has the photos that the server still awaits, and their tiles show each upload's state.
  const missingCount = pendingPhotoCount - photos.filter((photo) => !photoIds.includes(photo.id)).length;
  return (
    <>
      {photos.length > 0 && <AttachedPhotoGrid photos={photos} columnCount={photos.length > 1 ? 2 : 1} />}
      {missingCount > 0 && <MissingPhotosLabel message={message} count={missingCount} color={color} />}
    </>
  );
}

export default function MessageBubble({ message, isOwn }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(buildStyles);
  const color = isOwn ? 'onPrimary' : 'text';
  const { text, photoIds, pendingPhotoCount } = message;
  const hasPhotos = photoIds.length + pendingPhotoCount > 0;
  const isEmpty = text === '' && !hasPhotos;

  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble, hasPhotos && styles.photoBubble]}>
      {hasPhotos && <MessagePhotos message={message} color={color} />}
      {isEmpty && <IconLabel icon="image-off-outline" color={color} label={t('media:delete.done')} />}
      {text !== '' && (
        <AppText selectable color={color}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    bubble: { maxWidth: '85%', gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    ownBubble: { borderRadius: radii.card, backgroundColor: colors.primary },
    receivedBubble: getCardStyle(colors),
    photoBubble: { width: PHOTO_BUBBLE_WIDTH, paddingVertical: spacing.md },
  });
