import { subtractAmounts } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import ValueRow from '@components/molecules/ValueRow';
import { useFormatter } from '@context/FormatterContext';

/** The earnings, deductions and year-to-date cards of a paycheck or its preview. */
export default function PaycheckBreakdown({ paycheck }) {
  const { t } = useTranslation('payroll');
  const { formatDecimal, formatMoney, formatRate } = useFormatter();

  function describeEarning({ type, reason, hours, rate }) {
    if (type === 'adjustment') return t('lines.adjustment', { reason });
    return t(`lines.${type}`, { hours: formatDecimal(hours), rate: formatRate(rate) });
  }

  return (
    <>
      <SectionCard title={t('paycheck.earnings')}>
        {paycheck.earningLines.map((line, index) => (
          <ValueRow key={index} label={describeEarning(line)} value={formatMoney(line.amount)} />
        ))}
        <ValueRow variant="heading" color="text" label={t('gross')} value={formatMoney(paycheck.gross)} />
        <Divider />
        <AppText role="heading" variant="heading">
          {t('deductions.title')}
        </AppText>
        {paycheck.deductionLines.map(({ name, type, value, amount }, index) => (
          <ValueRow
            key={index}
            label={type === 'percent' ? `${name}, ${formatDecimal(value)}%` : name}
            value={formatMoney(subtractAmounts(0, amount))}
          />
        ))}
        {paycheck.deductionLines.length === 0 && (
          <ValueRow label={t('none')} value={formatMoney(paycheck.deductions)} />
        )}
      </SectionCard>
      <SectionCard title={t('paycheck.yearToDate')}>
        <ValueRow label={t('gross')} value={formatMoney(paycheck.ytdGross)} />
        <ValueRow label={t('net')} value={formatMoney(paycheck.ytdNet)} />
      </SectionCard>
    </>
  );
}
