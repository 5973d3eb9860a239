import { addDaysToDate } from '@truckside/domain/dates';
import { WORKING_SET_DAYS } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { useToday } from '@hooks/useToday';
import { spacing } from '@themes/metrics';

/** Fetches the events and time off of `days` when they reach past the working set, and says when it cannot. */
export default function OlderItemsLoader({ days }) {
  const { t } = useTranslation('calendar');
  const { isOffline } = useSyncStatus();
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  const isPastWorkingSet = firstDay.date <= addDaysToDate(useToday(), -WORKING_SET_DAYS);
  const options = { loadsAllPages: true, loadsAutomatically: isPastWorkingSet && !isOffline };

  const sources = [
    useOlderRecords({
      ...options,
      entityName: 'calendarEvents',
      path: '/calendar-events',
      params: { endsAfter: firstDay.start, startsBefore: lastDay.end },
    }),
    useOlderRecords({
      ...options,
      entityName: 'timeOffRequests',
      path: '/time-off-requests',
      params: { status: 'approved', firstDate: firstDay.date, lastDate: lastDay.date },
    }),
  ];

  if (isPastWorkingSet && isOffline && sources.some((source) => source.hasMore)) {
    return <NoticeBanner tone="neutral" icon="history" message={t('older.offline')} />;
  }
  if (sources.some((source) => source.error)) {
    const retryLoading = () => sources.forEach((source) => source.loadMore());
    return <NoticeBanner icon="refresh" message={t('older.failed')} onPress={retryLoading} />;
  }
  return (
    <View style={styles.progress}>
      {sources.some((source) => source.isLoading) && <ProgressBar indeterminate aria-label={t('common:loading')} />}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { height: spacing.xs } });
