import { useNavigation } from '@react-navigation/native';
import { isUnpaidInvoice } from '@truckside/domain/financialDocs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AccessoryRow from '@components/atoms/AccessoryRow';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import StripedCard from '@components/molecules/StripedCard';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { getFinancialDocName } from '@repositories/financialDocs';
import { minWidths } from '@themes/metrics';
import { joinDetails } from '@utils/text';
import { useStatusBadge } from './useStatusBadge';

/** `omitsClient` is for screens that already name the client. */
function FinancialDocCard({ financialDoc, omitsClient }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const { formatDate, formatInstantDate, formatMoney } = useFormatter();
  const { id, clientId, title, total, balanceDue, issueDate, dueDate, createdAt, isPending } = financialDoc;
  const { label, tone } = useStatusBadge(financialDoc);
  const clientName = useRecord('clients', clientId)?.name;
  const docName = getFinancialDocName(financialDoc);
  const isUnpaid = isUnpaidInvoice(financialDoc);
  const documentDate = issueDate ? formatDate(issueDate) : formatInstantDate(createdAt);

  return (
    <StripedCard
      title={omitsClient ? docName : clientName}
      subtitle={omitsClient ? title : joinDetails(docName, title)}
      tone={tone}
      badgeLabel={label}
      isPending={isPending}
      onPress={() => navigation.navigate('FinancialDoc', { financialDocId: id })}
    >
      <AccessoryRow
        minWidth={minWidths.rowDetail}
        accessory={<AppText variant="heading">{formatMoney(isUnpaid ? balanceDue : total)}</AppText>}
      >
        <IconLabel
          icon="calendar-outline"
          label={isUnpaid ? t('dueOn', { date: formatDate(dueDate) }) : documentDate}
        />
      </AccessoryRow>
    </StripedCard>
  );
}

export default memo(FinancialDocCard);
