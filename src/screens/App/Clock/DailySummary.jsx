import { useNavigation } from '@react-navigation/native';
import { sumWorkedMilliseconds } from '@truckside/domain/hours';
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
import { spacing } from '@themes/metrics';
import LocationPermissionNotice from './LocationPermissionNotice';
import RunningClockButtons from './RunningClockButtons';
import RunningClockCard from './RunningClockCard';

/** The top of My day: today's total, and the running clock with its buttons. */
export default function DailySummary({ today, day }) {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const { memberId } = useWorkspace();
  const { formatDate, formatDuration } = useFormatter();
  const now = useCurrentTime();
  const openTimeEntry = useOpenTimeEntry();
  const workOrder = useRecord('workOrders', openTimeEntry?.workOrderId);
  const todaysEntries = useRecords('timeEntries').filter(
    (timeEntry) => timeEntry.memberId === memberId && timeEntry.clockIn >= day.start && timeEntry.clockIn < day.end,
  );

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
          {workOrder && (
            <ListRow
              icon="clipboard-text-outline"
              title={workOrder.title}
              subtitle={t('myDay.openClock')}
              onPress={() => navigation.navigate('WorkOrder', { workOrderId: workOrder.id, screen: 'Clock' })}
            />
          )}
          <RunningClockButtons timeEntry={openTimeEntry} />
        </RunningClockCard>
      )}
      <LocationPermissionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.xs },
  dateRow: { justifyContent: 'space-between' },
});
