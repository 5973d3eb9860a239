import { useNavigation } from '@react-navigation/native';
import { isOverdueInvoice, sumUnpaidBalances } from '@truckside/domain/financialDocs';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useClientFinancialDocs } from '@hooks/useClientFinancialDocs';
import { useToday } from '@hooks/useToday';

/** The balance is complete offline, because every unpaid invoice is in the working set. */
export default function ClientBalanceCard({ clientId }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const today = useToday();
  const { formatMoney } = useFormatter();
  const financialDocs = useClientFinancialDocs(clientId);
  const overdueInvoices = financialDocs.filter((financialDoc) => isOverdueInvoice(financialDoc, today));

  return (
    <SectionCard
      title={t('totals.balanceDue')}
      accessory={<AppText variant="title">{formatMoney(sumUnpaidBalances(financialDocs))}</AppText>}
    >
      {overdueInvoices.length > 0 && (
        <IconLabel
          icon="clock-alert-outline"
          color="danger"
          label={t('overdueAmount', { amount: formatMoney(sumUnpaidBalances(overdueInvoices)) })}
        />
      )}
      <ListRow
        icon="file-document-outline"
        title={t('title')}
        onPress={() => navigation.navigate('ClientFinancialDocs', { clientId })}
      />
    </SectionCard>
  );
}
