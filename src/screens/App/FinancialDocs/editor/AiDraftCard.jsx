import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import SectionCard from '@components/molecules/SectionCard';
import BalanceBadge from '@screens/App/Assistant/BalanceBadge';
import PromptForm from '@screens/App/Assistant/PromptForm';
import { useStoredPrompt } from '@screens/App/Assistant/useStoredPrompt';
import { showWarningToast } from '@utils/toasts';
import { mergeAiDraft } from './aiDraftFields';
import { isLineComplete, parseLineAmounts } from './financialDocForm';

/** Adds drafted lines to the form. `initialFields` is the document as the editor opened it. */
export default function AiDraftCard({ initialFields, submitsOnMount, onDrafted, onClose }) {
  const { t } = useTranslation('assistant');
  const { values, setValues } = useFormikContext();
  const { id, type, requestId, workOrderIds } = initialFields;
  const { prompt, setPrompt, isLoaded } = useStoredPrompt(`${type}/${id ?? workOrderIds[0] ?? requestId ?? 'new'}`);
  const fields = {
    docType: type,
    requestId,
    workOrderId: type === 'invoice' ? workOrderIds[0] : undefined,
    clientId: values.clientId || undefined,
    existingLines: values.lines.filter(isLineComplete).map(parseLineAmounts),
  };

  function applyDraft(aiDraft) {
    setValues((currentValues) => mergeAiDraft(currentValues, aiDraft, initialFields.lines));
    if (aiDraft.lines.length === 0) showWarningToast(t('noNewLines'));
    setPrompt('');
    onDrafted(aiDraft);
    onClose();
  }

  // `submitsOnMount` must send the stored prompt.
  if (!isLoaded) return null;

  return (
    <SectionCard title={t('draftWithAi')} accessory={<BalanceBadge />}>
      <PromptForm
        fields={fields}
        prompt={prompt}
        // Focus scrolls the card into view.
        autoFocus={!submitsOnMount}
        submitsOnMount={submitsOnMount}
        onPromptChange={setPrompt}
        onDrafted={applyDraft}
        onClose={onClose}
      />
    </SectionCard>
  );
}
