import { useTranslation } from 'react-i18next';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { addEstimateWorkOrder } from '@repositories/financialDocMutations';
import { getWorkOrderValuesFromEstimate } from '@repositories/financialDocs';
import { getWorkOrderValuesFromRequest } from '@repositories/requests';
import { createWorkOrder, updateWorkOrder } from '@repositories/workOrders';
import { showSuccessToast } from '@utils/toasts';
import WorkOrderFields from './WorkOrderFields';
import { getEditableValues, getNewWorkOrderValues, workOrderSchema } from './workOrderForm';

export default function WorkOrderFormScreen({ navigation, route }) {
  const { t } = useTranslation('workOrders');
  const workspace = useWorkspace();
  const { timeZone } = useCompany();
  const workOrder = useInitialRecord('workOrders', route.params?.workOrderId);
  const client = useInitialRecord('clients', route.params?.clientId);
  const estimate = useInitialRecord('financialDocs', route.params?.estimateId);
  const request = useInitialRecord('requests', route.params?.requestId ?? estimate?.requestId);
  const date = route.params?.date;
  const newValues = {
    ...getNewWorkOrderValues({ client, date, timeZone }),
    ...(request && getWorkOrderValuesFromRequest(request)),
    ...(estimate && getWorkOrderValuesFromEstimate(estimate, request)),
  };

  async function saveWorkOrder(fields, changedFields) {
    if (workOrder) {
      await updateWorkOrder(workspace, workOrder, changedFields);
      navigation.goBack();
    } else {
      const workOrderId = await createWorkOrder(workspace, fields);
      if (estimate) await addEstimateWorkOrder(workspace, estimate, workOrderId);
      navigation.replace('WorkOrder', { workOrderId });
    }
    showSuccessToast(t('saved'));
  }

  return (
    <FormScreen
      title={workOrder ? t('edit') : t('new')}
      initialValues={workOrder ? getEditableValues(workOrder) : newValues}
      schema={workOrderSchema}
      onSubmit={saveWorkOrder}
    >
      <WorkOrderFields />
    </FormScreen>
  );
}
