import { isPositiveAmount, subtractAmounts, sumAmounts } from '@truckside/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import EmptyState from '@components/molecules/EmptyState';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import ValueRow from '@components/molecules/ValueRow';
import { useFormatter } from '@context/FormatterContext';
import { useRecordsById } from '@hooks/useRecords';
import { sortByText } from '@utils/search';
import { joinDetails } from '@utils/text';
import PaycheckBreakdown from './PaycheckBreakdown';

function PaycheckPreview({ member, paycheck }) {
  const { t } = useTranslation('payroll');
  const { formatDecimal, formatMoney } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { hours, overtimeHours, net } = paycheck;
  return (
    <>
      <ListRow
        isCard
        title={member?.name}
        subtitle={joinDetails(
          t('common:formats.hours', { hours: formatDecimal(hours) }),
          isPositiveAmount(overtimeHours) && t('run.overtime', { hours: formatDecimal(overtimeHours) }),
          paycheck.entries.some(({ date }) => date < paycheck.periodStart) && t('run.lateHours'),
        )}
        trailing={<AppText isBold>{formatMoney(net)}</AppText>}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <PaycheckBreakdown paycheck={paycheck} />}
    </>
  );
}

export default function PayrollRunPreview({ paychecks }) {
  const { t } = useTranslation('payroll');
  const { formatMoney } = useFormatter();
  const membersById = useRecordsById('members');
  const sumField = (field) => sumAmounts(paychecks.map((paycheck) => paycheck[field]));
  if (paychecks.length === 0)
    return <EmptyState icon="cash-check" title={t('run.emptyTitle')} message={t('run.emptyMessage')} />;

  return (
    <>
      {sortByText(paychecks, ({ memberId }) => membersById.get(memberId)?.name).map((paycheck) => (
        <PaycheckPreview key={paycheck.memberId} member={membersById.get(paycheck.memberId)} paycheck={paycheck} />
      ))}
      <SectionCard>
        <ValueRow label={t('gross')} value={formatMoney(sumField('gross'))} />
        <ValueRow label={t('deductions.title')} value={formatMoney(subtractAmounts(0, sumField('deductions')))} />
        <ValueRow variant="title" color="text" label={t('run.totalNet')} value={formatMoney(sumField('net'))} />
      </SectionCard>
    </>
  );
}
