import { getDayInterval } from '@truckside/domain/dates';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ListHeading from '@components/molecules/ListHeading';
import RecordList from '@components/organisms/RecordList';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useWorkspace } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { selectDailySchedule } from '@repositories/workOrders';
import ArrivalTextButton from '@screens/App/Dispatch/ArrivalTextButton';
import ScheduleChangeLabel from '@screens/App/Dispatch/ScheduleChangeLabel';
import ScheduleChangesCard from '@screens/App/Dispatch/ScheduleChangesCard';
import { useScheduleChanges } from '@screens/App/Dispatch/useScheduleChanges';
import ClockInButton from './ClockInButton';
import DailySummary from './DailySummary';

const MAX_UPCOMING_COUNT = 5;

function buildRows({ today, unfinished, upcoming }) {
  const sections = Object.entries({ today, unfinished, upcoming: upcoming.slice(0, MAX_UPCOMING_COUNT) });
  return sections
    .filter(([, workOrders]) => workOrders.length > 0)
    .flatMap(([section, workOrders]) => [
      { id: section, section },
      ...workOrders.map((workOrder) => ({ id: workOrder.id, section, workOrder })),
    ]);
}

export default function DailyScheduleScreen() {
  const { t } = useTranslation('clock');
  const { memberId } = useWorkspace();
  const { timeZone } = useCompany();
  const today = useToday();
  const workOrders = useRecords('workOrders');
  const openTimeEntry = useOpenTimeEntry();
  const day = useMemo(() => getDayInterval(today, timeZone), [today, timeZone]);
  const schedule = useMemo(() => selectDailySchedule(workOrders, memberId, day), [workOrders, memberId, day]);
  const nextWorkOrder = openTimeEntry ? undefined : schedule.today.find(isWorkOrderOpen);
  const { changes, acknowledgeChanges } = useScheduleChanges(day.start);

  function renderRow({ item: { section, workOrder } }) {
    if (!workOrder) return <ListHeading>{t(`myDay.${section}`)}</ListHeading>;
    const canClockIn =
      section !== 'upcoming' && isWorkOrderOpen(workOrder) && openTimeEntry?.workOrderId !== workOrder.id;
    const change = changes.find(({ entry }) => entry.id === workOrder.id);
    const footer = canClockIn && (
      <>
        <ArrivalTextButton workOrder={workOrder} />
        <ClockInButton workOrder={workOrder} isSecondary={workOrder !== nextWorkOrder} />
      </>
    );
    return (
      <WorkOrderCard
        workOrder={workOrder}
        showsDate={section !== 'today' || workOrder.start < day.start}
        footer={footer}
      >
        {change && <ScheduleChangeLabel change={change} />}
      </WorkOrderCard>
    );
  }

  return (
    <WorkspaceScreen hidesClockStrip title={t('myDay.title')}>
      <RecordList
        data={buildRows(schedule)}
        ListHeaderComponent={
          <>
            <DailySummary today={today} day={day} workOrders={schedule.today} />
            {changes.length > 0 && <ScheduleChangesCard changes={changes} onAcknowledge={acknowledgeChanges} />}
          </>
        }
        renderItem={renderRow}
        emptyState={{ icon: 'weather-sunny', title: t('myDay.emptyTitle'), message: t('myDay.emptyMessage') }}
      />
    </WorkspaceScreen>
  );
}
