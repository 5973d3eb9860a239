import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import StatusBadge from '@components/atoms/StatusBadge';
import DetailRow from '@components/molecules/DetailRow';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import AddressRow from '@components/organisms/AddressRow';
import PhoneRow from '@components/organisms/PhoneRow';
import { REQUEST_STATUS_STYLES } from '@constants/requestStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { joinDetails } from '@utils/text';

export default function RequestSummaryCard({ request }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatter();
  const { clientId, status } = request;
  const client = useRecord('clients', clientId);
  const badge = <StatusBadge label={t(`statuses.${status}`)} tone={REQUEST_STATUS_STYLES[status].tone} />;

  return (
    <SectionCard title={request.name} accessory={badge}>
      <AppText variant="label" color="secondaryText">
        {joinDetails(t(`sources.${request.source}`), formatRecentTime(request.createdAt))}
      </AppText>
      <AppText selectable>{request.details}</AppText>
      <PhoneRow phone={request.phone} />
      <AddressRow address={request.address} />
      <DetailRow
        icon="account-outline"
        label={t('clients:client')}
        value={client?.name}
        onPress={() => navigation.navigate('Client', { clientId })}
      />
      {request.isPending && <PendingLabel />}
    </SectionCard>
  );
}
