import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import { useStyles } from '@hooks/useStyles';
import { useToday } from '@hooks/useToday';
import { spacing } from '@themes/metrics';

export default function DispatchToolbar({ date, openWorkOrders, selection, onSelectDate }) {
  const { t } = useTranslation('dispatch');
  const styles = useStyles(buildStyles);
  const dateLabel = date === useToday() ? t('common:today') : t('calendar:periods.day.label');
  const openIds = openWorkOrders.map((workOrder) => workOrder.id);

  return (
    <Row style={styles.toolbar}>
      <Fill>
        <DateOrTimePicker mode="date" label={dateLabel} value={date} onChange={onSelectDate} />
      </Fill>
      <AppButton
        variant="text"
        label={selection.hasAllIds(openIds) ? t('selectNone') : t('selectAll')}
        disabled={openIds.length === 0}
        onPress={() => selection.toggleIds(openIds)}
      />
    </Row>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    toolbar: {
      alignItems: 'flex-end',
      padding: spacing.sm,
      paddingLeft: spacing.lg,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
