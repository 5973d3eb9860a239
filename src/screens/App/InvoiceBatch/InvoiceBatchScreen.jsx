import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import EmptyState from '@components/molecules/EmptyState';
import LoadState from '@components/molecules/LoadState';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { usePeriodPreview } from '@hooks/usePeriodPreview';
import { useRecordsById } from '@hooks/useRecords';
import { useSelection } from '@hooks/useSelection';
import { useToday } from '@hooks/useToday';
import { createInvoiceBatch, fetchInvoiceBatchPreview } from '@repositories/invoiceBatches';
import { spacing } from '@themes/metrics';
import { sortByText } from '@utils/search';
import { showSuccessToast } from '@utils/toasts';
import ExcludedWorkOrderRow from './ExcludedWorkOrderRow';
import InvoiceBatchHeader from './InvoiceBatchHeader';
import InvoicePreviewRow from './InvoicePreviewRow';

const getSelectionId = ({ clientId, visitEstimateId }) => visitEstimateId ?? clientId;

/** The period starts as this month, or with the route parameter `includesEarlierWork`, at the oldest billable job. */
export default function InvoiceBatchScreen({ navigation, route }) {
  const { t } = useTranslation('invoiceBatch');
  const workspace = useWorkspace();
  const today = useToday();
  const clientsById = useRecordsById('clients');
  const [initialPeriod] = useState({ firstDate: `${today.slice(0, 7)}-01`, lastDate: today });
  const [period, setPeriod] = useState(initialPeriod);
  const { preview, error, retry } = usePeriodPreview(fetchInvoiceBatchPreview, period);
  if (route.params?.includesEarlierWork && period === initialPeriod && preview?.earlierUnbilledDate) {
    setPeriod({ ...period, firstDate: preview.earlierUnbilledDate });
  }
  const { selectedIds: omittedIds, toggleIds } = useSelection();

  const invoices = sortByText(preview?.invoices ?? [], ({ clientId }) => clientsById.get(clientId)?.name);
  const selectedInvoices = invoices.filter((invoice) => !omittedIds.has(getSelectionId(invoice)));

  const [createInvoices, isCreating] = useAsyncAction(async () => {
    const { invoiceIds } = await createInvoiceBatch(workspace, selectedInvoices);
    navigation.popTo('Main', { screen: 'FinancialDocList', params: { screen: 'draftInvoices' } });
    showSuccessToast(t('created', { count: invoiceIds.length }));
  });

  function renderRow({ item, index }) {
    if (index >= invoices.length) {
      return <ExcludedWorkOrderRow workOrder={item} hasHeading={index === invoices.length} />;
    }
    return (
      <InvoicePreviewRow
        invoice={item}
        isSelected={!omittedIds.has(getSelectionId(item))}
        onPress={() => toggleIds([getSelectionId(item)])}
      />
    );
  }

  function renderPlaceholder() {
    if (preview) return <EmptyState icon="file-check-outline" title={t('empty.title')} message={t('empty.message')} />;
    const hasFieldError = period.lastDate < period.firstDate;
    return hasFieldError ? null : <LoadState error={error} onRetry={retry} />;
  }

  return (
    <WorkspaceScreen needsConnection title={t('title')}>
      <FlatList
        data={[...invoices, ...(preview?.excludedWorkOrders ?? [])]}
        keyExtractor={(item) => item.id ?? item.workOrderIds[0]}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <InvoiceBatchHeader
            period={period}
            preview={preview}
            invoices={selectedInvoices}
            onChangePeriod={setPeriod}
          />
        }
        ListEmptyComponent={renderPlaceholder()}
        renderItem={renderRow}
      />
      <ActionBar>
        <AppButton
          icon="file-multiple-outline"
          label={t('create', { count: selectedInvoices.length })}
          disabled={selectedInvoices.length === 0}
          isLoading={isCreating}
          onPress={createInvoices}
        />
      </ActionBar>
    </WorkspaceScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg } });
