import { canCompleteWorkOrder, isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListHeading from '@components/molecules/ListHeading';
import RecordList from '@components/organisms/RecordList';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useCurrentMember } from '@hooks/useMembership';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { useTodayInterval } from '@hooks/useTodayInterval';
import { findNextWorkOrder, selectDailySchedule } from '@repositories/dailySchedule';
import ArrivalTextButton from '@screens/App/Dispatch/ArrivalTextButton';
import ScheduleChangeLabel from '@screens/App/Dispatch/ScheduleChangeLabel';
import ScheduleChangesCard from '@screens/App/Dispatch/ScheduleChangesCard';
import { useScheduleChanges } from '@screens/App/Dispatch/useScheduleChanges';
import CompleteButton from '@screens/App/WorkOrders/CompleteButton';
import { spacing } from '@themes/metrics';
import ClockInButton from './ClockInButton';
import DailySummary from './DailySummary';
import { useDailyTimeEntries } from './useDailyTimeEntries';
import { usePhotoPrefetch } from './usePhotoPrefetch';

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
  const member = useCurrentMember();
  const today = useToday();
  const workOrders = useRecords('workOrders');
  const openTimeEntry = useOpenTimeEntry();
  const day = useTodayInterval();
  const schedule = useMemo(() => selectDailySchedule(workOrders, member.id, day), [workOrders, member.id, day]);
  const { isVisited } = useDailyTimeEntries(day);
  const nextWorkOrder = openTimeEntry ? undefined : findNextWorkOrder(schedule.today, isVisited);
  const { changes, acknowledgeChanges } = useScheduleChanges(day.start);
  usePhotoPrefetch(schedule);

  function renderButtons(workOrder) {
    const canClockIn = openTimeEntry?.workOrderId !== workOrder.id;
    const canComplete = workOrder.status === 'in_progress' && canCompleteWorkOrder(workOrder, member);
    if (!canClockIn && !canComplete) return null;
    return (
      <>
        {canClockIn && !isVisited(workOrder) && <ArrivalTextButton workOrder={workOrder} />}
        <View style={styles.buttons}>
          {canComplete && <CompleteButton workOrder={workOrder} accessibilityHint={workOrder.title} />}
          {canClockIn && <ClockInButton workOrder={workOrder} isSecondary={workOrder !== nextWorkOrder} />}
        </View>
      </>
    );
  }

  function renderRow({ item: { section, workOrder } }) {
    if (!workOrder) return <ListHeading>{t(`myDay.${section}`)}</ListHeading>;
    const change = changes.find(({ entry }) => entry.id === workOrder.id);
    return (
      <WorkOrderCard
        workOrder={workOrder}
        showsDate={section !== 'today' || workOrder.start < day.start}
        footer={section !== 'upcoming' && isWorkOrderOpen(workOrder) && renderButtons(workOrder)}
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

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
