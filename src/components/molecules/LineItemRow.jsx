import { calculateLineAmount } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AccessoryRow from '@components/atoms/AccessoryRow';
import AppText from '@components/atoms/AppText';
import { useFormatter } from '@context/FormatterContext';
import { minWidths } from '@themes/metrics';
import { joinDetails } from '@utils/text';
import IconLabel from './IconLabel';

/** A line of an estimate or invoice. `hasTax` tells whether its document has a tax rate. */
export default function LineItemRow({ line, hasTax }) {
  const { t } = useTranslation('financialDocs');
  const { formatDecimal, formatMoney } = useFormatter();
  const calculation = `${formatDecimal(line.qty)} × ${formatMoney(line.unitPrice)}`;
  const amount = <AppText isBold>{formatMoney(calculateLineAmount(line))}</AppText>;
  return (
    <View>
      <AppText>{line.desc}</AppText>
      <AccessoryRow minWidth={minWidths.rowDetail} accessory={amount} style={styles.amountRow}>
        <AppText variant="label" color="secondaryText">
          {joinDetails(calculation, hasTax && !line.taxable && t('lines.untaxed'))}
        </AppText>
      </AccessoryRow>
      {line.needsReview && (
        <IconLabel icon="alert-outline" variant="caption" color="warning" label={t('assistant:unchecked.label')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ amountRow: { justifyContent: 'flex-end' } });
