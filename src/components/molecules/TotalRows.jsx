import { formatTotalRows } from '@truckside/domain/financialDocs';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@context/FormatterContext';
import ValueRow from './ValueRow';

export default function TotalRows({ financialDoc }) {
  const { t } = useTranslation('financialDocs');
  const rows = formatTotalRows(financialDoc, (key) => t(`totals.${key}`), useFormatter());
  return rows.map((row) => (
    <ValueRow key={row.label} {...row} {...(row === rows.at(-1) && { variant: 'title', color: 'text' })} />
  ));
}
