import { useNavigation } from '@react-navigation/native';
import { getAllowedDocTypes, getDefaultReportPeriod, isValidReportPeriod } from '@truckside/domain/aiDrafts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SectionCard from '@components/molecules/SectionCard';
import { useCurrentMember } from '@hooks/useMembership';
import { useToday } from '@hooks/useToday';
import { showSuccessToast } from '@utils/toasts';
import BalanceBadge from './BalanceBadge';
import DocTypePicker from './DocTypePicker';
import PromptForm from './PromptForm';
import SourceFields from './SourceFields';
import { useAiDraftOpener } from './useAiDraftOpener';
import { useStoredPrompt } from './useStoredPrompt';

export default function NewDraftCard() {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const openAiDraft = useAiDraftOpener();
  const docTypes = getAllowedDocTypes(useCurrentMember());
  const defaultSources = { report: { period: getDefaultReportPeriod(useToday()) } };
  const [docType, setDocType] = useState(docTypes[0]);
  const [sourcesByDocType, setSourcesByDocType] = useState({});
  const [prompt, setPrompt] = useStoredPrompt();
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
        fields={{ docType, ...sources }}
        prompt={prompt}
        disabled={docType === 'report' && !isValidReportPeriod(sources.period)}
        onPromptChange={setPrompt}
        onDrafted={handleDraft}
      />
    </SectionCard>
  );
}
