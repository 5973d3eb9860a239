import { isPositiveAmount } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AccessoryRow from '@components/atoms/AccessoryRow';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import { useFormatter } from '@context/FormatterContext';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import { maxFontScales, spacing } from '@themes/metrics';
import ReportChart from './ReportChart';

const TAX_FIELDS = ['taxInvoiced', 'taxCollected'];
const MIN_LABEL_WIDTH = 64;
const MIN_AMOUNTS_WIDTH = 160;

function TableRow({ cells: [label, ...amounts], ...textProps }) {
  const amountsStyle = useScaledFlexStyle(MIN_AMOUNTS_WIDTH);
  const amountCells = amounts.map((text, index) => (
    <AppText
      key={index}
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.control}
      variant="label"
      style={styles.amount}
      {...textProps}
    >
      {text}
    </AppText>
  ));
  return (
    <AccessoryRow accessible minWidth={MIN_LABEL_WIDTH} accessory={<Row style={amountsStyle}>{amountCells}</Row>}>
      <AppText variant="label" {...textProps}>
        {label}
      </AppText>
    </AccessoryRow>
  );
}

/** `fields` names the invoiced amount, then the collected one. Months that have neither are omitted. */
function MonthTable({ months, totals, fields }) {
  const { t } = useTranslation('reports');
  const { formatDateAs, formatMoney } = useFormatter();
  const formatAmounts = (row) => fields.map((field) => formatMoney(row[field]));
  const listedMonths = months.filter((row) => fields.some((field) => isPositiveAmount(row[field])));
  return (
    <>
      <TableRow color="secondaryText" cells={[t('revenue.month'), t('revenue.invoiced'), t('revenue.collected')]} />
      {listedMonths.map((row) => (
        <TableRow key={row.month} cells={[formatDateAs(row.month, 'MMM yyyy'), ...formatAmounts(row)]} />
      ))}
      <TableRow isBold cells={[t('revenue.total'), ...formatAmounts(totals)]} />
    </>
  );
}

export default function RevenueReport(report) {
  const { t } = useTranslation('reports');
  const { formatDateAs } = useFormatter();
  const series = [
    { yKey: 'invoiced', label: t('revenue.invoiced'), tone: 'primary' },
    { yKey: 'collected', label: t('revenue.collected'), tone: 'success' },
  ];
  return (
    <>
      <ReportChart rows={report.months} getLabel={({ month }) => formatDateAs(month, 'MMM')} series={series} />
      <MonthTable {...report} fields={['invoiced', 'collected']} />
      {TAX_FIELDS.some((field) => isPositiveAmount(report.totals[field])) && (
        <>
          <AppText role="heading" variant="heading" style={styles.heading}>
            {t('revenue.taxTitle')}
          </AppText>
          <MonthTable {...report} fields={TAX_FIELDS} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  heading: { marginTop: spacing.md },
});
