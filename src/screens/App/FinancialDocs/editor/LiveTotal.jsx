import { findAmountViolation } from '@truckside/domain/financialDocs';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ValueRow from '@components/molecules/ValueRow';
import { useFormatter } from '@context/FormatterContext';
import { maxFontScales } from '@themes/metrics';
import { calculateTypedAmounts } from './financialDocForm';

export default function LiveTotal() {
  const { t } = useTranslation('financialDocs');
  const { formatMoney } = useFormatter();
  const amounts = calculateTypedAmounts(useFormikContext().values);
  const value = findAmountViolation(amounts) ? '—' : formatMoney(amounts.total);
  return (
    <ValueRow
      variant="heading"
      color="text"
      maxFontSizeMultiplier={maxFontScales.compact}
      label={t('totals.total')}
      value={value}
    />
  );
}
