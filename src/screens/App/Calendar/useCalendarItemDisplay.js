import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@truckside/domain/members';
import { useTranslation } from 'react-i18next';
import { WORK_ORDER_STATUS_STYLES } from '@constants/workOrderStatuses';
import { useCurrentMember } from '@hooks/useMembership';
import { useRecordsById } from '@hooks/useRecords';

const TONES = { event: 'warning', timeOff: 'danger', workOrderEvent: 'neutral' };

export function getItemTone({ type, record }) {
  return type === 'workOrder' ? WORK_ORDER_STATUS_STYLES[record.status].tone : TONES[type];
}

/** Returns the functions that name and open a `CalendarItem`. */
export function useCalendarItemDisplay() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const member = useCurrentMember();
  const membersById = useRecordsById('members');

  const listMemberNames = ({ memberIds }) => memberIds.flatMap((memberId) => membersById.get(memberId)?.name ?? []);

  function getItemTitle(item) {
    return item.type === 'timeOff' ? t('memberOff', { name: listMemberNames(item)[0] }) : item.record.title;
  }

  function openItem({ type, record, memberIds, date }) {
    const canOpenWorkOrder = isAdmin(member) || memberIds.includes(member.id);
    if (type === 'timeOff') navigation.navigate('TimeOffRequest', { requestId: record.id });
    else if (type !== 'event' && canOpenWorkOrder) navigation.navigate('WorkOrder', { workOrderId: record.id });
    else navigation.navigate('CalendarEvent', { eventId: record.id, date });
  }

  return { getItemTitle, listMemberNames, openItem };
}
