import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import StatusBadge from '@components/atoms/StatusBadge';
import DetailRow from '@components/molecules/DetailRow';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import AddressRow from '@components/organisms/AddressRow';
import AgreedPriceRow from '@components/organisms/AgreedPriceRow';
import { WORK_ORDER_STATUS_STYLES } from '@constants/workOrderStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useExternalLinks } from '@hooks/useExternalLinks';
import { useIsAdmin } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import SeriesRow from '@screens/App/Series/SeriesRow';

export default function WorkOrderSummaryCard({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { formatSchedule } = useFormatter();
  const { callPhone } = useExternalLinks();
  const client = useRecord('clients', workOrder.clientId);
  const series = useRecord('workOrderSeries', workOrder.seriesId);

  const badge = (
    <StatusBadge label={t(`statuses.${workOrder.status}`)} tone={WORK_ORDER_STATUS_STYLES[workOrder.status].tone} />
  );
  const callAction = { icon: 'phone-outline', label: t('common:call'), onPress: () => callPhone(client.phone) };

  return (
    <SectionCard title={workOrder.title} accessory={badge}>
      <DetailRow
        icon="account-outline"
        label={t('clients:client')}
        value={client?.name}
        action={client?.phone ? callAction : undefined}
        onPress={isAdmin ? () => navigation.navigate('Client', { clientId: client.id }) : undefined}
      />
      <AddressRow address={workOrder.address} />
      <DetailRow icon="calendar-outline" label={t('when')} value={formatSchedule(workOrder.start, workOrder.end)} />
      {series && <SeriesRow series={series} onPress={() => navigation.navigate('Series', { seriesId: series.id })} />}
      <AgreedPriceRow record={workOrder} />
      <DetailRow icon="note-text-outline" label={t('clientNotes')} value={client?.notes} />
      {workOrder.isPending && <PendingLabel />}
    </SectionCard>
  );
}
