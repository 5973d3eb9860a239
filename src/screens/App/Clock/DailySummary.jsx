import { useNavigation } from '@react-navigation/native';
import { sumWorkedMilliseconds } from '@truckside/domain/hours';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import ListRow from '@components/molecules/ListRow';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useRecord, useRecords } from '@hooks/useRecords';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import { spacing } from '@themes/metrics';
import LocationPermissionNotice from './LocationPermissionNotice';
import RunningClockButtons from './RunningClockButtons';
import RunningClockCard from './RunningClockCard';
import TravelAndShopButtons from './TravelAndShopButtons';

/** The top of My day: today's total, and the running clock with its buttons. `workOrders` are today's, in order. */
export default function DailySummary({ today, day, workOrders }) {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const { memberId } = useWorkspace();
  const { formatDate, formatDuration } = useFormatter();
  const now = useCurrentTime();
  const openTimeEntry = useOpenTimeEntry();
  const workOrder = useRecord('workOrders', openTimeEntry?.workOrderId);
  const getTimeEntryTitle = useTimeEntryTitle();
  const todaysEntries = useRecords('timeEntries').filter(
    (timeEntry) => timeEntry.memberId === memberId && timeEntry.clockIn >= day.start && timeEntry.clockIn < day.end,
  );
  const isVisited = ({ id }) =>
    id === workOrder?.id ||
    todaysEntries.some(({ entryType, workOrderId }) => entryType === 'job' && workOrderId === id);
  const remainingWorkOrders = workOrders.filter((candidate) => isWorkOrderOpen(candidate) && !isVisited(candidate));
  // A job that was skipped earlier in the day comes last.
  const nextWorkOrder =
    remainingWorkOrders.find(({ start }) => !workOrder || start >= workOrder.start) ?? remainingWorkOrders[0];

  function openRunningEntry() {
    if (workOrder) navigation.navigate('WorkOrder', { workOrderId: workOrder.id, screen: 'Clock' });
    else navigation.navigate('TimeEntry', { timeEntryId: openTimeEntry.id });
  }

  return (
    <View style={styles.summary}>
      <Row wraps style={styles.dateRow}>
        <AppText variant="title">{formatDate(today)}</AppText>
        {todaysEntries.length > 0 && (
          <AppText color="secondaryText">
            {t('myDay.worked', { duration: formatDuration(sumWorkedMilliseconds(todaysEntries, now)) })}
          </AppText>
        )}
      </Row>
      {openTimeEntry && (
        <RunningClockCard timeEntry={openTimeEntry}>
          <Divider />
          <ListRow
            icon="clipboard-text-outline"
            title={getTimeEntryTitle(openTimeEntry)}
            subtitle={t('myDay.openClock')}
            onPress={openRunningEntry}
          />
          <RunningClockButtons timeEntry={openTimeEntry} />
        </RunningClockCard>
      )}
      <TravelAndShopButtons openTimeEntry={openTimeEntry} nextWorkOrder={nextWorkOrder} />
      <LocationPermissionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.xs },
  dateRow: { justifyContent: 'space-between' },
});
