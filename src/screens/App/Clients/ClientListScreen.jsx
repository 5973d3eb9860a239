import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import SearchField from '@components/molecules/SearchField';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useRecords } from '@hooks/useRecords';
import { getClientSearchText, sortClients } from '@repositories/clients';
import { filterByQuery } from '@utils/search';
import ClientRow from './ClientRow';

function ClientList({ query, emptyState }) {
  const clients = useRecords('clients');
  const sortedClients = useMemo(() => sortClients(clients), [clients]);
  return (
    <RecordList
      data={filterByQuery(sortedClients, query, getClientSearchText)}
      query={query}
      emptyState={emptyState}
      renderItem={({ item }) => <ClientRow client={item} />}
    />
  );
}

export default function ClientListScreen({ navigation }) {
  const { t } = useTranslation('clients');
  const [query, setQuery] = useState('');
  const openForm = () => navigation.navigate('ClientForm');
  const openImport = () => navigation.navigate('Import', { importType: 'clients' });

  return (
    <WorkspaceScreen
      title={t('title')}
      actions={[{ icon: 'file-import-outline', label: t('imports:clients.title'), onPress: openImport }]}
    >
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <ClientList
        query={query}
        emptyState={{
          icon: 'account-box-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: openForm },
          secondaryAction: { label: t('imports:fromFile'), onPress: openImport },
        }}
      />
      <FloatingAddButton label={t('new')} onPress={openForm} />
    </WorkspaceScreen>
  );
}
