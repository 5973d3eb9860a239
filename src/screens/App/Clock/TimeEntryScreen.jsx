import { useNavigation } from '@react-navigation/native';
import { listClockEvents } from '@truckside/domain/timeEntries';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ActionBar from '@components/molecules/ActionBar';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import PhotoSection from '@components/organisms/PhotoSection';
import RecordScreen from '@components/organisms/RecordScreen';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useWorkspace } from '@context/SessionContext';
import { useIsAdmin } from '@hooks/useMembership';
import { useRefreshControl } from '@hooks/useRefreshControl';
import ClockEventsCard from './ClockEventsCard';
import CorrectionsCard from './CorrectionsCard';
import TimeEntryNoteCard from './TimeEntryNoteCard';
import TimeEntrySummaryCard from './TimeEntrySummaryCard';

function TimeEntryDetails({ timeEntry }) {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isOwnEntry = useWorkspace().memberId === timeEntry.memberId;
  const { id: timeEntryId, paycheckId } = timeEntry;
  const canCorrect = isAdmin && !paycheckId && !timeEntry.isUnderReview;
  const correctAction = {
    icon: 'pencil-outline',
    label: t('timesheets:form.correctTitle'),
    onPress: () => navigation.navigate('TimeEntryForm', { timeEntryId }),
  };
  const removeItem = {
    icon: 'delete-outline',
    label: t('timesheets:remove.title'),
    isDestructive: true,
    onPress: () => navigation.navigate('RemoveTimeEntry', { timeEntryId }),
  };

  const footer = canCorrect && !timeEntry.clockOut && (
    <ActionBar>
      <AppButton
        variant="outlined"
        icon="stop-circle-outline"
        label={t('timesheets:closeEntry')}
        onPress={() => navigation.navigate('TimeEntryForm', { timeEntryId, closesEntry: true })}
      />
    </ActionBar>
  );

  return (
    <WorkspaceScreen
      title={t('timeEntry')}
      actions={[canCorrect && correctAction]}
      menuItems={[canCorrect && removeItem]}
    >
      {paycheckId && (
        <NoticeBanner
          tone="success"
          icon="lock-outline"
          message={t('timesheets:locked')}
          onPress={() => navigation.navigate('Paycheck', { paycheckId })}
        />
      )}
      <ScrollContent refreshControl={useRefreshControl()} footer={footer}>
        <TimeEntrySummaryCard timeEntry={timeEntry} />
        <ClockEventsCard title={t('timesAndLocations')} events={listClockEvents(timeEntry)} />
        {isOwnEntry && <TimeEntryNoteCard timeEntry={timeEntry} />}
        {!isOwnEntry && timeEntry.note !== '' && (
          <SectionCard title={t('common:fields.note')}>
            <AppText selectable>{timeEntry.note}</AppText>
          </SectionCard>
        )}
        {!isOwnEntry && (
          <PhotoSection title={t('media:title')} target={{ ownerType: 'timeEntry', ownerId: timeEntry.id }} />
        )}
        {timeEntry.corrections.length > 0 && <CorrectionsCard corrections={timeEntry.corrections} />}
      </ScrollContent>
    </WorkspaceScreen>
  );
}

export default function TimeEntryScreen({ route }) {
  const { t } = useTranslation('clock');
  return (
    <RecordScreen entityName="timeEntries" path="/time-entries" id={route.params.timeEntryId} title={t('timeEntry')}>
      {(timeEntry) => <TimeEntryDetails timeEntry={timeEntry} />}
    </RecordScreen>
  );
}
