import { CLOSED_REQUEST_STATUSES, REQUEST_STATUSES } from '@truckside/domain/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchField from '@components/molecules/SearchField';
import StatusTabs from '@components/organisms/StatusTabs';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { REQUEST_STATUS_STYLES } from '@constants/requestStatuses';
import { groupByKey } from '@utils/collections';
import RequestList from './RequestList';

// Six tabs do not fit a narrow phone, so the closed statuses share one.
const STATUSES_BY_TAB = groupByKey(REQUEST_STATUSES, (status) =>
  CLOSED_REQUEST_STATUSES.includes(status) ? 'closed' : status,
);

/** The route parameter `screen` selects a tab: an open status, or `closed`. */
export default function RequestListScreen() {
  const { t } = useTranslation('requests');
  const [query, setQuery] = useState('');
  const tabs = [...STATUSES_BY_TAB].map(([name, [status]]) => ({
    name,
    label: t(`tabs.${name}`),
    icon: REQUEST_STATUS_STYLES[status].icon,
  }));

  return (
    <WorkspaceScreen title={t('title')}>
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <StatusTabs tabs={tabs}>
        {(tabName) => <RequestList tabName={tabName} statuses={STATUSES_BY_TAB.get(tabName)} query={query.trim()} />}
      </StatusTabs>
    </WorkspaceScreen>
  );
}
