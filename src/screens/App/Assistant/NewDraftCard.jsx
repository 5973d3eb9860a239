import { useNavigation } from '@react-navigation/native';
import { getAllowedDocTypes, getDefaultReportPeriod } from '@truckside/domain/aiDrafts';
import { isValidReportPeriod } from '@truckside/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SectionCard from '@components/molecules/SectionCard';
import { useWorkspace } from '@context/SessionContext';
import { useCurrentMember } from '@hooks/useMembership';
import { useToday } from '@hooks/useToday';
import { getNewDocFields } from '@repositories/financialDocPrefill';
import { showSuccessToast } from '@utils/toasts';
import BalanceBadge from './BalanceBadge';
import DocTypePicker from './DocTypePicker';
import PromptForm from './PromptForm';
import SourceFields from './SourceFields';
import { useAiDraftOpener } from './useAiDraftOpener';
import { useStoredPrompt } from './useStoredPrompt';

/** Returns the priced lines that the editor will prefill, such as an estimate's, so that a draft does not repeat them. */
function getPrefilledLines(view, docType, { workOrderId }) {
  if (docType !== 'invoice') return [];
  return getNewDocFields(view, { type: docType, workOrderId }).lines.filter((line) => line.unitPrice !== '');
}

export default function NewDraftCard() {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { view } = useWorkspace();
  const openAiDraft = useAiDraftOpener();
  const docTypes = getAllowedDocTypes(useCurrentMember());
  const defaultSources = { report: { period: getDefaultReportPeriod(useToday()) } };
  const [docType, setDocType] = useState(docTypes[0]);
  const [sourcesByDocType, setSourcesByDocType] = useState({});
  const { prompt, setPrompt } = useStoredPrompt('assistant');
  const sources = sourcesByDocType[docType] ?? defaultSources[docType] ?? {};

  function handleDraft(aiDraft) {
    setPrompt('');
    setSourcesByDocType({});
    if (navigation.isFocused()) openAiDraft(aiDraft);
    else showSuccessToast(t('ready'));
  }

  return (
    <SectionCard title={t('new')} accessory={<BalanceBadge />}>
      <DocTypePicker docTypes={docTypes} value={docType} onChange={setDocType} />
      <SourceFields
        docType={docType}
        sources={sources}
        onChange={(nextSources) => setSourcesByDocType({ ...sourcesByDocType, [docType]: nextSources })}
      />
      <PromptForm
        fields={{ docType, ...sources, existingLines: getPrefilledLines(view, docType, sources) }}
        prompt={prompt}
        disabled={docType === 'report' && !isValidReportPeriod(sources.period)}
        onPromptChange={setPrompt}
        onDrafted={handleDraft}
      />
    </SectionCard>
  );
}
