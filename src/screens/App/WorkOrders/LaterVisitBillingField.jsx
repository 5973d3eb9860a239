import { convertRateToPercent } from '@truckside/domain/money';
import { deriveVisitPrice } from '@truckside/domain/visitPrice';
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

  const { price, taxable } = deriveVisitPrice(estimate) ?? { price: '', taxable: true };

  function getPerVisitHint() {
    if (price === '') return t('partlyTaxedHint');
    const isTaxRateChanged = taxable && taxPercent !== convertRateToPercent(estimate.taxRate);
    return isTaxRateChanged ? t('taxHint', { taxPercent }) : undefined;
  }

  function selectBilling(laterVisitBilling) {
    setValues({ ...values, laterVisitBilling, taxable, price: laterVisitBilling === 'perVisit' ? price : '' });
  }

  return (
    <SelectField
      name="laterVisitBilling"
      label={t('label')}
      hint={values.laterVisitBilling === 'perVisit' ? getPerVisitHint() : undefined}
      options={[
        { value: 'perVisit', label: t('perVisit') },
        { value: 'included', label: t('included') },
      ]}
      onChange={selectBilling}
    />
  );
}
