import { useNavigation } from '@react-navigation/native';
import { isOverdueInvoice, isUnpaidInvoice, sumUnpaidBalances } from '@truckside/domain/financialDocs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import Fill from '@components/atoms/Fill';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import NoticeBanner from '@components/molecules/NoticeBanner';
import ValueRow from '@components/molecules/ValueRow';
import RecordList from '@components/organisms/RecordList';
import { useFormatter } from '@context/FormatterContext';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { searchWithClients } from '@repositories/clients';
import { getFinancialDocSearchText, sortDocsNewestFirst } from '@repositories/financialDocs';
import { spacing } from '@themes/metrics';
import { sortByKey } from '@utils/collections';
import FinancialDocCard from './FinancialDocCard';

function BalanceSummary({ invoices, overdueInvoices }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  return (
    <View style={styles.summary}>
      <ValueRow
        isBold
        label={t('invoiceCount', { count: invoices.length })}
        value={formatMoney(sumUnpaidBalances(invoices))}
      />
      {overdueInvoices.length > 0 && overdueInvoices.length < invoices.length && (
        <NoticeBanner
          isInset
          tone="danger"
          icon="clock-alert-outline"
          message={t('overdueAmount', { amount: formatMoney(sumUnpaidBalances(overdueInvoices)) })}
          onPress={() => navigation.navigate('FinancialDocList', { screen: 'overdue' })}
        />
      )}
    </View>
  );
}

/** The documents of one tab: unpaid invoices by due date, and the others newest first. */
export default function FinancialDocList({ tab, query }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const today = useToday();
  const { name, type, status, icon } = tab;
  const hasOlderRecords = !['draft', 'sent'].includes(status);

  const allDocs = useRecords('financialDocs');
  const sortedDocs = useMemo(() => {
    const tabDocs = allDocs.filter((financialDoc) =>
      name === 'overdue'
        ? isOverdueInvoice(financialDoc, today)
        : financialDoc.type === type && financialDoc.status === status,
    );
    return isUnpaidInvoice({ type, status })
      ? sortByKey(tabDocs, ({ dueDate, createdAt }) => dueDate + createdAt)
      : sortDocsNewestFirst(tabDocs);
  }, [allDocs, name, type, status, today]);
  const listedDocs = searchWithClients(sortedDocs, query, getFinancialDocSearchText, useRecordsById('clients'));

  const olderRecords = useOlderRecords({
    entityName: 'financialDocs',
    path: '/financial-docs',
    params: { type, status, query: query || undefined },
    loadsAutomatically: hasOlderRecords && query !== '',
  });

  const overdueInvoices = listedDocs.filter((financialDoc) => isOverdueInvoice(financialDoc, today));

  function renderHeader() {
    if (isUnpaidInvoice(tab) && listedDocs.length > 0) {
      return <BalanceSummary invoices={listedDocs} overdueInvoices={overdueInvoices} />;
    }
    if (name !== 'draftInvoices' || listedDocs.length < 2) return null;
    return (
      <AppButton
        variant="outlined"
        icon="message-text-outline"
        label={t('invoiceBatch:texting.title')}
        onPress={() => navigation.navigate('InvoiceTexting')}
      />
    );
  }

  return (
    <Fill>
      <RecordList
        data={listedDocs}
        query={query}
        emptyState={{ icon, title: t(`views.${name}.emptyTitle`), message: t(`views.${name}.emptyMessage`) }}
        olderRecords={hasOlderRecords ? olderRecords : undefined}
        ListHeaderComponent={renderHeader()}
        renderItem={({ item }) => <FinancialDocCard financialDoc={item} />}
      />
      <FloatingAddButton label={t(`${type}.new`)} onPress={() => navigation.navigate('FinancialDocForm', { type })} />
    </Fill>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
