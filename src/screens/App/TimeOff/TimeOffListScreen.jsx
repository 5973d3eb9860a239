import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@truckside/domain/members';
import { TIME_OFF_STATUSES } from '@truckside/domain/timeOff';
import { useTranslation } from 'react-i18next';
import Fill from '@components/atoms/Fill';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import RecordList from '@components/organisms/RecordList';
import StatusTabs from '@components/organisms/StatusTabs';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { TIME_OFF_STATUS_STYLES } from '@constants/timeOffStatuses';
import { useMemberFilter } from '@hooks/useMemberFilter';
import { useCurrentMember } from '@hooks/useMembership';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { sortTimeOffRequests } from '@repositories/timeOff';
import TimeOffCard from './TimeOffCard';

/** `status` and `memberId` are optional filters. */
function TimeOffList({ status, memberId }) {
  const { t } = useTranslation('timeOff');
  const navigation = useNavigation();
  const isListed = (request) => (!status || request.status === status) && (!memberId || request.memberId === memberId);
  const requests = sortTimeOffRequests(useRecords('timeOffRequests').filter(isListed), useToday());
  const olderRecords = useOlderRecords({
    entityName: 'timeOffRequests',
    path: '/time-off-requests',
    params: { status, memberId },
  });

  const openForm = () => navigation.navigate('TimeOffForm');
  const emptyState = {
    icon: 'beach',
    title: t(`empty.${status ?? 'all'}.title`),
    message: t(`empty.${status ?? 'all'}.message`),
    action: status ? undefined : { label: t('empty.action'), onPress: openForm },
  };

  return (
    <Fill>
      <RecordList
        data={requests}
        emptyState={emptyState}
        olderRecords={status === 'pending' ? undefined : olderRecords}
        renderItem={({ item }) => <TimeOffCard request={item} />}
      />
      <FloatingAddButton label={t('new')} onPress={openForm} />
    </Fill>
  );
}

export default function TimeOffListScreen() {
  const { t } = useTranslation('timeOff');
  const member = useCurrentMember();
  const { memberId, filterAction, filterElement } = useMemberFilter();
  const tabs = TIME_OFF_STATUSES.map((status) => ({
    name: status,
    label: t(`statuses.${status}`),
    icon: TIME_OFF_STATUS_STYLES[status].icon,
  }));

  return (
    <WorkspaceScreen title={t('title')} actions={[isAdmin(member) && filterAction]}>
      {filterElement}
      {isAdmin(member) ? (
        <StatusTabs tabs={tabs}>{(status) => <TimeOffList status={status} memberId={memberId} />}</StatusTabs>
      ) : (
        <TimeOffList memberId={member.id} />
      )}
    </WorkspaceScreen>
  );
}
