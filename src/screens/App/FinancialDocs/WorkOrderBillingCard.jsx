import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import StatusBadge from '@components/atoms/StatusBadge';
import SectionCard from '@components/molecules/SectionCard';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecordSelector } from '@hooks/useRecords';
import { useWorkOrderChildren } from '@hooks/useWorkOrderChildren';
import { useWorkOrderTimeEntries } from '@hooks/useWorkOrderTimeEntries';
import { findVisitEstimate, findWorkOrderDoc } from '@repositories/financialDocs';
import { isOutsideWorkingSet, updateWorkOrder } from '@repositories/workOrders';
import DraftWithAiButton from '@screens/App/Assistant/DraftWithAiButton';
import FinancialDocRow from './FinancialDocRow';

/** For admins: the work order's estimate and invoice, and once it is done, the choice to bill it or not. */
export default function WorkOrderBillingCard({ workOrder }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [saveBillable] = useAsyncAction((billable) => updateWorkOrder(workspace, workOrder, { billable }));
  const workOrderId = workOrder.id;
  const estimate = useRecordSelector(
    (view) => findWorkOrderDoc(view, workOrderId, 'estimate') ?? findVisitEstimate(view, workOrder),
  );
  const invoice = useRecordSelector((view) => findWorkOrderDoc(view, workOrderId, 'invoice'));

  // An old work order's documents, hours and materials must arrive before it can be billed correctly.
  const isOld = isOutsideWorkingSet(workOrder);
  const olderDocs = useOlderRecords({
    entityName: 'financialDocs',
    path: '/financial-docs',
    params: { workOrderId },
    loadsAutomatically: isOld,
  });
  const olderTimeEntries = useWorkOrderTimeEntries(workOrder).olderRecords;
  const olderMaterials = useWorkOrderChildren('materials', workOrder).olderRecords;
  const incompleteFetch = isOld && [olderDocs, olderTimeEntries, olderMaterials].find(({ hasMore }) => hasMore);

  const isNonBillable = !workOrder.billable && !invoice;
  const isUnbilled = workOrder.billable && workOrder.status === 'done' && !invoice;
  if (!estimate && !invoice && !isUnbilled && !isNonBillable) return null;
  const canBill = isUnbilled && !incompleteFetch;
  const badge = isNonBillable
    ? { tone: 'neutral', label: t('workOrders:billable.off') }
    : canBill && { tone: 'warning', label: t('billing.notInvoiced') };

  return (
    <SectionCard title={t('billing.title')} accessory={badge && <StatusBadge {...badge} />}>
      {estimate && <FinancialDocRow financialDoc={estimate} />}
      {invoice && <FinancialDocRow financialDoc={invoice} />}
      {incompleteFetch && <OlderRecordsFooter {...incompleteFetch} />}
      {canBill && (
        <AppButton
          icon="file-plus-outline"
          label={t('billing.createInvoice')}
          onPress={() => navigation.navigate('FinancialDocForm', { type: 'invoice', workOrderId })}
        />
      )}
      {canBill && <DraftWithAiButton editorParams={{ type: 'invoice', workOrderId }} />}
      {canBill && <AppButton variant="text" label={t('workOrders:billable.off')} onPress={() => saveBillable(false)} />}
      {isNonBillable && (
        <AppButton variant="outlined" label={t('workOrders:billable.restore')} onPress={() => saveBillable(true)} />
      )}
    </SectionCard>
  );
}
