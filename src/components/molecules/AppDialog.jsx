import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import { maxFontScales, radii, spacing } from '@themes/metrics';
import Overlay, { useMaxOverlayHeight } from './Overlay';

/** Shown while mounted. A null `cancelLabel` leaves only the confirm button. */
export default function AppDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const maxHeight = useMaxOverlayHeight();
  return (
    <Overlay>
      <Dialog visible testID="dialog" style={[styles.dialog, { maxHeight }]} onDismiss={onDismiss}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={maxFontScales.control}>
            {title}
          </AppText>
          {message && <AppText color="secondaryText">{message}</AppText>}
          {children}
        </ScrollView>
        <Row wraps style={styles.actions}>
          {cancelLabel !== null && <AppButton variant="text" label={cancelLabel ?? t('cancel')} onPress={onDismiss} />}
          <AppButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel ?? t('ok')}
            onPress={onConfirm}
          />
        </Row>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.card },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  actions: { justifyContent: 'flex-end', padding: spacing.xl },
});
