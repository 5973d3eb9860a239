import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { radii } from '@themes/metrics';
import { getInitials } from '@utils/text';
import AppText from './AppText';

export default function InitialsAvatar({ name, isHighlighted, isLarge }) {
  const { colors } = useAppearance();
  const size = isLarge ? 40 : 28;
  const backgroundColor = isHighlighted ? colors.leadAvatar : colors.avatar;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText isBold allowFontScaling={false} variant={isLarge ? 'body' : 'caption'} color="onAvatar">
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
