import { PHOTO_PHASES } from '@truckside/domain/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { moveMedia } from '@repositories/media';
import { spacing } from '@themes/metrics';

/** Moves a work order's `photo` to the other phase. `ownerLabel` is the work order's name in "Not sent". */
export default function MovePhotoButton({ photo, ownerLabel }) {
  const { t } = useTranslation('media');
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const phase = PHOTO_PHASES.find((candidate) => candidate !== photo.phase);
  const movePhoto = () =>
    runAction({
      action: () => moveMedia(workspace, photo, { phase, label: ownerLabel }),
      successMessage: t(`${phase}.moved`),
    });

  return <AppButton icon="swap-vertical" label={t(`${phase}.move`)} style={styles.button} onPress={movePhoto} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', marginTop: spacing.sm } });
