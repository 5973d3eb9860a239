import { useNavigation } from '@react-navigation/native';
import { getDateInZone } from '@truckside/domain/dates';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@components/atoms/AppText';
import ClampedText from '@components/atoms/ClampedText';
import Row from '@components/atoms/Row';
import StatusBadge from '@components/atoms/StatusBadge';
import Touchable from '@components/atoms/Touchable';
import IconLabel from '@components/molecules/IconLabel';
import PendingLabel from '@components/molecules/PendingLabel';
import { WORK_ORDER_STATUS_STYLES } from '@constants/workOrderStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useCompany } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';
import SelectionCheckbox from './SelectionCheckbox';

export default function AssignmentRow({ workOrder, date, conflictType, selection }) {
  const { t } = useTranslation('dispatch');
  const navigation = useNavigation();
  const styles = useStyles(buildStyles);
  const { timeZone } = useCompany();
  const { formatSchedule, formatTimeRange } = useFormatter();
  const client = useRecord('clients', workOrder.clientId);
  const { id, title, address, start, end, status, isPending } = workOrder;
  const formatInterval = getDateInZone(start, timeZone) === date ? formatTimeRange : formatSchedule;

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable style={styles.content} onPress={() => navigation.navigate('WorkOrder', { workOrderId: id })}>
        <Row wraps>
          <AppText variant="label" color="secondaryText">
            {formatInterval(start, end)}
          </AppText>
          {status !== 'scheduled' && (
            <StatusBadge label={t(`workOrders:statuses.${status}`)} tone={WORK_ORDER_STATUS_STYLES[status].tone} />
          )}
        </Row>
        <ClampedText isBold>{title}</ClampedText>
        <ClampedText variant="label" color="secondaryText">
          {joinDetails(client?.name, address)}
        </ClampedText>
        {conflictType && (
          <IconLabel icon="alert-outline" color="warning" label={t(`conflicts.${conflictType}.label`)} />
        )}
        {isPending && <PendingLabel />}
      </Touchable>
      {isWorkOrderOpen(workOrder) && (
        <SelectionCheckbox label={joinDetails(title, client?.name)} ids={[id]} selection={selection} />
      )}
    </Row>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    row: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
    content: { flex: 1 },
  });
