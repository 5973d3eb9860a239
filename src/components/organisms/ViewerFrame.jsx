import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useStyles } from '@hooks/useStyles';
import AppHeader from './AppHeader';

/** Covers the screen while mounted. It is not a native modal, which would hide dialogs and toasts. */
export default function ViewerFrame({ title, actions, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        testID="viewer"
        overlayAccessibilityLabel={t('back')}
        style={styles.overlay}
        contentContainerStyle={styles.screen}
        onDismiss={onClose}
      >
        <AppHeader
          title={title}
          leadingAction={{ icon: 'close', label: t('close'), onPress: onClose }}
          actions={actions}
        />
        {children}
      </Modal>
    </Portal>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    overlay: { marginTop: 0, marginBottom: 0 },
    screen: { flex: 1, backgroundColor: colors.viewer },
  });
