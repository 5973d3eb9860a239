import { canCompleteWorkOrder, isWorkOrderOpen } from '@truckside/domain/workOrders';
import ScrollContent from '@components/organisms/ScrollContent';
import { useCurrentMember, useIsAdmin } from '@hooks/useMembership';
import { useRefreshControl } from '@hooks/useRefreshControl';
import WorkOrderBillingCard from '@screens/App/FinancialDocs/WorkOrderBillingCard';
import CrewCard from './CrewCard';
import NotesCard from './NotesCard';
import StatusActionBar from './StatusActionBar';
import WorkOrderSummaryCard from './WorkOrderSummaryCard';

export default function DetailsTab({ workOrder }) {
  const member = useCurrentMember();
  const isAdmin = useIsAdmin();
  const canChangeStatus = isWorkOrderOpen(workOrder) ? canCompleteWorkOrder(workOrder, member) : isAdmin;

  return (
    <ScrollContent
      refreshControl={useRefreshControl()}
      footer={canChangeStatus && <StatusActionBar workOrder={workOrder} />}
    >
      <WorkOrderSummaryCard workOrder={workOrder} />
      {isAdmin && <WorkOrderBillingCard workOrder={workOrder} />}
      <CrewCard workOrder={workOrder} />
      <NotesCard workOrder={workOrder} />
    </ScrollContent>
  );
}
