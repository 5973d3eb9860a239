import { findAmountViolation } from '@truckside/domain/financialDocs';
import { calculateTotals } from '@truckside/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useConfirmation } from '@context/ConfirmationContext';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { updateAiDraft } from '@repositories/aiDrafts';
import { createFinancialDoc, updateFinancialDoc } from '@repositories/financialDocMutations';
import { getNewDocFields } from '@repositories/financialDocPrefill';
import { getFinancialDocName } from '@repositories/financialDocs';
import AiDraftBanner from '@screens/App/Assistant/AiDraftBanner';
import { useFinancialDocSender } from '@screens/App/FinancialDocs/useFinancialDocSender';
import { AppError } from '@utils/errors';
import { showSuccessToast } from '@utils/toasts';
import AiDraftCard from './AiDraftCard';
import { mergeAiDraft } from './aiDraftFields';
import { convertToApiFields, financialDocSchema, getFormValues, validateFormValues } from './financialDocForm';
import HeaderFields from './HeaderFields';
import LinesEditor from './LinesEditor';
import LiveTotal from './LiveTotal';
import TotalsEditor from './TotalsEditor';

/**
 * The route's parameters are `{ financialDocId }`, or `{ type, clientId?, requestId?, workOrderId? }` for a new draft.
 * `aiDraftId` fills that from an AI draft, and `startsAiDraft` requests one.
 */
export default function FinancialDocFormScreen({ navigation, route }) {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const { sendBySms } = useFinancialDocSender();
  const savedDoc = useInitialRecord('financialDocs', route.params.financialDocId);
  const initialAiDraft = useInitialRecord('aiDrafts', route.params.aiDraftId);
  const [aiDrafts, setAiDrafts] = useState(initialAiDraft ? [initialAiDraft] : []);
  const [aiCardProps, setAiCardProps] = useState(route.params.startsAiDraft ? { submitsOnMount: true } : null);
  const [initialFields] = useState(() => {
    const fields = savedDoc ?? getNewDocFields(workspace.view, route.params);
    return initialAiDraft ? mergeAiDraft(fields, initialAiDraft) : fields;
  });
  const { type, status = 'draft', answeredAt, workOrderIds } = initialFields;
  const isAiDrafted = aiDrafts.length > 0 || Boolean(initialFields.aiDrafted);
  const isDraft = status === 'draft';

  const getCurrentDoc = (financialDocId) => workspace.view.getRecord('financialDocs', financialDocId);

  /** Returns the edited document, or null when the user declines to replace an edit made since the form opened. */
  async function saveEdit(fields, changes) {
    if (Object.keys(changes).length === 0) return savedDoc;
    const { revisionId } = getCurrentDoc(savedDoc.id) ?? savedDoc;
    if (revisionId === savedDoc.revisionId) return updateFinancialDoc(workspace, savedDoc, changes);

    const isConfirmed = await requestConfirmation({
      title: t('conflict.title'),
      message: t('conflict.message'),
      confirmLabel: t('conflict.confirm'),
      isDestructive: true,
    });
    return isConfirmed ? updateFinancialDoc(workspace, { ...savedDoc, revisionId }, fields) : null;
  }

  /** Saves and leaves the form. Returns the saved document, or null when nothing was saved. */
  async function saveDocument(values, changedValues, { requiresLines = !isDraft } = {}) {
    const fields = convertToApiFields(values);
    const violationCode =
      requiresLines && fields.lines.length === 0
        ? 'document_has_no_lines'
        : findAmountViolation(calculateTotals(fields));
    if (violationCode) throw new AppError(violationCode, `The ${type} violates the rule ${violationCode}`);

    const aiFields = aiDrafts.length > 0 && { aiDrafted: true };
    const financialDoc = savedDoc
      ? await saveEdit({ ...fields, ...aiFields }, { ...convertToApiFields(changedValues), ...aiFields })
      : getCurrentDoc(await createFinancialDoc(workspace, { ...initialFields, ...fields, ...aiFields }));
    if (!financialDoc) return null;
    const financialDocId = financialDoc.id;
    for (const aiDraft of aiDrafts) await updateAiDraft(workspace, aiDraft, { financialDocId });

    if (savedDoc) navigation.goBack();
    else navigation.replace('FinancialDoc', { financialDocId });
    return financialDoc;
  }

  async function saveWithToast(values, changedValues) {
    if (await saveDocument(values, changedValues)) showSuccessToast(t('common:saved'));
  }

  async function saveAndSend(values, changedValues) {
    const financialDoc = await saveDocument(values, changedValues, { requiresLines: true });
    if (financialDoc) await sendBySms(financialDoc);
  }

  // The card stays in view: above the lines when it opens with the screen, and otherwise under its button.
  const aiCard = aiCardProps && (
    <AiDraftCard
      {...aiCardProps}
      initialFields={initialFields}
      onDrafted={(aiDraft) => setAiDrafts((currentDrafts) => [...currentDrafts, aiDraft])}
      onClose={() => setAiCardProps(null)}
    />
  );

  const submitProps = isDraft
    ? {
        submitLabel: t('send.sms'),
        submitIcon: 'message-text-outline',
        onSubmit: saveAndSend,
        secondarySubmit: { label: t('saveDraft'), onSubmit: saveWithToast },
      }
    : { onSubmit: saveWithToast };

  return (
    <FormScreen
      title={savedDoc ? getFinancialDocName(savedDoc) : t(`${type}.new`)}
      banner={isDraft && isAiDrafted && <AiDraftBanner />}
      initialValues={getFormValues(initialFields)}
      schema={financialDocSchema}
      validateValues={validateFormValues}
      summary={<LiveTotal />}
      {...submitProps}
    >
      {Boolean(answeredAt) && <NoticeBanner isInset icon="alert-outline" message={t('needsNewAnswer')} />}
      <HeaderFields financialDoc={{ ...initialFields, status }} />
      {aiCardProps?.submitsOnMount && aiCard}
      <LinesEditor
        key={aiDrafts.length}
        workOrderIds={type === 'invoice' && !isAiDrafted ? workOrderIds : []}
        onDraftWithAi={isDraft && !aiCardProps ? () => setAiCardProps({ submitsOnMount: false }) : undefined}
      />
      {!aiCardProps?.submitsOnMount && aiCard}
      <TotalsEditor />
      <SectionCard>
        <TextField multiline name="notes" label={t('fields.notes')} />
      </SectionCard>
    </FormScreen>
  );
}
