import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppIconButton from '@components/atoms/AppIconButton';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import OverflowMenu from '@components/molecules/OverflowMenu';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';

/** `leadingAction` and each of `actions` and `menuItems` are `{ icon, label, onPress }`. Falsy entries are skipped. */
export default function AppHeader({ title, leadingAction, actions = [], menuItems = [] }) {
  const styles = useStyles(buildStyles);
  return (
    <Row style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.xs }]}>
      {leadingAction && <AppIconButton color="onToolbar" {...leadingAction} />}
      <AppText role="heading" variant="title" color="onToolbar" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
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
    title: { flex: 1, marginLeft: spacing.sm, marginVertical: 10 },
  });
