import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import Row from '@components/atoms/Row';
import SectionCard from '@components/molecules/SectionCard';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';
import AssignmentRow from './AssignmentRow';
import SelectionCheckbox from './SelectionCheckbox';

export default function MemberScheduleCard({ member, date, workOrders, conflicts, isOff, selection }) {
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
      <Row gap="md">
        <InitialsAvatar name={name} isHighlighted={workOrders.length > 0} />
        <Fill>
          <AppText role="heading" variant="heading" color="primary">
            {name}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {subtitle}
          </AppText>
        </Fill>
        {openIds.length > 0 && (
          <SelectionCheckbox label={t('selectMember', { name })} ids={openIds} selection={selection} />
        )}
      </Row>
      {workOrders.map((workOrder) => (
        <AssignmentRow
          key={workOrder.id}
          workOrder={workOrder}
          date={date}
          conflictType={conflicts.find((conflict) => conflict.workOrder === workOrder)?.type}
          selection={selection}
        />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
