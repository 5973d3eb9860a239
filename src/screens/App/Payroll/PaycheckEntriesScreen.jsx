import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '@components/molecules/ListRow';
import RecordList from '@components/organisms/RecordList';
import RecordScreen from '@components/organisms/RecordScreen';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import { joinDetails } from '@utils/text';

function PaycheckEntryRow({ entry: { timeEntryId, date, hourlyRate, workedMilliseconds, paidBreakMilliseconds } }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const { formatDate, formatDuration, formatMoney } = useFormatter();
  const getTimeEntryTitle = useTimeEntryTitle();
  const timeEntry = useRecord('timeEntries', timeEntryId);
  return (
    <ListRow
      isCard
      title={joinDetails(formatDate(date), timeEntry && getTimeEntryTitle(timeEntry))}
      subtitle={joinDetails(
        formatDuration(workedMilliseconds),
        paidBreakMilliseconds > 0 && t('paycheck.paidBreak', { duration: formatDuration(paidBreakMilliseconds) }),
        t('team:perHour', { rate: formatMoney(hourlyRate) }),
      )}
      onPress={() => navigation.navigate('TimeEntry', { timeEntryId })}
    />
  );
}

export default function PaycheckEntriesScreen({ route }) {
  const { t } = useTranslation('payroll');
  return (
    <RecordScreen entityName="paychecks" path="/paychecks" id={route.params.paycheckId} title={t('paycheck.entries')}>
      {(paycheck) => (
        <WorkspaceScreen title={t('paycheck.entries')}>
          <RecordList
            data={paycheck.entries}
            keyExtractor={(entry) => entry.timeEntryId}
            renderItem={({ item }) => <PaycheckEntryRow entry={item} />}
          />
        </WorkspaceScreen>
      )}
    </RecordScreen>
  );
}
