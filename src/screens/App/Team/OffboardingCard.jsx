import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useRecords } from '@hooks/useRecords';
import { selectOpenWorkOrders } from '@repositories/workOrders';

/** Lists what a deactivated member left open: their running time entry and their unfinished work orders. */
export default function OffboardingCard({ member }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { formatDateTime, formatInstantDate } = useFormatter();
  const openTimeEntry = useOpenTimeEntry(member.id);
  const workOrders = selectOpenWorkOrders(useRecords('workOrders'), member.id);
  if (!openTimeEntry && workOrders.length === 0) return null;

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
      {workOrders.map((workOrder) => (
        <DetailRow
          key={workOrder.id}
          icon="account-switch-outline"
          label={t('offboarding.reassign', { date: formatInstantDate(workOrder.start) })}
          value={workOrder.title}
          onPress={() => navigation.navigate('WorkOrderForm', { workOrderId: workOrder.id })}
        />
      ))}
    </SectionCard>
  );
}
