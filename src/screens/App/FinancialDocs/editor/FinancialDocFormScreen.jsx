import { findAmountViolation } from '@truckside/domain/financialDocs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { createFinancialDoc, updateFinancialDoc } from '@repositories/financialDocMutations';
import { getFinancialDocName } from '@repositories/financialDocs';
import { getNewDocFields } from '@screens/App/FinancialDocs/prefill';
import { useFinancialDocSender } from '@screens/App/FinancialDocs/useFinancialDocSender';
import { AppError } from '@utils/errors';
import { showSuccessToast } from '@utils/toasts';
import { convertToApiFields, financialDocSchema, getFormValues } from './financialDocForm';
import HeaderFields from './HeaderFields';
import LinesEditor from './LinesEditor';
import TotalsEditor from './TotalsEditor';

/** The route's parameters are `{ financialDocId }`, or `{ type, clientId?, requestId?, workOrderId? }` for a new draft. */
export default function FinancialDocFormScreen({ navigation, route }) {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const { sendBySms } = useFinancialDocSender();
  const savedDoc = useInitialRecord('financialDocs', route.params.financialDocId);
  const [initialFields] = useState(() => savedDoc ?? getNewDocFields(workspace.view, route.params));
  const { type, status = 'draft', aiDrafted, answeredAt, workOrderIds } = initialFields;
  const isDraft = status === 'draft';

  /** Saves and leaves the form. Returns the document's id. */
  async function saveDocument(values, changedValues, { requiresLines = !isDraft } = {}) {
    const fields = convertToApiFields(values);
    const violationCode =
      requiresLines && fields.lines.length === 0 ? 'document_has_no_lines' : findAmountViolation(fields);
    if (violationCode) throw new AppError(violationCode, `The ${type} violates the rule ${violationCode}`);

    if (savedDoc) {
      await updateFinancialDoc(workspace, savedDoc, convertToApiFields(changedValues));
      navigation.goBack();
      return savedDoc.id;
    }
    const financialDocId = await createFinancialDoc(workspace, { ...initialFields, ...fields });
    navigation.replace('FinancialDoc', { financialDocId });
    return financialDocId;
  }

  async function saveWithToast(values, changedValues) {
    await saveDocument(values, changedValues);
    showSuccessToast(t('common:saved'));
  }

  async function saveAndSend(values, changedValues) {
    await sendBySms(await saveDocument(values, changedValues, { requiresLines: true }));
  }

  const submitProps = isDraft
    ? {
        submitLabel: t('send.sms'),
        onSubmit: saveAndSend,
        secondarySubmit: { label: t('saveDraft'), onSubmit: saveWithToast },
      }
    : { onSubmit: saveWithToast };

  return (
    <FormScreen
      title={savedDoc ? getFinancialDocName(savedDoc) : t(`${type}.new`)}
      initialValues={getFormValues(initialFields)}
      schema={financialDocSchema}
      {...submitProps}
    >
      {isDraft && aiDrafted && <NoticeBanner isInset icon="creation-outline" message={t('aiDrafted')} />}
      {Boolean(answeredAt) && <NoticeBanner isInset icon="alert-outline" message={t('needsNewAnswer')} />}
      <HeaderFields financialDoc={{ ...initialFields, status }} />
      <LinesEditor workOrderIds={type === 'invoice' ? workOrderIds : []} />
      <TotalsEditor />
      <SectionCard>
        <TextField multiline name="notes" label={t('fields.notes')} />
      </SectionCard>
    </FormScreen>
  );
}
