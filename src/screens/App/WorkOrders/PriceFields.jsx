import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SwitchField from '@components/molecules/SwitchField';
import TextField from '@components/molecules/TextField';
import { useFormatter } from '@context/FormatterContext';
import { useRecordSelector } from '@hooks/useRecords';
import { findVisitEstimate, getFinancialDocName } from '@repositories/financialDocs';

/** With `estimate`, it shows that total in place of the fields, because a typed price would not be billed. */
export default function PriceFields({ estimate }) {
  const { t } = useTranslation('workOrders');
  const { formatMoney } = useFormatter();
  const { values } = useFormikContext();
  const visitEstimate = useRecordSelector((view) => findVisitEstimate(view, values));

  if (estimate?.clientId === values.clientId) {
    const description = t('estimatePrice.accepted', { name: getFinancialDocName(estimate) });
    return (
      <DetailRow icon="tag-outline" label={t('price')} value={formatMoney(estimate.total)} description={description} />
    );
  }

  const hint = visitEstimate
    ? t('estimatePrice.overrideHint', {
        name: getFinancialDocName(visitEstimate),
        total: formatMoney(visitEstimate.total),
      })
    : t('priceHint');
  return (
    <>
      <TextField name="price" kind="decimal" label={t('price')} hint={hint} />
      {values.price !== '' && <SwitchField name="taxable" label={t('financialDocs:fields.taxable')} />}
    </>
  );
}
