import { useNavigation } from '@react-navigation/native';
import { isStaleTimeEntry } from '@truckside/domain/clock';
import { sumWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import ListRow from '@components/molecules/ListRow';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useFormatter } from '@context/FormatterContext';
import { useClockActions } from '@hooks/useClockActions';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useRecord } from '@hooks/useRecords';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import { findNextWorkOrder } from '@repositories/dailySchedule';
import ArrivalTextButton from '@screens/App/Dispatch/ArrivalTextButton';
import { spacing } from '@themes/metrics';
import { capitalizeFirstLetter } from '@utils/text';
import LocationPermissionNotice from './LocationPermissionNotice';
import RunningClockButtons from './RunningClockButtons';
import RunningClockCard from './RunningClockCard';
import TravelAndShopButtons from './TravelAndShopButtons';
import { useDailyTimeEntries } from './useDailyTimeEntries';

/** The top of My day: today's total, and the running clock with its buttons. `workOrders` are today's, in order. */
export default function DailySummary({ today, day, workOrders }) {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormatter();
  const now = useCurrentTime();
  const openTimeEntry = useOpenTimeEntry();
  const workOrder = useRecord('workOrders', openTimeEntry?.workOrderId);
  const { applyEntryAction } = useClockActions();
  const getTimeEntryTitle = useTimeEntryTitle();
  const { timeEntries: todaysEntries, isVisited } = useDailyTimeEntries(day);
  const nextWorkOrder = findNextWorkOrder(workOrders, isVisited, workOrder);

  function openRunningEntry() {
    if (workOrder) navigation.navigate('WorkOrder', { workOrderId: workOrder.id, screen: 'Clock' });
    else navigation.navigate('TimeEntry', { timeEntryId: openTimeEntry.id });
  }

  return (
    <View style={styles.summary}>
      <Row wraps style={styles.dateRow}>
        <AppText variant="title">{capitalizeFirstLetter(formatDate(today))}</AppText>
        {todaysEntries.length > 0 && (
          <AppText color="secondaryText">
            {t('myDay.worked', { duration: formatDuration(sumWorkedMilliseconds(todaysEntries, now)) })}
          </AppText>
        )}
      </Row>
      {openTimeEntry && isStaleTimeEntry(openTimeEntry, now) && (
        <NoticeBanner
          isInset
          icon="clock-alert-outline"
          message={t('myDay.staleEntry')}
          onPress={() => applyEntryAction(openTimeEntry, 'clock_out')}
        />
      )}
      {openTimeEntry && (
        <RunningClockCard timeEntry={openTimeEntry}>
          <Divider />
          <ListRow
            icon="clipboard-text-outline"
            title={getTimeEntryTitle(openTimeEntry)}
            subtitle={t('myDay.openClock')}
            onPress={openRunningEntry}
          />
          {openTimeEntry.entryType === 'travel' && workOrder && <ArrivalTextButton workOrder={workOrder} />}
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
