import { useTranslation } from 'react-i18next';
import ListRow from '@components/molecules/ListRow';
import PendingLabel from '@components/molecules/PendingLabel';
import { useFormatter } from '@context/FormatterContext';
import { joinDetails } from '@utils/text';
import { DOC_TYPE_ICONS } from './docTypeIcons';
import { useAiDraftOpener } from './useAiDraftOpener';

export default function AiDraftRow({ aiDraft }) {
  const { t } = useTranslation('assistant');
  const { formatRecentTime } = useFormatter();
  const openAiDraft = useAiDraftOpener();
  return (
    <ListRow
      isCard
      icon={DOC_TYPE_ICONS[aiDraft.docType]}
      title={aiDraft.title}
      subtitle={joinDetails(t(`docTypes.${aiDraft.docType}`), formatRecentTime(aiDraft.createdAt))}
      onPress={() => openAiDraft(aiDraft)}
    >
      {aiDraft.isPending && <PendingLabel />}
    </ListRow>
  );
}
