import { convertRateToPercent, isPositiveAmount, subtractAmounts } from '@truckside/domain/money';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import SelectField from '@components/organisms/SelectField';
import { useRecordSelector } from '@hooks/useRecords';
import { getInvoiceSettings } from '@repositories/invoiceSettings';

/** Asks whether `estimate` prices one visit or the whole series. It has no default, because either guess misbills. */
export default function LaterVisitBillingField({ estimate }) {
  const { t } = useTranslation('workOrders', { keyPrefix: 'laterVisitBilling' });
  const { values, setValues } = useFormikContext();
  const taxPercent = useRecordSelector((view) => convertRateToPercent(getInvoiceSettings(view).taxRate));
  if (values.repeat === 'none') return null;

  const price = subtractAmounts(estimate.subtotal, estimate.discount);
  const taxable = isPositiveAmount(estimate.tax);
  const isTaxRateChanged = taxable && taxPercent !== convertRateToPercent(estimate.taxRate);

  function selectBilling(laterVisitBilling) {
    setValues({ ...values, laterVisitBilling, taxable, price: laterVisitBilling === 'perVisit' ? price : '' });
  }

  return (
    <SelectField
      name="laterVisitBilling"
      label={t('label')}
      hint={values.laterVisitBilling === 'perVisit' && isTaxRateChanged ? t('taxHint', { taxPercent }) : undefined}
      options={[
        { value: 'perVisit', label: t('perVisit') },
        { value: 'included', label: t('included') },
      ]}
      onChange={selectBilling}
    />
  );
}
