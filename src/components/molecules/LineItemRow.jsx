import { calculateLineAmount } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import { useFormatter } from '@context/FormatterContext';
import { joinDetails } from '@utils/text';
import IconLabel from './IconLabel';

/** A line of an estimate or invoice. `hasTax` tells whether its document has a tax rate. */
export default function LineItemRow({ line, hasTax }) {
  const { t } = useTranslation('financialDocs');
  const { formatDecimal, formatMoney } = useFormatter();
  const calculation = `${formatDecimal(line.qty)} × ${formatMoney(line.unitPrice)}`;
  return (
    <View>
      <AppText>{line.desc}</AppText>
      <Row gap="md">
        <Fill>
          <AppText variant="label" color="secondaryText">
            {joinDetails(calculation, hasTax && !line.taxable && t('lines.untaxed'))}
          </AppText>
        </Fill>
        <AppText isBold>{formatMoney(calculateLineAmount(line))}</AppText>
      </Row>
      {line.needsReview && (
        <IconLabel icon="alert-outline" variant="caption" color="warning" label={t('assistant:unchecked.label')} />
      )}
    </View>
  );
}
