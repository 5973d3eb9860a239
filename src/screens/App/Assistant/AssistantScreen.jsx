import { useTranslation } from 'react-i18next';
import ListHeading from '@components/molecules/ListHeading';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useRecords } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { sortAiDrafts } from '@repositories/aiDrafts';
import AiDraftRow from './AiDraftRow';
import NewDraftCard from './NewDraftCard';

const RECENT_DRAFT_COUNT = 5;

export default function AssistantScreen({ navigation }) {
  const { t } = useTranslation('assistant');
  const recentDrafts = sortAiDrafts(useRecords('aiDrafts')).slice(0, RECENT_DRAFT_COUNT);
  const historyAction = { icon: 'history', label: t('history'), onPress: () => navigation.navigate('AiDraftList') };
  return (
    <WorkspaceScreen title={t('title')} actions={[historyAction]}>
      <ScrollContent refreshControl={useRefreshControl()}>
        <NewDraftCard />
        {recentDrafts.length > 0 && <ListHeading>{t('recent')}</ListHeading>}
        {recentDrafts.map((aiDraft) => (
          <AiDraftRow key={aiDraft.id} aiDraft={aiDraft} />
        ))}
      </ScrollContent>
    </WorkspaceScreen>
  );
}
