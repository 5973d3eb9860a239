import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import AttachedPhotoGrid from '@components/organisms/AttachedPhotoGrid';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';

const PHOTO_BUBBLE_WIDTH = 232;

function MessagePhotos({ message: { id, photoIds, pendingPhotoCount }, color }) {
  const { t } = useTranslation('messages');
  const photos = useOwnerPhotos({ ownerType: 'message', ownerId: id });
  // The sender's device has the photos that the server still awaits, and their tiles show each upload's state.
  const missingCount = pendingPhotoCount - photos.filter((photo) => !photoIds.includes(photo.id)).length;
  return (
    <>
      {photos.length > 0 && <AttachedPhotoGrid photos={photos} columnCount={photos.length > 1 ? 2 : 1} />}
      {missingCount > 0 && (
        <IconLabel icon="image-sync-outline" color={color} label={t('pendingPhotos', { count: missingCount })} />
      )}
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
