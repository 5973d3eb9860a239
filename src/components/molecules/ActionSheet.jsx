import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing } from '@themes/metrics';
import Overlay, { useMaxOverlayHeight } from './Overlay';

/** A bottom sheet, shown while mounted. `items` are `{ icon, label, isDestructive, onPress }`. */
export default function ActionSheet({ title, items, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const maxHeight = useMaxOverlayHeight();

  function selectItem(item) {
    onDismiss();
    item.onPress();
  }

  return (
    <Overlay>
      <Modal
        visible
        testID="action-sheet"
        overlayAccessibilityLabel={t('close')}
        style={styles.overlay}
        contentContainerStyle={[styles.sheet, { maxHeight }]}
        onDismiss={onDismiss}
      >
        <ScrollView>
          {title && (
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
          )}
          {items.map((item) => (
            <Touchable key={item.label} role="menuitem" style={styles.item} onPress={() => selectItem(item)}>
              <AppIcon name={item.icon} color={item.isDestructive ? 'danger' : 'secondaryText'} />
              <Fill>
                <AppText color={item.isDestructive ? 'danger' : 'text'}>{item.label}</AppText>
              </Fill>
            </Touchable>
          ))}
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    sheet: {
      margin: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.raisedSurface,
    },
    title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    item: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  });
