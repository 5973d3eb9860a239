import { MAX_NAME_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppIconButton from '@components/atoms/AppIconButton';
import Row from '@components/atoms/Row';
import { useAppearance } from '@context/AppearanceContext';
import { useScaledWindowWidth } from '@hooks/useScaledWindowWidth';
import { useStyles } from '@hooks/useStyles';
import { fontSizes, maxFontScales, radii, spacing, targetSizes } from '@themes/metrics';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 300;

export default function SearchField({ placeholder, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const styles = useStyles(buildStyles);
  const scaledWidth = useScaledWindowWidth();
  return (
    <Row style={styles.field}>
      <AppIcon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={maxFontScales.control}
        placeholder={scaledWidth < MIN_WIDTH_FOR_FULL_PLACEHOLDER ? t('search') : placeholder}
        placeholderTextColor={colors.secondaryText}
        value={value}
        style={styles.input}
        onChangeText={onChangeText}
        {...props}
      />
      {value !== '' && (
        <AppIconButton icon="close" label={t('clearSearch')} color="secondaryText" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    field: {
      marginHorizontal: spacing.lg,
      marginTop: spacing.lg,
      marginBottom: spacing.xs,
      paddingLeft: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    input: { flex: 1, minWidth: 0, minHeight: targetSizes.standard, fontSize: fontSizes.body, color: colors.text },
  });
