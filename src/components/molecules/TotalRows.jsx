import { getTotalRows } from '@truckside/domain/financialDocs';
import { convertRateToPercent } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@context/FormatterContext';
import ValueRow from './ValueRow';

export default function TotalRows({ financialDoc }) {
  const { t } = useTranslation('financialDocs');
  const { formatDecimal, formatMoney } = useFormatter();
  const percent = formatDecimal(convertRateToPercent(financialDoc.taxRate));
  const rows = getTotalRows(financialDoc);
  return rows.map(({ key, amount }) => (
    <ValueRow
      key={key}
      label={t(`totals.${key}`, { percent })}
      value={formatMoney(amount)}
      {...(key === rows.at(-1).key && { variant: 'title', color: 'text' })}
    />
  ));
}
