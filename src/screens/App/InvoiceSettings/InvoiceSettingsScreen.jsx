import { MAX_DOCUMENT_NUMBER, MAX_PAYMENT_LINK_LENGTH, PAYMENT_LINK_PATTERN } from '@truckside/domain/financialDocs';
import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { number, object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import SelectField from '@components/organisms/SelectField';
import { useWorkspace } from '@context/SessionContext';
import { getInvoiceSettings, updateInvoiceSettings } from '@repositories/invoiceSettings';
import { createParsedSchema, createTextSchema, deferTranslation } from '@utils/fieldSchemas';
import { convertTaxPercentField, getTaxPercentText, getTermsOptions, percentSchema } from '@utils/financialFields';
import { showSuccessToast } from '@utils/toasts';
import LogoCard from './LogoCard';

const invalidNumberMessage = deferTranslation('financialDocs:validation.documentNumber');
const documentNumberSchema = number()
  .typeError(invalidNumberMessage)
  .required(invalidNumberMessage)
  .integer(invalidNumberMessage)
  .min(1, invalidNumberMessage)
  .max(MAX_DOCUMENT_NUMBER, invalidNumberMessage);

const parsePaymentLink = (text) => (PAYMENT_LINK_PATTERN.test(text) ? text : null);

const schema = object({
  taxPercent: percentSchema,
  paymentInstructions: createTextSchema(MAX_TEXT_LENGTH),
  paymentLink: createParsedSchema(parsePaymentLink, 'financialDocs:validation.paymentLink').max(
    MAX_PAYMENT_LINK_LENGTH,
    deferTranslation('validation.tooLong'),
  ),
  nextEstimateNumber: documentNumberSchema,
  nextInvoiceNumber: documentNumberSchema,
});

export default function InvoiceSettingsScreen({ navigation }) {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const [settings] = useState(() => getInvoiceSettings(workspace.view));

  const initialValues = {
    taxPercent: getTaxPercentText(settings.taxRate),
    termsDays: settings.termsDays,
    paymentInstructions: settings.paymentInstructions,
    paymentLink: settings.paymentLink ?? '',
    nextEstimateNumber: String(settings.nextEstimateNumber),
    nextInvoiceNumber: String(settings.nextInvoiceNumber),
  };

  async function saveSettings(fields, changedFields) {
    if (Object.keys(changedFields).length > 0)
      await updateInvoiceSettings(workspace, convertTaxPercentField(changedFields));
    showSuccessToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      needsConnection
      title={t('settings.title')}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveSettings}
    >
      <LogoCard />
      <SectionCard title={t('settings.defaults')}>
        <TextField name="taxPercent" kind="decimal" label={t('fields.taxPercent')} />
        <SelectField name="termsDays" label={t('fields.due')} options={getTermsOptions(settings.termsDays)} />
      </SectionCard>
      <SectionCard title={t('settings.payment')}>
        <TextField
          multiline
          name="paymentInstructions"
          label={t('settings.paymentInstructions')}
          hint={t('settings.paymentInstructionsHint')}
        />
        <TextField
          name="paymentLink"
          kind="url"
          label={t('settings.paymentLink')}
          hint={t('settings.paymentLinkHint')}
        />
      </SectionCard>
      <SectionCard title={t('settings.numbering')}>
        <TextField name="nextEstimateNumber" inputMode="numeric" label={t('settings.nextEstimateNumber')} />
        <TextField name="nextInvoiceNumber" inputMode="numeric" label={t('settings.nextInvoiceNumber')} />
      </SectionCard>
    </FormScreen>
  );
}
