import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import SectionCard from '@components/molecules/SectionCard';
import BalanceBadge from '@screens/App/Assistant/BalanceBadge';
import PromptForm from '@screens/App/Assistant/PromptForm';
import { mergeAiDraft } from './aiDraftFields';
import { isLineComplete, parseLineAmounts } from './financialDocForm';

/** Adds drafted lines to the form. `initialFields` is the document as the editor opened it. */
export default function AiDraftCard({ initialFields, submitsOnMount, onDrafted, onClose }) {
  const { t } = useTranslation('assistant');
  const { values, setValues } = useFormikContext();
  const [prompt, setPrompt] = useState('');
  const { type, requestId, workOrderIds } = initialFields;
  const fields = {
    docType: type,
    requestId,
    workOrderId: type === 'invoice' ? workOrderIds[0] : undefined,
    clientId: values.clientId || undefined,
    existingLines: values.lines.filter(isLineComplete).map(parseLineAmounts),
  };

  function applyDraft(aiDraft) {
    setValues((currentValues) => mergeAiDraft(currentValues, aiDraft, initialFields.lines));
    onDrafted(aiDraft);
    onClose();
  }

  return (
    <SectionCard title={t('draftWithAi')} accessory={<BalanceBadge />}>
      <PromptForm
        fields={fields}
        prompt={prompt}
        submitsOnMount={submitsOnMount}
        onPromptChange={setPrompt}
        onDrafted={applyDraft}
      />
      <AppButton variant="text" label={t('common:close')} onPress={onClose} />
    </SectionCard>
  );
}
