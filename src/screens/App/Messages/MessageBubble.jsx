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

function MessagePhotos({ messageId }) {
  const photos = useOwnerPhotos({ ownerType: 'message', ownerId: messageId });
  return <AttachedPhotoGrid photos={photos} columnCount={photos.length > 1 ? 2 : 1} />;
}

export default function MessageBubble({ message: { id, text, photoIds, pendingPhotoCount }, isOwn }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(buildStyles);
  const color = isOwn ? 'onPrimary' : 'text';
  const hasPhotos = photoIds.length > 0;
  const isEmpty = text === '' && !hasPhotos && pendingPhotoCount === 0;

  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble, hasPhotos && styles.photoBubble]}>
      {hasPhotos && <MessagePhotos messageId={id} />}
      {pendingPhotoCount > 0 && (
        <IconLabel icon="image-sync-outline" color={color} label={t('pendingPhotos', { count: pendingPhotoCount })} />
      )}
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
