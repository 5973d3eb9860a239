import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import OptionRow from '@components/molecules/OptionRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { getFinancialDocName } from '@repositories/financialDocs';
import { joinDetails } from '@utils/text';

/** `name` is that of a saved invoice. One in a batch's preview has none, and shows its visit count. */
export default function InvoicePreviewRow({ invoice, name, isSelected, onPress }) {
  const { t } = useTranslation('invoiceBatch');
  const { formatMoney } = useFormatter();
  const client = useRecord('clients', invoice.clientId);
  const estimate = useRecord('financialDocs', invoice.visitEstimateId);
  const description = joinDetails(
    estimate && getFinancialDocName(estimate),
    name ?? t('visitCount', { count: invoice.workOrderIds.length }),
    formatMoney(invoice.total),
  );

  return (
    <SectionCard style={styles.card}>
      <OptionRow isMultiple label={client?.name} description={description} isSelected={isSelected} onPress={onPress} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
