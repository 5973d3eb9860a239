import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';
import AssignmentRow from './AssignmentRow';
import SelectionCheckbox from './SelectionCheckbox';

export default function MemberScheduleCard({ member, workOrders, conflicts, isOff, selection }) {
  const { t } = useTranslation('dispatch');
  const { name, active } = member;
  const openIds = workOrders.filter(isWorkOrderOpen).map((workOrder) => workOrder.id);
  const subtitle = joinDetails(
    workOrders.length > 0 ? t('jobCount', { count: workOrders.length }) : t('noJobs'),
    isOff && t('conflicts.timeOff.label'),
    !active && t('team:statuses.inactive'),
  );

  return (
    <SectionCard style={styles.card}>
      <ListRow
        leading={<InitialsAvatar name={name} isHighlighted={workOrders.length > 0} />}
        title={name}
        subtitle={subtitle}
        trailing={
          openIds.length > 0 && (
            <SelectionCheckbox label={t('selectMember', { name })} ids={openIds} selection={selection} />
          )
        }
      />
      {workOrders.map((workOrder) => (
        <AssignmentRow
          key={workOrder.id}
          workOrder={workOrder}
          conflictType={conflicts.find((conflict) => conflict.workOrder === workOrder)?.type}
          selection={selection}
        />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: spacing.xs, paddingVertical: spacing.sm } });
