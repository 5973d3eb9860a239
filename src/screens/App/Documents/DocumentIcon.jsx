import { StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import RetryingImage from '@components/atoms/RetryingImage';
import { useStyles } from '@hooks/useStyles';
import { radii, targetSizes } from '@themes/metrics';

/** The thumbnail of `photo`, if given, covers `icon` once it has loaded. */
export default function DocumentIcon({ icon, photo }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.tile}>
      <AppIcon name={icon} size={28} color="primary" />
      {photo && <RetryingImage source={photo.thumbnailSource ?? photo.source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    tile: {
      width: targetSizes.standard,
      height: targetSizes.standard,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.control,
      backgroundColor: colors.selection,
    },
  });
