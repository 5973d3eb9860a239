import { WORK_ORDER_STATUSES } from '@truckside/domain/workOrders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchField from '@components/molecules/SearchField';
import StatusTabs from '@components/organisms/StatusTabs';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { WORK_ORDER_STATUS_STYLES } from '@constants/workOrderStatuses';
import { useMemberFilter } from '@hooks/useMemberFilter';
import { useIsAdmin } from '@hooks/useMembership';
import WorkOrderList from './WorkOrderList';

export default function WorkOrderListScreen() {
  const { t } = useTranslation('workOrders');
  const isAdmin = useIsAdmin();
  const [query, setQuery] = useState('');
  const { memberId, filterAction, filterElement } = useMemberFilter();
  const tabs = WORK_ORDER_STATUSES.map((status) => ({
    name: status,
    label: t(`statuses.${status}`),
    icon: WORK_ORDER_STATUS_STYLES[status].icon,
  }));

  return (
    <WorkspaceScreen title={t('title')} actions={[isAdmin && filterAction]}>
      {filterElement}
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <StatusTabs tabs={tabs}>
        {(status) => <WorkOrderList status={status} query={query.trim()} memberId={memberId} />}
      </StatusTabs>
    </WorkspaceScreen>
  );
}
