import { useNavigation } from '@react-navigation/native';
import { countDaysBetween, getDateInZone } from '@truckside/domain/dates';
import { isOverdueInvoice, isUnpaidInvoice } from '@truckside/domain/financialDocs';
import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { useWorkspace } from '@context/SessionContext';
import { useApiResource } from '@hooks/useApiResource';
import { useCompany, useCurrentMember } from '@hooks/useMembership';
import { useRecords, useRecordsById, useRecordSelector } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { useUnscheduledEstimates } from '@hooks/useUnscheduledEstimates';
import { isUndelivered } from '@repositories/financialDocs';
import { countOpenTimeEntryReviews } from '@repositories/timeEntryReviews';
import { countUnansweredTimeOffRequests } from '@repositories/timeOff';
import { useListOpener } from './useListOpener';
import { useUninvoicedCutoff } from './useUninvoicedCutoff';

function useOpenEntryAlerts(openTimeEntries) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const membersById = useRecordsById('members');
  const { timeZone } = useCompany();
  const today = useToday();
  const countOpenDays = ({ clockIn }) => countDaysBetween(getDateInZone(clockIn, timeZone), today);
  return openTimeEntries
    .filter((timeEntry) => countOpenDays(timeEntry) > 0)
    .map((timeEntry) => ({
      id: timeEntry.id,
      icon: 'clock-alert-outline',
      label: t('alerts.openEntry', { count: countOpenDays(timeEntry) }),
      value: membersById.get(timeEntry.memberId)?.name,
      onPress: () => navigation.navigate('TimeEntry', { timeEntryId: timeEntry.id }),
    }));
}

/** Returns 0 until the server has answered, so that the dashboard opens offline. */
function useOlderUninvoicedCount() {
  const { api } = useWorkspace();
  const { olderListUrl } = useUninvoicedCutoff();
  return useApiResource(api, `${olderListUrl}&limit=1`).data?.totalCount ?? 0;
}

function useCountAlerts(workOrderViews) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const openList = useListOpener();
  const member = useCurrentMember();
  const today = useToday();
  const financialDocs = useRecords('financialDocs');
  const alerts = [
    {
      id: 'reviews',
      icon: 'timer-alert-outline',
      count: useRecordSelector(countOpenTimeEntryReviews),
      onPress: () => openList('TeamPayroll', 'reviews'),
    },
    {
      id: 'estimates',
      icon: 'clipboard-plus-outline',
      count: useUnscheduledEstimates().length,
      onPress: () => navigation.navigate('UnscheduledEstimates'),
    },
    {
      id: 'unfinished',
      icon: 'calendar-alert-outline',
      count: workOrderViews.unfinished.length,
      onPress: () => navigation.navigate('WorkOrderView', { viewName: 'unfinished' }),
    },
    {
      id: 'workOrders',
      icon: 'file-alert-outline',
      count: workOrderViews.uninvoiced.length,
      onPress: () => navigation.navigate('WorkOrderView', { viewName: 'uninvoiced' }),
    },
    {
      id: 'olderWorkOrders',
      icon: 'file-clock-outline',
      count: useOlderUninvoicedCount(),
      onPress: () => navigation.navigate('OlderUninvoiced'),
    },
    {
      id: 'drafts',
      icon: 'file-edit-outline',
      count: financialDocs.filter(({ type, status }) => type === 'invoice' && status === 'draft').length,
      onPress: () => openList('FinancialDocList', 'draftInvoices'),
    },
    {
      id: 'undelivered',
      icon: 'message-alert-outline',
      count: financialDocs.filter(isUnpaidInvoice).filter(isUndelivered).length,
      onPress: () => openList('FinancialDocList', 'unpaid'),
    },
    {
      id: 'invoices',
      icon: 'cash-clock',
      count: financialDocs.filter((financialDoc) => isOverdueInvoice(financialDoc, today)).length,
      onPress: () => openList('FinancialDocList', 'overdue'),
    },
    {
      id: 'timeOff',
      icon: 'beach',
      count: useRecordSelector((view) => countUnansweredTimeOffRequests(view, member)),
      onPress: () => openList('TimeOffList', 'pending'),
    },
  ];
  return alerts
    .filter(({ count }) => count > 0)
    .map(({ count, ...alert }) => ({
      ...alert,
      label: t(`alerts.${alert.id}`),
      value: t(`counts.${alert.id}`, { count }),
    }));
}

export default function AlertsCard({ openTimeEntries, workOrderViews }) {
  const { t } = useTranslation('dashboard');
  const dashboardAlerts = [...useOpenEntryAlerts(openTimeEntries), ...useCountAlerts(workOrderViews)];
  if (dashboardAlerts.length === 0) return null;
  return (
    <SectionCard title={t('alerts.title')}>
      {dashboardAlerts.map(({ id, ...rowProps }) => (
        <DetailRow key={id} {...rowProps} />
      ))}
    </SectionCard>
  );
}
