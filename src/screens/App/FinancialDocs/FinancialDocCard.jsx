import { useNavigation } from '@react-navigation/native';
import { isUnpaidInvoice } from '@truckside/domain/financialDocs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import IconLabel from '@components/molecules/IconLabel';
import StripedCard from '@components/molecules/StripedCard';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { getFinancialDocName } from '@repositories/financialDocs';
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
      <Row>
        <Fill>
          <IconLabel
            icon="calendar-outline"
            label={isUnpaid ? t('dueOn', { date: formatDate(dueDate) }) : documentDate}
          />
        </Fill>
        <AppText variant="heading">{formatMoney(isUnpaid ? balanceDue : total)}</AppText>
      </Row>
    </StripedCard>
  );
}

export default memo(FinancialDocCard);
