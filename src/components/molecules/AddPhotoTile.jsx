import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, radii, spacing } from '@themes/metrics';

/** The other props are the options of `usePhotoPicker`. */
export default function AddPhotoTile({ label, ...pickerOptions }) {
  const { t } = useTranslation('media');
  const { colors } = useAppearance();
  const styles = useStyles(buildStyles);
  const { openPicker, isPicking, pickerSheet } = usePhotoPicker(pickerOptions);
  return (
    <>
      <Touchable
        aria-label={label ?? t('addPhotos')}
        aria-busy={isPicking}
        disabled={isPicking}
        style={styles.tile}
        onPress={openPicker}
      >
        {isPicking ? <ActivityIndicator color={colors.primary} /> : <AppIcon name="camera-plus-outline" />}
        <AppText
          variant="caption"
          maxFontSizeMultiplier={maxFontScales.compact}
          color="secondaryText"
          numberOfLines={1}
        >
          {t('add')}
        </AppText>
      </Touchable>
      {pickerSheet}
    </>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    tile: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
    },
  });
