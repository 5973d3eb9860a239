import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import RetryingImage from '@components/atoms/RetryingImage';
import Row from '@components/atoms/Row';
import FieldMessage from '@components/molecules/FieldMessage';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useCompany } from '@hooks/useMembership';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { translateError } from '@i18n/translations';
import { deleteMedia } from '@repositories/media';
import { getAttachingPickerOptions } from '@repositories/photoPicking';
import { lightPalette } from '@themes/colors';
import { radii, spacing } from '@themes/metrics';

export default function LogoCard() {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const [hasLoadError, setHasLoadError] = useState(false);
  const target = { ownerType: 'companyLogo', ownerId: useCompany().id, label: t('logo.title') };
  // Until a new logo is uploaded, the phone holds the previous one too.
  const logo = useOwnerPhotos(target).at(-1);
  const { openPicker, isPicking, pickerSheet } = usePhotoPicker({
    maxCount: 1,
    keepsTransparency: true,
    ...getAttachingPickerOptions(workspace, target),
  });

  const confirmRemoval = () =>
    runAction({
      confirmation: { title: t('logo.removeTitle'), confirmLabel: t('logo.remove'), isDestructive: true },
      action: () => deleteMedia(workspace, logo, target.label),
    });

  return (
    <SectionCard title={t('logo.title')}>
      <AppText variant="label" color="secondaryText">
        {t('logo.hint')}
      </AppText>
      {logo && (
        <View style={styles.frame}>
          <RetryingImage
            accessibilityLabel={t('logo.title')}
            source={logo.source}
            contentFit="contain"
            style={styles.logo}
            onLoad={() => setHasLoadError(false)}
            onError={() => setHasLoadError(true)}
          />
        </View>
      )}
      {logo && hasLoadError && <FieldMessage hint={t('media:imageUnavailable')} />}
      {logo?.isPending && <PendingLabel />}
      {logo?.uploadFailure && <FieldMessage error={translateError(logo.uploadFailure)} />}
      <Row wraps>
        <AppButton
          variant="outlined"
          icon="image-outline"
          label={t(logo ? 'logo.replace' : 'logo.add')}
          isLoading={isPicking}
          onPress={openPicker}
        />
        {logo && <AppButton variant="dangerText" label={t('logo.remove')} onPress={confirmRemoval} />}
      </Row>
      {pickerSheet}
    </SectionCard>
  );
}

// The logo is printed on white paper, so its preview has a light background in both themes.
const styles = StyleSheet.create({
  logo: { height: 80 },
  frame: { padding: spacing.md, borderRadius: radii.control, backgroundColor: lightPalette.surface },
});
