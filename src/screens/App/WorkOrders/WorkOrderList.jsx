import { useNavigation } from '@react-navigation/native';
import { getDateInZone } from '@truckside/domain/dates';
import { isOnCrew, isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Fill from '@components/atoms/Fill';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import DayHeading from '@components/molecules/DayHeading';
import RecordList from '@components/organisms/RecordList';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import { WORK_ORDER_STATUS_STYLES } from '@constants/workOrderStatuses';
import { useCompany, useIsAdmin } from '@hooks/useMembership';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { searchWorkOrders, sortWorkOrders } from '@repositories/workOrders';
import { spacing } from '@themes/metrics';

/** One status's work orders by day: open ones soonest first, closed ones latest first. */
export default function WorkOrderList({ status, query, memberId }) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { timeZone } = useCompany();
  const isClosedStatus = !isWorkOrderOpen({ status });

  const allWorkOrders = useRecords('workOrders');
  const sortedWorkOrders = useMemo(() => {
    const isListed = (workOrder) => workOrder.status === status && (!memberId || isOnCrew(workOrder, memberId));
    return sortWorkOrders(allWorkOrders.filter(isListed), { isDescending: isClosedStatus });
  }, [allWorkOrders, status, memberId, isClosedStatus]);
  const workOrders = searchWorkOrders(sortedWorkOrders, query, useRecordsById('clients'));

  const olderRecords = useOlderRecords({
    entityName: 'workOrders',
    path: '/work-orders',
    params: { status, memberId, query: query || undefined },
    loadsAutomatically: isClosedStatus && query !== '',
  });

  function renderWorkOrder({ item, index }) {
    const date = getDateInZone(item.start, timeZone);
    const isFirstOfDay = index === 0 || getDateInZone(workOrders[index - 1].start, timeZone) !== date;
    return (
      <View style={styles.item}>
        {isFirstOfDay && <DayHeading date={date} />}
        <WorkOrderCard workOrder={item} />
      </View>
    );
  }

  const openForm = () => navigation.navigate('WorkOrderForm');
  const emptyState = {
    icon: WORK_ORDER_STATUS_STYLES[status].icon,
    title: t(`empty.${status}.title`),
    message: t(`empty.${status}.message`),
    action: isAdmin && status === 'scheduled' ? { label: t('empty.action'), onPress: openForm } : undefined,
  };

  return (
    <Fill>
      <RecordList
        data={workOrders}
        query={query}
        emptyState={emptyState}
        olderRecords={isClosedStatus ? olderRecords : undefined}
        renderItem={renderWorkOrder}
      />
      {isAdmin && <FloatingAddButton label={t('new')} onPress={openForm} />}
    </Fill>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
