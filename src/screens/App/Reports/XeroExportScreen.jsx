import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { fetchExportFile, saveXeroOptions, shareExportFile } from '@repositories/exports';
import { createRequiredTextSchema } from '@utils/fieldSchemas';

const schema = object({
  accountCode: createRequiredTextSchema(),
  taxType: createRequiredTextSchema(),
  exemptTaxType: createRequiredTextSchema(),
});

export default function XeroExportScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const workspace = useWorkspace();
  const { formatPeriod } = useFormatter();
  const { period, initialValues } = route.params;

  async function exportInvoices(options) {
    await saveXeroOptions(workspace, options);
    const file = await fetchExportFile(workspace, 'xero', { ...period, ...options });
    await shareExportFile(workspace, file);
    navigation.goBack();
  }

  return (
    <FormScreen
      needsConnection
      title={t('xeroForm.title')}
      initialValues={initialValues}
      schema={schema}
      submitLabel={t('xeroForm.submit')}
      onSubmit={exportInvoices}
    >
      <SectionCard title={formatPeriod(period.firstDate, period.lastDate)}>
        <AppText color="secondaryText">{t('xeroForm.message')}</AppText>
        {Object.keys(schema.fields).map((name) => (
          <TextField key={name} name={name} label={t(`xeroForm.${name}`)} autoCorrect={false} />
        ))}
      </SectionCard>
    </FormScreen>
  );
}
