import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing } from '@themes/metrics';

/** Shown while mounted, within thumb reach. `items` are `{ icon, label, isDestructive, onPress }`. */
export default function ActionSheet({ title, items, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);

  function selectItem(item) {
    onDismiss();
    item.onPress();
  }

  return (
    <Portal>
      <Modal
        visible
        testID="action-sheet"
        overlayAccessibilityLabel={t('close')}
        style={styles.overlay}
        contentContainerStyle={styles.sheet}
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
    </Portal>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    sheet: {
      maxHeight: '80%',
      margin: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.raisedSurface,
    },
    title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    item: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  });
