import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchField from '@components/molecules/SearchField';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords } from '@hooks/useRecords';
import { getAiDraftSearchText, sortAiDrafts } from '@repositories/aiDrafts';
import { filterByQuery } from '@utils/search';
import AiDraftRow from './AiDraftRow';

export default function AiDraftListScreen({ navigation }) {
  const { t } = useTranslation('assistant');
  const [query, setQuery] = useState('');
  const aiDrafts = filterByQuery(useRecords('aiDrafts'), query, getAiDraftSearchText);
  const olderRecords = useOlderRecords({ entityName: 'aiDrafts', path: '/ai/drafts' });
  return (
    <WorkspaceScreen title={t('history')}>
      <SearchField placeholder={t('common:search')} value={query} onChangeText={setQuery} />
      <RecordList
        data={sortAiDrafts(aiDrafts)}
        query={query}
        olderRecords={olderRecords}
        renderItem={({ item }) => <AiDraftRow aiDraft={item} />}
        emptyState={{
          icon: 'creation-outline',
          title: t('empty'),
          action: { label: t('new'), onPress: () => navigation.goBack() },
        }}
      />
    </WorkspaceScreen>
  );
}
