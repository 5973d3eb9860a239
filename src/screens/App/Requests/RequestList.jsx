import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Fill from '@components/atoms/Fill';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import RecordList from '@components/organisms/RecordList';
import { REQUEST_STATUS_STYLES } from '@constants/requestStatuses';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords } from '@hooks/useRecords';
import { getRequestSearchText } from '@repositories/requests';
import { sortByKey } from '@utils/collections';
import { filterByQuery } from '@utils/search';
import RequestCard from './RequestCard';

export default function RequestList({ tabName, statuses, query }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const isClosedTab = tabName === 'closed';

  const allRequests = useRecords('requests');
  const requests = useMemo(() => {
    const listedRequests = allRequests.filter((request) => statuses.includes(request.status));
    return sortByKey(listedRequests, (request) => request.createdAt, { isDescending: true });
  }, [allRequests, statuses]);
  const olderRecords = useOlderRecords({
    entityName: 'requests',
    path: '/requests',
    params: { query: query || undefined },
    loadsAutomatically: isClosedTab && query !== '',
  });

  const qrCodeAction = {
    icon: 'qrcode',
    label: t('empty.new.action'),
    onPress: () => navigation.navigate('PortalSettings'),
  };
  const emptyState = {
    icon: REQUEST_STATUS_STYLES[statuses[0]].icon,
    title: t(`empty.${tabName}.title`),
    message: t(`empty.${tabName}.message`),
    action: tabName === 'new' ? qrCodeAction : undefined,
  };

  return (
    <Fill>
      <RecordList
        data={filterByQuery(requests, query, getRequestSearchText)}
        query={query}
        emptyState={emptyState}
        olderRecords={isClosedTab ? olderRecords : undefined}
        renderItem={({ item }) => <RequestCard request={item} />}
      />
      <FloatingAddButton label={t('new')} onPress={() => navigation.navigate('RequestForm')} />
    </Fill>
  );
}
