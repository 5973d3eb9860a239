import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import ListRow from '@components/molecules/ListRow';
import PendingLabel from '@components/molecules/PendingLabel';
import SearchField from '@components/molecules/SearchField';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useRecords } from '@hooks/useRecords';
import { getClientAddresses, getClientSearchText, sortClients } from '@repositories/clients';
import { filterByQuery } from '@utils/search';

const ClientRow = memo(function ClientRow({ client }) {
  const navigation = useNavigation();
  const { formatPhone } = useFormatter();
  return (
    <ListRow
      isCard
      leading={<InitialsAvatar isLarge isHighlighted name={client.name} />}
      title={client.name}
      subtitle={getClientAddresses(client)[0] ?? formatPhone(client.phone)}
      onPress={() => navigation.navigate('Client', { clientId: client.id })}
    >
      {client.isPending && <PendingLabel />}
    </ListRow>
  );
});

export default function ClientListScreen({ navigation }) {
  const { t } = useTranslation('clients');
  const [query, setQuery] = useState('');
  const clients = useRecords('clients');
  const sortedClients = useMemo(() => sortClients(clients), [clients]);
  const openForm = () => navigation.navigate('ClientForm');

  return (
    <WorkspaceScreen title={t('title')}>
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <RecordList
        data={filterByQuery(sortedClients, query, getClientSearchText)}
        query={query}
        renderItem={({ item }) => <ClientRow client={item} />}
        emptyState={{
          icon: 'account-box-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: openForm },
        }}
      />
      <FloatingAddButton label={t('new')} onPress={openForm} />
    </WorkspaceScreen>
  );
}
