import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import Overlay from '@components/molecules/Overlay';
import { useStyles } from '@hooks/useStyles';
import AppHeader from './AppHeader';

/** Covers the screen while mounted. It is not a native modal, which would hide dialogs and toasts. */
export default function ViewerFrame({ title, actions, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <Overlay>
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
    </Overlay>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    overlay: { marginTop: 0, marginBottom: 0 },
    // On iOS Paper's Modal does not pass `flex` on to the view that holds the content, which would then have no height.
    screen: { height: '100%', backgroundColor: colors.viewer },
  });
