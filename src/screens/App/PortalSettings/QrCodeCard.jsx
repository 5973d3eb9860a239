import { useNavigation } from '@react-navigation/native';
import { getCompanyUrl, getQrCodeUrl } from '@truckside/domain/portalLinks';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import { useServices } from '@context/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { radii, spacing } from '@themes/metrics';

const CODE_SIZE = 248;

export default function QrCodeCard({ company }) {
  const { t } = useTranslation('portalSettings');
  const navigation = useNavigation();
  const { localFiles, shareText } = useServices();
  const svgRef = useRef(null);

  const [shareLink] = useAsyncAction(() => shareText(getCompanyUrl(company)));
  const [shareCode] = useAsyncAction(async () => {
    const base64 = await new Promise((resolve) => svgRef.current.toDataURL(resolve));
    const uri = localFiles.writeTemporaryFile(base64, { encoding: 'base64' });
    await localFiles.shareFile({ uri, mime: 'image/png', name: `${company.name} QR.png` });
  });

  return (
    <SectionCard title={t('qrCode.title')}>
      <AppText variant="label" color="secondaryText">
        {t('qrCode.hint')}
      </AppText>
      <View accessible role="img" aria-label={t('qrCode.title')} style={styles.code}>
        <QRCode value={getQrCodeUrl(company)} size={CODE_SIZE} quietZone={spacing.xxxl} getRef={svgRef} />
      </View>
      <AppText selectable isCentered variant="label" color="secondaryText">
        {getCompanyUrl(company)}
      </AppText>
      <AppButton icon="qrcode" label={t('qrCode.share')} onPress={shareCode} />
      <AppButton variant="outlined" icon="link-variant" label={t('shareLink')} onPress={shareLink} />
      <AppButton
        variant="text"
        icon="eye-outline"
        label={t('preview')}
        onPress={() => navigation.navigate('PortalCompany', { slug: company.slug })}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.control } });
