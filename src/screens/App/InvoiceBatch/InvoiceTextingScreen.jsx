import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ActionBar from '@components/molecules/ActionBar';
import NoticeBanner from '@components/molecules/NoticeBanner';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { useSelection } from '@hooks/useSelection';
import { getFinancialDocName, isUndelivered } from '@repositories/financialDocs';
import { sortByKey } from '@utils/collections';
import InvoicePreviewRow from './InvoicePreviewRow';
import { useInvoiceTexting } from './useInvoiceTexting';

/** Texts the selected draft invoices to their clients. */
export default function InvoiceTextingScreen() {
  const { t } = useTranslation('invoiceBatch');
  const clientsById = useRecordsById('clients');
  const selection = useSelection();
  const [textInvoices, isTexting] = useInvoiceTexting();

  const unsentInvoices = useRecords('financialDocs').filter(
    (financialDoc) =>
      financialDoc.type === 'invoice' && (financialDoc.status === 'draft' || isUndelivered(financialDoc)),
  );
  const listedInvoices = sortByKey(
    unsentInvoices.filter(({ clientId, lines }) => clientsById.get(clientId)?.phone && lines.length > 0),
    ({ clientId }) => clientsById.get(clientId).name.toLowerCase(),
  );
  const listedIds = listedInvoices.map((invoice) => invoice.id);
  const selectedInvoices = listedInvoices.filter(({ id }) => selection.selectedIds.has(id));
  const excludedCount = unsentInvoices.length - listedInvoices.length;
  const untextedInvoice = !isTexting && listedInvoices.find(isUndelivered);

  return (
    <WorkspaceScreen needsConnection title={t('texting.title')}>
      {untextedInvoice && (
        <NoticeBanner
          icon="alert-outline"
          message={t('texting.interrupted', { name: getFinancialDocName(untextedInvoice) })}
        />
      )}
      <RecordList
        data={listedInvoices}
        emptyState={{ icon: 'file-check-outline', title: t('texting.empty'), message: t('texting.emptyMessage') }}
        ListHeaderComponent={
          excludedCount > 0 ? (
            <AppText color="secondaryText">{t('texting.excluded', { count: excludedCount })}</AppText>
          ) : null
        }
        renderItem={({ item }) => (
          <InvoicePreviewRow
            invoice={item}
            name={getFinancialDocName(item)}
            isSelected={selection.selectedIds.has(item.id)}
            onPress={() => selection.toggleIds([item.id])}
          />
        )}
      />
      {listedIds.length > 0 && (
        <ActionBar>
          <AppButton
            variant="outlined"
            label={selection.hasAllIds(listedIds) ? t('dispatch:selectNone') : t('dispatch:selectAll')}
            onPress={() => selection.toggleIds(listedIds)}
          />
          <AppButton
            label={t('texting.submit', { count: selectedInvoices.length })}
            disabled={selectedInvoices.length === 0}
            isLoading={isTexting}
            onPress={() => textInvoices(selectedInvoices)}
          />
        </ActionBar>
      )}
    </WorkspaceScreen>
  );
}
