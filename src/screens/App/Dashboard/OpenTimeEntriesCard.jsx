import { useNavigation } from '@react-navigation/native';
import { getClockState } from '@truckside/domain/clock';
import { getWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useRecordsById } from '@hooks/useRecords';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import { joinDetails } from '@utils/text';

export default function OpenTimeEntriesCard({ timeEntries }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const membersById = useRecordsById('members');
  const getTimeEntryTitle = useTimeEntryTitle();
  const now = useCurrentTime();

  function renderTimeEntry(timeEntry) {
    const { name } = membersById.get(timeEntry.memberId);
    const isOnBreak = getClockState(timeEntry) === 'on_break';
    return (
      <ListRow
        key={timeEntry.id}
        leading={<InitialsAvatar isHighlighted={!isOnBreak} name={name} />}
        title={name}
        subtitle={joinDetails(isOnBreak && t('clock:states.on_break'), getTimeEntryTitle(timeEntry))}
        trailing={<AppText variant="label">{formatDuration(getWorkedMilliseconds(timeEntry, now))}</AppText>}
        onPress={() => navigation.navigate('TimeEntry', { timeEntryId: timeEntry.id })}
      />
    );
  }

  return <SectionCard title={t('onClockTitle')}>{timeEntries.map(renderTimeEntry)}</SectionCard>;
}
