import { useNavigation } from '@react-navigation/native';
import { isOverdueInvoice, isUnpaidInvoice, sumUnpaidBalances } from '@truckside/domain/financialDocs';
import { convertToHours, sumWorkedMilliseconds } from '@truckside/domain/hours';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { DATE_LOCALES } from '@i18n/formatter';
import { useTimesheetWeek } from '@screens/App/Timesheets/useTimesheetWeek';
import { spacing } from '@themes/metrics';
import DashboardTile from './DashboardTile';
import { useListOpener } from './useListOpener';

function WorkOrdersTile({ workOrders }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const inProgressCount = workOrders.filter(({ status }) => status === 'in_progress').length;
  return (
    <DashboardTile
      color="workOrders"
      icon="clipboard-text-outline"
      value={workOrders.length}
      label={t('views.today.title')}
      detail={t('tiles.inProgress', { inProgressCount })}
      onPress={() => navigation.navigate('WorkOrderView', { viewName: 'today' })}
    />
  );
}

function RequestsTile() {
  const { t, i18n } = useTranslation('dashboard');
  const openList = useListOpener();
  const now = useCurrentTime();
  const newRequests = useRecords('requests').filter(({ status }) => status === 'new');
  const [oldestInstant] = newRequests.map((request) => request.createdAt).sort();
  const age = oldestInstant && formatDistanceStrict(oldestInstant, now, { locale: DATE_LOCALES[i18n.language] });
  return (
    <DashboardTile
      color="requests"
      icon="inbox-arrow-down"
      value={newRequests.length}
      label={t('tiles.newRequests')}
      detail={age ? t('tiles.oldestRequest', { age }) : t('tiles.noRequests')}
      onPress={() => openList('RequestList', 'new')}
    />
  );
}

function InvoicesTile() {
  const { t } = useTranslation('dashboard');
  const openList = useListOpener();
  const { formatRoundedMoney } = useFormatter();
  const today = useToday();
  const invoices = useRecords('financialDocs').filter(isUnpaidInvoice);
  const overdueCount = invoices.filter((invoice) => isOverdueInvoice(invoice, today)).length;
  return (
    <DashboardTile
      color="invoices"
      icon="cash-clock"
      value={formatRoundedMoney(sumUnpaidBalances(invoices))}
      label={t('tiles.unpaidInvoices')}
      detail={t('tiles.openInvoices', { openCount: invoices.length, count: overdueCount })}
      onPress={() => openList('FinancialDocList', 'unpaid')}
    />
  );
}

function HoursTile({ onClockCount }) {
  const { t } = useTranslation('dashboard');
  const openList = useListOpener();
  const { formatDecimal } = useFormatter();
  const milliseconds = sumWorkedMilliseconds(useTimesheetWeek().timeEntries, useCurrentTime());
  return (
    <DashboardTile
      color="hours"
      icon="timer-outline"
      value={formatDecimal(convertToHours(milliseconds))}
      label={t('tiles.weekHours')}
      detail={t('tiles.onClock', { onClockCount })}
      onPress={() => openList('TeamPayroll', 'timesheets')}
    />
  );
}

export default function DashboardTiles({ todayWorkOrders, onClockCount }) {
  return (
    <View style={styles.grid}>
      <WorkOrdersTile workOrders={todayWorkOrders} />
      <RequestsTile />
      <InvoicesTile />
      <HoursTile onClockCount={onClockCount} />
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
