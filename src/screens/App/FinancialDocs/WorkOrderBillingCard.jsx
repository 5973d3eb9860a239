import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import StatusBadge from '@components/atoms/StatusBadge';
import SectionCard from '@components/molecules/SectionCard';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecordSelector } from '@hooks/useRecords';
import { useWorkOrderChildren } from '@hooks/useWorkOrderChildren';
import { useWorkOrderTimeEntries } from '@hooks/useWorkOrderTimeEntries';
import { findWorkOrderDoc } from '@repositories/financialDocs';
import { isOutsideWorkingSet } from '@repositories/workOrders';
import DraftWithAiButton from '@screens/App/Assistant/DraftWithAiButton';
import FinancialDocRow from './FinancialDocRow';

/** For admins: the work order's estimate and invoice, and once it is done, the button that bills it. */
export default function WorkOrderBillingCard({ workOrder }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const workOrderId = workOrder.id;
  const estimate = useRecordSelector((view) => findWorkOrderDoc(view, workOrderId, 'estimate'));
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

  const isUnbilled = workOrder.status === 'done' && !invoice;
  if (!estimate && !invoice && !isUnbilled) return null;
  const canBill = isUnbilled && !incompleteFetch;

  return (
    <SectionCard
      title={t('billing.title')}
      accessory={canBill && <StatusBadge tone="warning" label={t('billing.notInvoiced')} />}
    >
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
    </SectionCard>
  );
}
