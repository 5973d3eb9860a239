import { getSearchTerms } from '@truckside/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ListHeading from '@components/molecules/ListHeading';
import SearchField from '@components/molecules/SearchField';
import RecordList from '@components/organisms/RecordList';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import ClientRow from '@screens/App/Clients/ClientRow';
import FinancialDocCard from '@screens/App/FinancialDocs/FinancialDocCard';
import { useSearchResults } from './useSearchResults';

const COLLAPSED_RESULT_COUNT = 4;

function SearchResult({ groupName, record }) {
  if (groupName === 'clients') return <ClientRow client={record} />;
  if (groupName === 'workOrders') return <WorkOrderCard showsDate workOrder={record} />;
  return <FinancialDocCard financialDoc={record} />;
}

export default function SearchScreen() {
  const { t } = useTranslation('dashboard');
  const [text, setText] = useState('');
  const [expandedGroupNames, setExpandedGroupNames] = useState([]);
  const query = getSearchTerms(text).length > 0 ? text.trim() : '';
  const { groups, olderRecords } = useSearchResults(query);

  function listGroupElements([groupName, records]) {
    if (records.length === 0) return [];
    const listedRecords = expandedGroupNames.includes(groupName) ? records : records.slice(0, COLLAPSED_RESULT_COUNT);
    const expandGroup = () => setExpandedGroupNames([...expandedGroupNames, groupName]);
    return [
      <ListHeading key={groupName}>{t(`search.groups.${groupName}`)}</ListHeading>,
      ...listedRecords.map((record) => <SearchResult key={record.id} groupName={groupName} record={record} />),
      listedRecords.length < records.length && (
        <AppButton
          key={`${groupName}-expand`}
          variant="text"
          label={t('search.showAll', { total: records.length })}
          onPress={expandGroup}
        />
      ),
    ].filter(Boolean);
  }

  return (
    <WorkspaceScreen title={t('common:search')}>
      <SearchField autoFocus placeholder={t('search.placeholder')} value={text} onChangeText={setText} />
      <RecordList
        data={groups.flatMap(listGroupElements)}
        query={query}
        emptyState={{ icon: 'magnify', title: t('search.emptyTitle'), message: t('search.emptyMessage') }}
        olderRecords={olderRecords}
        keyExtractor={(element) => element.key}
        renderItem={({ item }) => item}
      />
    </WorkspaceScreen>
  );
}
