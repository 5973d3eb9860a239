import { getClockState } from '@truckside/domain/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import Row from '@components/atoms/Row';
import { useClockActions } from '@hooks/useClockActions';
import { useRecord } from '@hooks/useRecords';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import { minWidths } from '@themes/metrics';

export default function RunningClockButtons({ timeEntry }) {
  const { t } = useTranslation('clock');
  const { applyEntryAction, clockIn } = useClockActions();
  const workOrder = useRecord('workOrders', timeEntry.workOrderId);
  const buttonStyle = useScaledFlexStyle(minWidths.clockButton);

  const renderButton = (type, variant, icon) => (
    <AppButton
      isLarge
      variant={variant}
      icon={icon}
      label={t(`actions.${type}`)}
      style={buttonStyle}
      onPress={() => applyEntryAction(timeEntry, type)}
    />
  );

  return (
    <Row wraps gap="md">
      {timeEntry.entryType === 'travel' && workOrder && (
        <AppButton
          isLarge
          variant="success"
          icon="map-marker-check-outline"
          label={t('travel.arrive')}
          style={styles.arriveButton}
          onPress={() => clockIn(workOrder)}
        />
      )}
      {getClockState(timeEntry) === 'on_break'
        ? renderButton('end_break', 'success', 'play-circle-outline')
        : renderButton('start_break', 'outlined', 'coffee-outline')}
      {renderButton('clock_out', 'danger', 'stop-circle-outline')}
    </Row>
  );
}

const styles = StyleSheet.create({ arriveButton: { width: '100%' } });
