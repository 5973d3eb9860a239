import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import FormScreen from '@components/organisms/FormScreen';
import RepeatFields from '@components/organisms/RepeatFields';
import { useWorkspace } from '@context/SessionContext';
import { useConflictConfirmation } from '@hooks/useConflictConfirmation';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { addEstimateWorkOrder } from '@repositories/financialDocMutations';
import {
  findConvertibleEstimate,
  getFinancialDocName,
  getWorkOrderValuesFromEstimate,
} from '@repositories/financialDocs';
import { getMemberOptions } from '@repositories/members';
import { getWorkOrderValuesFromRequest } from '@repositories/requests';
import { createWorkOrder, updateWorkOrder } from '@repositories/workOrders';
import { createSeries } from '@repositories/workOrderSeries';
import { showSuccessToast } from '@utils/toasts';
import LaterVisitBillingField from './LaterVisitBillingField';
import WorkOrderFields from './WorkOrderFields';
import {
  getEditableValues,
  getNewWorkOrderValues,
  createWorkOrderSchema,
  hasScheduleFields,
  listProposedWorkOrders,
  needsLaterVisitBilling,
} from './workOrderForm';

const omitRepeatFields = ({ repeat, repeatUntil, laterVisitBilling, ...workOrderFields }) => workOrderFields;

export default function WorkOrderFormScreen({ navigation, route }) {
  const { t } = useTranslation('workOrders');
  const workspace = useWorkspace();
  const { timeZone } = useCompany();
  const workOrder = useInitialRecord('workOrders', route.params?.workOrderId);
  const client = useInitialRecord('clients', route.params?.clientId);
  const routeEstimate = useInitialRecord('financialDocs', route.params?.estimateId);
  const [estimate] = useState(() => routeEstimate ?? findConvertibleEstimate(workspace.view, workOrder?.id));
  const request = useInitialRecord('requests', route.params?.requestId ?? estimate?.requestId);
  const confirmConflicts = useConflictConfirmation();
  const isOnlyMember = getMemberOptions(workspace.view.listRecords('members')).length === 1;
  const newValues = {
    ...getNewWorkOrderValues({ client, date: route.params?.date, repeat: route.params?.repeat, timeZone }),
    ...(isOnlyMember && { leadId: workspace.memberId }),
    ...(request && getWorkOrderValuesFromRequest(request)),
    ...(estimate && getWorkOrderValuesFromEstimate(estimate, request)),
  };

  async function saveWorkOrder(values, changedValues) {
    const laterVisitBilling = needsLaterVisitBilling(estimate, values) ? values.laterVisitBilling : null;
    const isPerVisit = laterVisitBilling === 'perVisit';

    const needsConflictCheck = !workOrder || (isWorkOrderOpen(workOrder) && hasScheduleFields(changedValues));
    if (needsConflictCheck && !(await confirmConflicts(listProposedWorkOrders(values, timeZone, workOrder?.id))))
      return;

    const { title, repeat, repeatUntil } = values;
    const workOrderId = workOrder?.id ?? (await createWorkOrder(workspace, omitRepeatFields(values)));
    if (workOrder) await updateWorkOrder(workspace, workOrder, omitRepeatFields(changedValues));
    if (routeEstimate || isPerVisit) await addEstimateWorkOrder(workspace, estimate, { workOrderId, isPerVisit });
    if (repeat !== 'none') {
      const billable = values.billable && laterVisitBilling !== 'included';
      await createSeries(workspace, { id: workOrderId, title }, { repeat, repeatUntil, billable, timeZone });
    }

    if (workOrder) navigation.goBack();
    else navigation.replace('WorkOrder', { workOrderId });
    showSuccessToast(t('saved'));
  }

  const repeatFields = (
    <>
      <RepeatFields />
      {estimate && <LaterVisitBillingField estimate={estimate} />}
    </>
  );

  return (
    <FormScreen
      title={workOrder ? t('edit') : t('new')}
      initialValues={{ ...(workOrder ? getEditableValues(workOrder) : newValues), laterVisitBilling: '' }}
      schema={createWorkOrderSchema(timeZone, estimate)}
      onSubmit={saveWorkOrder}
    >
      {routeEstimate && routeEstimate.status !== 'accepted' && (
        <NoticeBanner
          isInset
          tone="primary"
          icon="check"
          message={t('acceptsEstimate', { name: getFinancialDocName(routeEstimate) })}
        />
      )}
      <WorkOrderFields
        estimate={estimate}
        isClientFixed={Boolean(routeEstimate)}
        repeatFields={!workOrder?.seriesId && repeatFields}
      />
    </FormScreen>
  );
}
