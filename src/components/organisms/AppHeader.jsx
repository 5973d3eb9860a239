import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppIconButton from '@components/atoms/AppIconButton';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import OverflowMenu from '@components/molecules/OverflowMenu';
import { useScaledWindowWidth } from '@hooks/useScaledWindowWidth';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, spacing, targetSizes } from '@themes/metrics';

const MIN_WIDTH_FOR_LARGE_TITLE = 360;

/** `leadingAction` and each of `actions` and `menuItems` are `{ icon, label, onPress }`. Falsy entries are skipped. */
export default function AppHeader({ title, leadingAction, actions = [], menuItems = [] }) {
  const styles = useStyles(buildStyles);
  const scaledWidth = useScaledWindowWidth();
  const titleVariant = scaledWidth < MIN_WIDTH_FOR_LARGE_TITLE ? 'heading' : 'title';
  return (
    <Row style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.xs }]}>
      {leadingAction && <AppIconButton color="onToolbar" {...leadingAction} />}
      <Fill style={styles.titleContainer}>
        <AppText
          role="heading"
          variant={titleVariant}
          color="onToolbar"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.title}
        >
          {title}
        </AppText>
      </Fill>
      {actions.filter(Boolean).map((action) => (
        <AppIconButton key={action.label} color="onToolbar" {...action} />
      ))}
      <OverflowMenu items={menuItems} />
    </Row>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    header: { gap: 0, padding: spacing.xs, backgroundColor: colors.toolbar },
    titleContainer: { justifyContent: 'center', minHeight: targetSizes.standard, marginHorizontal: spacing.sm },
    // Two lines fit in the height of the toolbar's buttons.
    title: { lineHeight: targetSizes.standard / 2 },
  });
