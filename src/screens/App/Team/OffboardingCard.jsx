import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { selectMemberSeries } from '@repositories/dispatch';
import { selectOpenWorkOrders } from '@repositories/workOrders';

// A weekly route leaves hundreds of open visits.
const MAX_LISTED_COUNT = 5;

/** Lists what a deactivated member left open: their running time entry, unfinished work orders and series. */
export default function OffboardingCard({ member }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { formatDateTime, formatInstantDate } = useFormatter();
  const openTimeEntry = useOpenTimeEntry(member.id);
  const workOrders = selectOpenWorkOrders(useRecords('workOrders'), member.id);
  const seriesCount = selectMemberSeries(useRecords('workOrderSeries'), member.id, useToday()).length;
  const hasAssignments = workOrders.length > 0 || seriesCount > 0;
  if (!openTimeEntry && !hasAssignments) return null;

  function openReassignment() {
    const workOrderIds = workOrders.map((workOrder) => workOrder.id);
    navigation.navigate('ReassignmentForm', { workOrderIds, inactiveMemberId: member.id });
  }

  return (
    <SectionCard title={t('offboarding.title')}>
      <AppText color="secondaryText">{t('offboarding.message', { name: member.name })}</AppText>
      {openTimeEntry && (
        <DetailRow
          icon="clock-alert-outline"
          label={t('offboarding.clockedInSince', { time: formatDateTime(openTimeEntry.clockIn) })}
          value={t('timesheets:closeEntry')}
          onPress={() => navigation.navigate('TimeEntryForm', { timeEntryId: openTimeEntry.id, closesEntry: true })}
        />
      )}
      {workOrders.slice(0, MAX_LISTED_COUNT).map((workOrder) => (
        <DetailRow
          key={workOrder.id}
          icon="account-switch-outline"
          label={t('offboarding.reassign', { date: formatInstantDate(workOrder.start) })}
          value={workOrder.title}
          onPress={() => navigation.navigate('WorkOrderForm', { workOrderId: workOrder.id })}
        />
      ))}
      {seriesCount > 0 && (
        <DetailRow
          icon="repeat"
          label={t('dispatch:reassign.label')}
          value={t('series:count', { count: seriesCount })}
          onPress={openReassignment}
        />
      )}
      {hasAssignments && (
        <AppButton
          variant="outlined"
          label={t('dispatch:reassign.title', { count: workOrders.length })}
          onPress={openReassignment}
        />
      )}
    </SectionCard>
  );
}
