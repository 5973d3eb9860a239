import { canCompleteWorkOrder, isWorkOrderOpen } from '@truckside/domain/workOrders';
import ScrollContent from '@components/organisms/ScrollContent';
import { useCurrentMember } from '@hooks/useMembership';
import { useRefreshControl } from '@hooks/useRefreshControl';
import StatusActionBar from '@screens/App/WorkOrders/StatusActionBar';
import ChecklistCard from './ChecklistCard';
import JobReportRow from './JobReportRow';
import MaterialsCard from './MaterialsCard';
import SignatureCard from './SignatureCard';

export default function ChecklistTab({ workOrder }) {
  const canManage = canCompleteWorkOrder(workOrder, useCurrentMember());

  return (
    <ScrollContent
      refreshControl={useRefreshControl()}
      footer={canManage && isWorkOrderOpen(workOrder) && <StatusActionBar workOrder={workOrder} />}
    >
      <ChecklistCard workOrder={workOrder} canManage={canManage} />
      <MaterialsCard workOrder={workOrder} />
      <SignatureCard workOrder={workOrder} canManage={canManage} />
      <JobReportRow workOrder={workOrder} />
    </ScrollContent>
  );
}
