import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import { useFormatter } from '@context/FormatterContext';
import { useRecordSelector } from '@hooks/useRecords';
import { findVisitEstimate, getFinancialDocName } from '@repositories/financialDocs';

/** `record` is a work order or a series. Renders nothing for an employee, who has neither prices nor estimates. */
export default function AgreedPriceRow({ record }) {
  const { t } = useTranslation('workOrders');
  const { formatMoney } = useFormatter();
  const estimate = useRecordSelector((view) => findVisitEstimate(view, record));

  function getTexts() {
    if (record.price || !estimate) return { value: record.price && formatMoney(record.price) };
    const name = getFinancialDocName(estimate);
    return estimate.status === 'accepted'
      ? { value: formatMoney(estimate.total), description: t('estimatePrice.accepted', { name }) }
      : { value: t('estimatePrice.notAccepted', { name }) };
  }

  return <DetailRow icon="tag-outline" label={t('price')} {...getTexts()} />;
}
