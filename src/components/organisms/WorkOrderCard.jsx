import { useNavigation } from '@react-navigation/native';
import { getCrewIds } from '@truckside/domain/workOrders';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '@components/atoms/Row';
import IconLabel from '@components/molecules/IconLabel';
import StripedCard from '@components/molecules/StripedCard';
import { WORK_ORDER_STATUS_STYLES } from '@constants/workOrderStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { joinDetails } from '@utils/text';
import CrewAvatars from './CrewAvatars';

function WorkOrderCard({ workOrder, showsDate, footer, children }) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { formatSchedule, formatTimeRange } = useFormatter();
  const client = useRecord('clients', workOrder.clientId);
  const formatInterval = showsDate ? formatSchedule : formatTimeRange;

  return (
    <StripedCard
      title={workOrder.title}
      subtitle={joinDetails(client?.name, workOrder.address)}
      tone={WORK_ORDER_STATUS_STYLES[workOrder.status].tone}
      badgeLabel={t(`statuses.${workOrder.status}`)}
      isPending={workOrder.isPending}
      footer={footer}
      onPress={() => navigation.navigate('WorkOrder', { workOrderId: workOrder.id })}
    >
      <Row wraps gap="xs">
        <IconLabel icon="clock-outline" label={formatInterval(workOrder.start, workOrder.end)} />
        <CrewAvatars memberIds={getCrewIds(workOrder)} />
      </Row>
      {children}
    </StripedCard>
  );
}

export default memo(WorkOrderCard);
