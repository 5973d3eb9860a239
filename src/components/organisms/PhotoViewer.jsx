import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import AppIconButton from '@components/atoms/AppIconButton';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import RetryingImage from '@components/atoms/RetryingImage';
import Row from '@components/atoms/Row';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { translateError } from '@i18n/translations';
import { maxFontScales, spacing } from '@themes/metrics';
import ViewerFrame from './ViewerFrame';

/**
 * Shows `photos` full screen while mounted, with pinch and double-tap zoom, and swipe. `getActions(photo)` returns
 * AppHeader's `actions`, and `renderButton(photo)` an element for under the photo.
 */
export default function PhotoViewer({
  photos,
  initialIndex = 0,
  title,
  getActions,
  getCaption,
  renderButton,
  onClose,
}) {
  const { t } = useTranslation('media');
  const insets = useSafeAreaInsets();
  const galleryRef = useRef(null);
  const [gallerySize, setGallerySize] = useState(useWindowDimensions());
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [hasLoadErrorById, setHasLoadErrorById] = useState({});
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];

  function renderPhoto({ id, source, thumbnailSource, width, height }) {
    const setHasLoadError = (hasLoadError) => setHasLoadErrorById((current) => ({ ...current, [id]: hasLoadError }));
    const aspectRatio = width ? width / height : gallerySize.width / gallerySize.height;
    // With no signal, the cached thumbnail shows in place of the full image.
    return (
      <View style={fitContainer(aspectRatio, gallerySize)}>
        {thumbnailSource && <Image source={thumbnailSource} contentFit="contain" style={StyleSheet.absoluteFill} />}
        <RetryingImage
          source={source}
          contentFit="contain"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
          onLoad={() => setHasLoadError(false)}
          onError={() => setHasLoadError(true)}
        />
      </View>
    );
  }

  function renderStepButton(step, icon, label) {
    function selectPhoto() {
      galleryRef.current.setIndex(index + step);
      setSelectedIndex(index + step);
    }
    return (
      photos.length > 1 && (
        <AppIconButton
          icon={icon}
          label={label}
          color="onViewer"
          disabled={!photos[index + step]}
          onPress={selectPhoto}
        />
      )
    );
  }

  return (
    <ViewerFrame
      title={title ?? t('position', { number: index + 1, total: photos.length })}
      actions={getActions?.(photo)}
      onClose={onClose}
    >
      {photo.uploadFailure && (
        <NoticeBanner tone="danger" icon="alert-circle-outline" message={translateError(photo.uploadFailure)} />
      )}
      {photo.thumbnailSource && hasLoadErrorById[photo.id] && (
        <NoticeBanner icon="cloud-off-outline" message={t('fullSizeUnavailable')} />
      )}
      <View style={styles.gallery} onLayout={(event) => setGallerySize(event.nativeEvent.layout)}>
        {/* Gallery keeps its scroll position when `data` shrinks, so it is remounted. */}
        <Gallery
          key={photos.length}
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          windowSize={3}
          gap={spacing.lg}
          keyExtractor={({ id }) => id}
          renderItem={renderPhoto}
          onIndexChange={setSelectedIndex}
        />
      </View>
      {renderButton?.(photo)}
      <Row style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        {renderStepButton(-1, 'chevron-left', t('previousPhoto'))}
        <Fill>
          <AppText isCentered variant="label" color="onViewer" maxFontSizeMultiplier={maxFontScales.compact}>
            {getCaption?.(photo)}
          </AppText>
        </Fill>
        {renderStepButton(1, 'chevron-right', t('nextPhoto'))}
      </Row>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  footer: { padding: spacing.sm },
});
