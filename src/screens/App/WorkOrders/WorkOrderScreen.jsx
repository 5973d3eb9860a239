import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordScreen from '@components/organisms/RecordScreen';
import ScreenFrame from '@components/organisms/ScreenFrame';
import { useIsAdmin } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import { getWorkOrderHeading } from '@repositories/workOrders';
import EditScopeSheet from '@screens/App/Series/EditScopeSheet';
import { useWorkOrderMenuItems } from './useWorkOrderMenuItems';
import WorkOrderTabs from './WorkOrderTabs';

function WorkOrderFrame({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const menuItems = useWorkOrderMenuItems(workOrder);
  const series = useRecord('workOrderSeries', workOrder.seriesId);
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);

  function startEditing() {
    if (series) setIsScopeSheetOpen(true);
    else navigation.navigate('WorkOrderForm', { workOrderId: workOrder.id });
  }

  return (
    <ScreenFrame
      title={getWorkOrderHeading(workOrder)}
      actions={[isAdmin && { icon: 'pencil-outline', label: t('edit'), onPress: startEditing }]}
      menuItems={isAdmin ? menuItems : []}
    >
      <WorkOrderTabs workOrder={workOrder} />
      {isScopeSheetOpen && <EditScopeSheet visit={workOrder} onDismiss={() => setIsScopeSheetOpen(false)} />}
    </ScreenFrame>
  );
}

export default function WorkOrderScreen({ route }) {
  const { t } = useTranslation('workOrders');
  return (
    <RecordScreen entityName="workOrders" path="/work-orders" id={route.params.workOrderId} title={t('workOrder')}>
      {(workOrder) => <WorkOrderFrame workOrder={workOrder} />}
    </RecordScreen>
  );
}
