import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import Row from '@components/atoms/Row';
import { useClockActions } from '@hooks/useClockActions';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import { minWidths } from '@themes/metrics';

/** Starts travel to `nextWorkOrder`, if there is one, or shop time. Either one ends `openTimeEntry`. */
export default function TravelAndShopButtons({ openTimeEntry, nextWorkOrder }) {
  const { t } = useTranslation('clock');
  const { clockIn } = useClockActions();
  const buttonStyle = useScaledFlexStyle(minWidths.clockButton);
  return (
    <Row wraps gap="md" style={styles.row}>
      {nextWorkOrder && openTimeEntry?.entryType !== 'travel' && (
        <AppButton
          variant={openTimeEntry ? 'primary' : 'outlined'}
          icon="truck-outline"
          label={openTimeEntry ? t('travel.nextJob') : t('travel.start')}
          accessibilityHint={nextWorkOrder.title}
          style={buttonStyle}
          onPress={() => clockIn(nextWorkOrder, 'travel')}
        />
      )}
      {openTimeEntry?.entryType !== 'shop' && (
        <AppButton
          variant="outlined"
          icon="warehouse"
          label={t('entryTypes.shop')}
          style={buttonStyle}
          onPress={() => clockIn(undefined, 'shop')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
