import { DEDUCTION_TYPES, EMPTY_PAY_PROFILE, MAX_DEDUCTION_COUNT, MAX_RATE_COUNT } from '@truckside/domain/payProfiles';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import ArrayField from '@components/molecules/ArrayField';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import SectionCard from '@components/molecules/SectionCard';
import SegmentedField from '@components/molecules/SegmentedField';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useToday } from '@hooks/useToday';
import { updatePayProfile } from '@repositories/payroll';
import { showSuccessToast } from '@utils/toasts';
import { buildPayProfileChanges, getInitialValues, payProfileFormSchema } from './payProfileForm';

function RateFields({ name }) {
  const { t } = useTranslation('payroll');
  const [{ value }, { error }, { setValue }] = useField(`${name}.effectiveFrom`);
  return (
    <>
      <TextField name={`${name}.hourlyRate`} kind="decimal" label={t('team:hourlyRate')} />
      <DateOrTimePicker mode="date" label={t('rates.effectiveFrom')} value={value} error={error} onChange={setValue} />
    </>
  );
}

function DeductionFields({ name, type }) {
  const { t } = useTranslation('payroll');
  const typeOptions = DEDUCTION_TYPES.map((value) => ({ value, label: t(`deductions.types.${value}`) }));
  return (
    <>
      <TextField name={`${name}.name`} label={t('common:fields.name')} />
      <SegmentedField name={`${name}.type`} label={t('deductions.type')} options={typeOptions} />
      <TextField name={`${name}.value`} kind="decimal" label={t(`deductions.values.${type}`)} />
    </>
  );
}

function HintedCard({ title, hint, children }) {
  return (
    <SectionCard title={title}>
      <AppText variant="label" color="secondaryText">
        {hint}
      </AppText>
      {children}
    </SectionCard>
  );
}

/** The route parameter `addsRate` starts the form with an empty rate to fill in. */
export default function PayProfileFormScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const workspace = useWorkspace();
  const today = useToday();
  const member = useInitialRecord('members', route.params.memberId);
  const payProfile = useInitialRecord('payProfiles', member.id) ?? EMPTY_PAY_PROFILE;
  const createRate = () => ({ effectiveFrom: today, hourlyRate: '' });
  const rates = route.params.addsRate ? [...payProfile.rates, createRate()] : payProfile.rates;

  async function savePayProfile(fields, changedFields) {
    await updatePayProfile(workspace, member.id, buildPayProfileChanges(changedFields));
    showSuccessToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      needsConnection
      title={member.name}
      initialValues={getInitialValues({ ...payProfile, rates }, today)}
      schema={payProfileFormSchema}
      onSubmit={savePayProfile}
    >
      <HintedCard title={t('rates.title')} hint={t('rates.hint')}>
        <ArrayField
          name="rates"
          maxCount={MAX_RATE_COUNT}
          addLabel={t('rates.add')}
          getRemoveLabel={(number) => t('rates.remove', { number })}
          createItem={createRate}
        >
          {(itemName) => <RateFields name={itemName} />}
        </ArrayField>
      </HintedCard>
      <HintedCard title={t('deductions.title')} hint={t('deductions.hint')}>
        <ArrayField
          name="deductions"
          maxCount={MAX_DEDUCTION_COUNT}
          addLabel={t('deductions.add')}
          getRemoveLabel={(number) => t('deductions.remove', { number })}
          createItem={() => ({ name: '', type: 'percent', value: '' })}
        >
          {(itemName, index, { type }) => <DeductionFields name={itemName} type={type} />}
        </ArrayField>
      </HintedCard>
      <HintedCard title={t('openingBalance.title')} hint={t('openingBalance.hint')}>
        <TextField name="openingBalance.year" inputMode="numeric" label={t('openingBalance.year')} />
        <TextField name="openingBalance.gross" kind="decimal" label={t('gross')} />
        <TextField name="openingBalance.net" kind="decimal" label={t('net')} />
      </HintedCard>
    </FormScreen>
  );
}
