import { isOnCrew } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import ActionBar from '@components/molecules/ActionBar';
import EmptyState from '@components/molecules/EmptyState';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import ScrollContent from '@components/organisms/ScrollContent';
import { useWorkspace } from '@context/SessionContext';
import { useIsAdmin } from '@hooks/useMembership';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { useWorkOrderTimeEntries } from '@hooks/useWorkOrderTimeEntries';
import AddHoursButton from './AddHoursButton';
import ClockInButton from './ClockInButton';
import LocationPermissionNotice from './LocationPermissionNotice';
import RunningClockButtons from './RunningClockButtons';
import RunningClockCard from './RunningClockCard';
import ShiftCard from './ShiftCard';
import TimeEntriesCard from './TimeEntriesCard';
import TimeEntryNoteCard from './TimeEntryNoteCard';

export default function ClockTab({ workOrder }) {
  const { t } = useTranslation('clock');
  const { memberId } = useWorkspace();
  const isAdmin = useIsAdmin();
  const openTimeEntry = useOpenTimeEntry();
  const { timeEntries, olderRecords } = useWorkOrderTimeEntries(workOrder);
  const runningEntry = openTimeEntry?.workOrderId === workOrder.id ? openTimeEntry : undefined;
  const canClockIn = isOnCrew(workOrder, memberId) && workOrder.status !== 'cancelled';

  const footer = (runningEntry || canClockIn) && (
    <ActionBar>
      {runningEntry ? <RunningClockButtons timeEntry={runningEntry} /> : <ClockInButton workOrder={workOrder} />}
    </ActionBar>
  );

  return (
    <ScrollContent refreshControl={useRefreshControl()} footer={footer}>
      {runningEntry && <RunningClockCard timeEntry={runningEntry} />}
      {canClockIn && <LocationPermissionNotice />}
      {runningEntry && <ShiftCard timeEntry={runningEntry} />}
      {runningEntry && <TimeEntryNoteCard key={runningEntry.id} timeEntry={runningEntry} />}
      {timeEntries.some((timeEntry) => timeEntry !== runningEntry) && <TimeEntriesCard timeEntries={timeEntries} />}
      {timeEntries.length === 0 && !olderRecords?.hasMore && (
        <EmptyState
          icon="timer-outline"
          title={t('empty.title')}
          message={canClockIn ? t('empty.crew') : t('empty.office')}
        />
      )}
      {olderRecords && <OlderRecordsFooter {...olderRecords} />}
      {isAdmin && <AddHoursButton workOrder={workOrder} />}
    </ScrollContent>
  );
}
