import { addDaysToDate } from '@truckside/domain/dates';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import Fill from '@components/atoms/Fill';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import ActionBar from '@components/molecules/ActionBar';
import EmptyState from '@components/molecules/EmptyState';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useCompany } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { useSelection } from '@hooks/useSelection';
import { useToday } from '@hooks/useToday';
import { selectMemberSchedules } from '@repositories/dispatch';
import DispatchToolbar from './DispatchToolbar';
import MemberScheduleCard from './MemberScheduleCard';
import MoveButton from './MoveButton';

function useMemberSchedules(date) {
  const { timeZone } = useCompany();
  const members = useRecords('members');
  const workOrders = useRecords('workOrders');
  const timeOffRequests = useRecords('timeOffRequests');
  return useMemo(
    () => selectMemberSchedules({ members, workOrders, timeOffRequests }, date, timeZone),
    [members, workOrders, timeOffRequests, date, timeZone],
  );
}

export default function DispatchScreen({ navigation }) {
  const { t } = useTranslation('dispatch');
  const today = useToday();
  const [chosenDate, setChosenDate] = useState(null);
  const date = chosenDate ?? today;
  const selection = useSelection();
  const memberSchedules = useMemberSchedules(date);
  const workOrders = [...new Set(memberSchedules.flatMap((schedule) => schedule.workOrders))];
  const openWorkOrders = workOrders.filter(isWorkOrderOpen);
  const selectedWorkOrders = openWorkOrders.filter(({ id }) => selection.selectedIds.has(id));

  function selectDate(nextDate) {
    setChosenDate(nextDate);
    selection.clearIds();
  }

  function openReassignment() {
    navigation.navigate('ReassignmentForm', { workOrderIds: selectedWorkOrders.map(({ id }) => id) });
    selection.clearIds();
  }

  const openWorkOrderForm = () => navigation.navigate('WorkOrderForm', { date });
  const shiftDate = (dayCount) => selectDate(addDaysToDate(date, dayCount));
  const actions = [
    { icon: 'chevron-left', label: t('calendar:periods.day.previous'), onPress: () => shiftDate(-1) },
    { icon: 'calendar-today-outline', label: t('calendar:goToToday'), onPress: () => selectDate(null) },
    { icon: 'chevron-right', label: t('calendar:periods.day.next'), onPress: () => shiftDate(1) },
  ];
  const emptyDayFooter = memberSchedules.length > 0 && workOrders.length === 0 && (
    <EmptyState
      icon="truck-outline"
      title={t('workOrders:empty.scheduled.title')}
      action={{ label: t('workOrders:empty.action'), onPress: openWorkOrderForm }}
    />
  );

  return (
    <WorkspaceScreen title={t('title')} actions={actions}>
      <DispatchToolbar date={date} openWorkOrders={openWorkOrders} selection={selection} onSelectDate={selectDate} />
      <Fill>
        <RecordList
          data={memberSchedules}
          keyExtractor={({ member }) => member.id}
          renderItem={({ item }) => <MemberScheduleCard {...item} date={date} selection={selection} />}
          emptyState={{ icon: 'account-group-outline', title: t('noJobs') }}
          ListFooterComponent={emptyDayFooter}
        />
        {selectedWorkOrders.length === 0 && (
          <FloatingAddButton label={t('workOrders:new')} onPress={openWorkOrderForm} />
        )}
      </Fill>
      {selectedWorkOrders.length > 0 && (
        <ActionBar>
          <AppButton
            variant="outlined"
            icon="account-switch-outline"
            label={t('reassign.label')}
            onPress={openReassignment}
          />
          <MoveButton date={date} workOrders={selectedWorkOrders} onMoved={selection.clearIds} />
        </ActionBar>
      )}
    </WorkspaceScreen>
  );
}
