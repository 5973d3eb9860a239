import { useNavigation } from '@react-navigation/native';
import { findLatestSignature } from '@truckside/domain/proofOfWork';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import StatusBadge from '@components/atoms/StatusBadge';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import { useFormatter } from '@context/FormatterContext';
import { useWorkOrderChildren } from '@hooks/useWorkOrderChildren';
import { joinDetails } from '@utils/text';
import SignatureImage from './SignatureImage';

export default function SignatureCard({ workOrder, canManage }) {
  const { t } = useTranslation('signatures');
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatter();
  const { records, olderRecords } = useWorkOrderChildren('signatures', workOrder);
  const signature = findLatestSignature(records);

  return (
    <SectionCard title={t('title')} accessory={signature && <StatusBadge tone="success" label={t('signed')} />}>
      {!signature && !olderRecords?.hasMore && <AppText color="secondaryText">{t('empty')}</AppText>}
      {signature && (
        <>
          <View accessible role="img" aria-label={t('title')} style={styles.image}>
            <SignatureImage path={signature.path} />
          </View>
          <AppText isCentered variant="label" color="secondaryText">
            {joinDetails(signature.signerName, formatRecentTime(signature.signedAt))}
          </AppText>
          {signature.isPending && <PendingLabel />}
        </>
      )}
      {olderRecords && <OlderRecordsFooter {...olderRecords} />}
      {canManage && (
        <AppButton
          variant={signature ? 'text' : 'outlined'}
          icon="draw"
          label={t(signature ? 'collectAgain' : 'collect')}
          onPress={() => navigation.navigate('SignatureForm', { workOrderId: workOrder.id })}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ image: { height: 130 } });
