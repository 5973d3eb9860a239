import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProgressBar from 'react-native-progress/Bar';
import AppIcon from '@components/atoms/AppIcon';
import RetryingImage from '@components/atoms/RetryingImage';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';

/** A square tile that shows a `Photo` and the state of its upload. */
export default function PhotoTile({ photo, label, onPress }) {
  const { t } = useTranslation('sync');
  const { colors } = useAppearance();
  const styles = useStyles(buildStyles);
  const { id, source, thumbnailSource, isPending, uploadFailure, uploadFraction } = photo;
  const isUploading = uploadFraction !== undefined;

  return (
    <Touchable
      aria-label={joinDetails(label, isPending && t('waiting'), uploadFailure && t('title'))}
      style={styles.tile}
      onPress={onPress}
    >
      <AppIcon name="image-outline" />
      <RetryingImage
        source={thumbnailSource ?? source}
        recyclingKey={id}
        transition={150}
        style={StyleSheet.absoluteFill}
      />
      {isUploading && (
        <ProgressBar
          progress={uploadFraction}
          width={null}
          borderWidth={0}
          color={colors.onViewer}
          unfilledColor={colors.backdrop}
          style={styles.progress}
        />
      )}
      {!isUploading && (isPending || uploadFailure) && (
        <View style={[styles.badge, uploadFailure && styles.failureBadge]}>
          <AppIcon
            size={18}
            {...(uploadFailure
              ? { name: 'alert-circle-outline', color: 'onStatus' }
              : { name: 'cloud-upload-outline', color: 'onViewer' })}
          />
        </View>
      )}
    </Touchable>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    tile: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.control,
      backgroundColor: colors.border,
    },
    progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
    badge: {
      position: 'absolute',
      left: spacing.xs,
      bottom: spacing.xs,
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.backdrop,
    },
    failureBadge: { backgroundColor: colors.danger },
  });
