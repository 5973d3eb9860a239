import { PAYMENT_METHODS } from '@truckside/domain/financialDocs';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import SelectField from '@components/organisms/SelectField';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useToday } from '@hooks/useToday';
import { postFinancialDocAction } from '@repositories/financialDocRequests';
import { getFinancialDocName } from '@repositories/financialDocs';
import { deferTranslation } from '@utils/fieldSchemas';
import { requiredMoneySchema } from '@utils/financialFields';
import { showSuccessToast } from '@utils/toasts';

function createSchema(balanceDue, formatMoney) {
  const isPayable = (amount) => Number(amount) > 0 && Number(amount) <= Number(balanceDue);
  return object({
    amount: requiredMoneySchema.test({
      name: 'payable',
      params: { max: formatMoney(balanceDue) },
      message: deferTranslation('financialDocs:validation.paymentAmount'),
      test: isPayable,
    }),
  });
}

function PaymentDateField() {
  const { t } = useTranslation('financialDocs');
  const { values, setFieldValue } = useFormikContext();
  return (
    <DateOrTimePicker
      mode="date"
      label={t('payments.paidOn')}
      value={values.paidOn}
      onChange={(date) => setFieldValue('paidOn', date)}
    />
  );
}

export default function PaymentFormScreen({ navigation, route }) {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const { formatMoney } = useFormatter();
  const invoice = useInitialRecord('financialDocs', route.params.invoiceId);
  const methodOptions = PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }));

  async function savePayment(data) {
    await postFinancialDocAction(workspace, invoice.id, 'payments', { data });
    showSuccessToast(t('payments.done'));
    navigation.goBack();
  }

  return (
    <FormScreen
      needsConnection
      title={t('payments.add')}
      initialValues={{ amount: '', paidOn: useToday(), paymentMethod: 'cash' }}
      schema={createSchema(invoice.balanceDue, formatMoney)}
      onSubmit={savePayment}
    >
      <SectionCard title={getFinancialDocName(invoice)}>
        <TextField
          autoFocus
          name="amount"
          kind="decimal"
          label={t('payments.amount')}
          hint={t('payments.balanceHint', { amount: formatMoney(invoice.balanceDue) })}
        />
        <SelectField name="paymentMethod" label={t('payments.method')} options={methodOptions} />
        <PaymentDateField />
      </SectionCard>
    </FormScreen>
  );
}
