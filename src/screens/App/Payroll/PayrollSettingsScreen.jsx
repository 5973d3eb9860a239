import { parseDecimalInput } from '@truckside/domain/decimalInput';
import { PAYROLL_SETTING_RANGES, getDefaultPayrollSettings } from '@truckside/domain/payrollSettings';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import SwitchField from '@components/molecules/SwitchField';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { i18n } from '@i18n/translations';
import { updatePayrollSettings } from '@repositories/payroll';
import { createParsedSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';
import PayrollDisclaimer from './PayrollDisclaimer';

function createRangeSchema({ min, max }) {
  const getMessage = () => i18n.t('payroll:validation.range', { min, max });
  return createParsedSchema((text) => parseDecimalInput(text, 2), 'payroll:validation.number')
    .required(getMessage)
    .test('range', getMessage, (text) => Number(text) >= min && Number(text) <= max);
}

const schema = object(
  Object.fromEntries(Object.entries(PAYROLL_SETTING_RANGES).map(([field, range]) => [field, createRangeSchema(range)])),
);

export default function PayrollSettingsScreen({ navigation }) {
  const { t } = useTranslation('payroll');
  const workspace = useWorkspace();
  const company = useCompany();
  const settings = useInitialRecord('payrollSettings', company.id) ?? getDefaultPayrollSettings(company.country);

  async function saveSettings(fields, changedFields) {
    await updatePayrollSettings(workspace, changedFields);
    showSuccessToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      needsConnection
      title={t('settings.title')}
      initialValues={settings}
      schema={schema}
      onSubmit={saveSettings}
    >
      <SectionCard>
        <SwitchField name="overtimeEnabled" label={t('settings.overtimeEnabled')} />
        <TextField
          name="overtimeThresholdHours"
          kind="decimal"
          label={t('settings.overtimeThresholdHours')}
          hint={t('settings.workweekHint')}
        />
        <TextField
          name="overtimeMultiplier"
          kind="decimal"
          label={t('settings.overtimeMultiplier')}
          hint={t('settings.multiplierHint')}
        />
      </SectionCard>
      <SectionCard>
        <SwitchField name="paidBreaksEnabled" label={t('settings.paidBreaksEnabled')} />
        <TextField
          name="paidBreakMaxMinutes"
          kind="decimal"
          label={t('settings.paidBreakMaxMinutes')}
          hint={t('settings.paidBreakHint')}
        />
      </SectionCard>
      <PayrollDisclaimer />
    </FormScreen>
  );
}
