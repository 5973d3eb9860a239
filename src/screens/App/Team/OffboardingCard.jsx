import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useRecords } from '@hooks/useRecords';
import { selectOpenWorkOrders } from '@repositories/workOrders';

// A weekly route leaves hundreds of open visits.
const MAX_LISTED_COUNT = 5;

/** Lists what a deactivated member left open: their running time entry and their unfinished work orders. */
export default function OffboardingCard({ member }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { formatDateTime, formatInstantDate } = useFormatter();
  const openTimeEntry = useOpenTimeEntry(member.id);
  const workOrders = selectOpenWorkOrders(useRecords('workOrders'), member.id);
  if (!openTimeEntry && workOrders.length === 0) return null;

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
      {workOrders.length > 0 && (
        <AppButton
          variant="outlined"
          label={t('dispatch:reassign.title', { count: workOrders.length })}
          onPress={openReassignment}
        />
      )}
    </SectionCard>
  );
}
