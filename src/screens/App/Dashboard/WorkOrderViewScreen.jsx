import { useTranslation } from 'react-i18next';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import ListHeading from '@components/molecules/ListHeading';
import RecordList from '@components/organisms/RecordList';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useTodayInterval } from '@hooks/useTodayInterval';
import InvoiceBatchActionBar from './InvoiceBatchActionBar';
import { useWorkOrderViews } from './useWorkOrderViews';

/** Lists the work orders of the route parameter `viewName`, which is "today", "unfinished" or "uninvoiced". */
export default function WorkOrderViewScreen({ navigation, route }) {
  const { t } = useTranslation('dashboard');
  const { viewName } = route.params;
  const workOrders = useWorkOrderViews()[viewName];
  const day = useTodayInterval();
  const count = workOrders.length;
  const isTodayView = viewName === 'today';
  return (
    <WorkspaceScreen title={t(`views.${viewName}.title`)}>
      <RecordList
        data={workOrders}
        emptyState={{
          icon: 'clipboard-check-outline',
          title: t(`views.${viewName}.emptyTitle`),
          message: t(`views.${viewName}.emptyMessage`),
        }}
        ListHeaderComponent={count > 0 ? <ListHeading>{t('counts.workOrders', { count })}</ListHeading> : null}
        renderItem={({ item }) => <WorkOrderCard showsDate={!isTodayView || item.start < day.start} workOrder={item} />}
      />
      {isTodayView && (
        <FloatingAddButton label={t('workOrders:new')} onPress={() => navigation.navigate('WorkOrderForm')} />
      )}
      {viewName === 'uninvoiced' && count > 0 && <InvoiceBatchActionBar />}
    </WorkspaceScreen>
  );
}
