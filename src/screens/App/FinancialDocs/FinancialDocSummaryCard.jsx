import { useNavigation } from '@react-navigation/native';
import { isUnpaidInvoice } from '@truckside/domain/financialDocs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import AppText from '@components/atoms/AppText';
import StatusBadge from '@components/atoms/StatusBadge';
import DetailRow from '@components/molecules/DetailRow';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useRecordLookup } from '@hooks/useRecordLookup';
import { useRecord, useRecordsById } from '@hooks/useRecords';
import { getFinancialDocName } from '@repositories/financialDocs';
import { getWorkOrderHeading } from '@repositories/workOrders';
import { sortByKey } from '@utils/collections';
import { joinDetails } from '@utils/text';
import FinancialDocRow from './FinancialDocRow';
import { useStatusBadge } from './useStatusBadge';

function RelatedDocRow({ financialDocId }) {
  const { record } = useRecordLookup('financialDocs', '/financial-docs', financialDocId);
  return record && <FinancialDocRow financialDoc={record} />;
}

function WorkOrderRow({ workOrderId }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const { record } = useRecordLookup('workOrders', '/work-orders', workOrderId);
  return (
    <DetailRow
      icon="clipboard-text-outline"
      label={t('workOrder')}
      value={record && getWorkOrderHeading(record)}
      description={record && joinDetails(formatInstantDate(record.start), t(`workOrders:statuses.${record.status}`))}
      onPress={() => navigation.navigate('WorkOrder', { workOrderId })}
    />
  );
}

export default function FinancialDocSummaryCard({ financialDoc }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const { formatDate, formatDateTime, formatMoney } = useFormatter();
  const { clientId, title, address, status, issueDate, dueDate, answeredAt, answeredBy, workOrderIds } = financialDoc;
  const client = useRecord('clients', clientId);
  const amountField = isUnpaidInvoice(financialDoc) ? 'balanceDue' : 'total';
  const amountLabel = t(financialDoc.isPerVisit ? 'totalPerVisit' : `totals.${amountField}`);
  const workOrdersById = useRecordsById('workOrders');
  const sortedWorkOrderIds = sortByKey(workOrderIds, (workOrderId) => workOrdersById.get(workOrderId)?.start ?? '');
  const relatedDocId = financialDoc.estimateId ?? financialDoc.invoiceId;

  return (
    <SectionCard
      title={title || getFinancialDocName(financialDoc)}
      accessory={<StatusBadge {...useStatusBadge(financialDoc)} />}
    >
      <View accessible>
        <AppText adjustsFontSizeToFit numberOfLines={1} variant="display">
          {formatMoney(financialDoc[amountField])}
        </AppText>
        <AppText variant="label" color="secondaryText">
          {joinDetails(amountLabel, title && getFinancialDocName(financialDoc))}
        </AppText>
      </View>
      {financialDoc.isPending && <PendingLabel />}
      <Divider />
      <DetailRow
        icon="account-outline"
        label={t('clients:client')}
        value={client?.name}
        description={address}
        onPress={() => navigation.navigate('Client', { clientId })}
      />
      <DetailRow icon="calendar-outline" label={t('fields.issueDate')} value={issueDate && formatDate(issueDate)} />
      <DetailRow icon="calendar-clock-outline" label={t('fields.due')} value={dueDate && formatDate(dueDate)} />
      {answeredAt && (
        <DetailRow
          icon="draw"
          label={t(`statuses.${status}`)}
          value={answeredBy ?? t('answer.byOffice')}
          description={formatDateTime(answeredAt)}
        />
      )}
      {sortedWorkOrderIds.map((workOrderId) => (
        <WorkOrderRow key={workOrderId} workOrderId={workOrderId} />
      ))}
      {relatedDocId && <RelatedDocRow financialDocId={relatedDocId} />}
    </SectionCard>
  );
}
