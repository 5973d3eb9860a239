import { subtractAmounts } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import SegmentedField from '@components/molecules/SegmentedField';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { createPayAdjustment } from '@repositories/payroll';
import { createRequiredTextSchema, deferTranslation } from '@utils/fieldSchemas';
import { requiredMoneySchema } from '@utils/financialFields';
import { showSuccessToast } from '@utils/toasts';

const DIRECTIONS = ['increase', 'decrease'];

const schema = object({
  amount: requiredMoneySchema.test(
    'positive',
    deferTranslation('payroll:validation.zero'),
    (amount) => Number(amount) !== 0,
  ),
  reason: createRequiredTextSchema(),
});

export default function PayAdjustmentFormScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const workspace = useWorkspace();
  const member = useInitialRecord('members', route.params.memberId);
  const directionOptions = DIRECTIONS.map((value) => ({ value, label: t(`adjustment.directions.${value}`) }));

  async function saveAdjustment({ direction, amount, reason }) {
    const signedAmount = direction === 'increase' ? amount : subtractAmounts(0, amount);
    await createPayAdjustment(workspace, { memberId: member.id, amount: signedAmount, reason });
    showSuccessToast(t('adjustment.done'));
    navigation.goBack();
  }

  return (
    <FormScreen
      needsConnection
      title={t('adjustment.add')}
      initialValues={{ direction: 'increase', amount: '', reason: '' }}
      schema={schema}
      onSubmit={saveAdjustment}
    >
      <SectionCard title={member.name}>
        <SegmentedField name="direction" label={t('adjustment.direction')} options={directionOptions} />
        <TextField name="amount" kind="decimal" label={t('adjustment.amount')} hint={t('adjustment.amountHint')} />
        <TextField name="reason" label={t('common:fields.reason')} hint={t('adjustment.reasonHint')} />
      </SectionCard>
    </FormScreen>
  );
}
