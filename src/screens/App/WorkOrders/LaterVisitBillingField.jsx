import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import SelectField from '@components/organisms/SelectField';
import { useFormatter } from '@context/FormatterContext';
import { needsLaterVisitBilling } from './workOrderForm';

const BILLING_OPTIONS = ['perVisit', 'included'];

/** Asks whether `estimate` prices one visit or the whole series. It has no default, because either guess misbills. */
export default function LaterVisitBillingField({ estimate }) {
  const { t } = useTranslation('workOrders', { keyPrefix: 'laterVisitBilling' });
  const { formatMoney } = useFormatter();
  const { values } = useFormikContext();
  const { laterVisitBilling } = values;
  if (!needsLaterVisitBilling(estimate, values)) return null;

  return (
    <SelectField
      name="laterVisitBilling"
      label={t('label')}
      hint={laterVisitBilling ? t(`hints.${laterVisitBilling}`, { total: formatMoney(estimate.total) }) : undefined}
      options={BILLING_OPTIONS.map((value) => ({ value, label: t(value) }))}
    />
  );
}
