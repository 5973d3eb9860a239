import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppIcon from '@components/atoms/AppIcon';
import Touchable from '@components/atoms/Touchable';
import AddPhotoTile from '@components/molecules/AddPhotoTile';
import PhotoTile from '@components/molecules/PhotoTile';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing, targetSizes } from '@themes/metrics';
import PhotoViewer from './PhotoViewer';

const PAGE_SIZE = 30;
// At 100, Yoga's floating-point sum of the cells exceeds some screen widths, and a row's last cell wraps.
const ROW_WIDTH_PERCENT = 99.99;

/**
 * Thumbnails that open the viewer. It needs no session; AttachedPhotoGrid is the grid of a record's photos.
 *
 * @param {object} props The rest are PhotoViewer's.
 * @param {import('@repositories/photos').Photo[]} props.photos
 * @param {number} [props.columnCount]
 * @param {object} [props.addTile] The props of an AddPhotoTile after the photos.
 * @param {(photo: object) => void} [props.onRemove] Puts a remove button on each photo.
 */
export default function PhotoGrid({ photos, columnCount = 3, addTile, onRemove, ...viewerProps }) {
  const { t } = useTranslation('media');
  const styles = useStyles(buildStyles);
  const [viewerIndex, setViewerIndex] = useState(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (viewerIndex !== null && photos.length === 0) setViewerIndex(null);
  const hiddenCount = Math.max(0, photos.length - visibleCount);
  const cellStyle = [styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }];

  function renderCell(photo, visibleIndex) {
    const index = hiddenCount + visibleIndex;
    const position = { number: index + 1, total: photos.length };
    return (
      <View key={photo.id} style={cellStyle}>
        <PhotoTile photo={photo} label={t('photoPosition', position)} onPress={() => setViewerIndex(index)} />
        {onRemove && (
          <Touchable
            aria-label={t('removePhoto', position)}
            style={styles.removeButton}
            onPress={() => onRemove(photo)}
          >
            <View style={styles.removeIcon}>
              <AppIcon name="close" size={16} color="onViewer" />
            </View>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <>
      {hiddenCount > 0 && (
        <AppButton variant="text" label={t('showEarlier')} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      <View style={styles.grid}>
        {photos.slice(hiddenCount).map(renderCell)}
        {addTile && (
          <View style={cellStyle}>
            <AddPhotoTile {...addTile} />
          </View>
        )}
      </View>
      {viewerIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} {...viewerProps} />
      )}
    </>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { padding: spacing.xs },
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: targetSizes.standard,
      height: targetSizes.standard,
      alignItems: 'flex-end',
      padding: spacing.sm,
    },
    removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.backdrop },
  });
