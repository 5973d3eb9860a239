import { useNavigation } from '@react-navigation/native';
import { groupByKey } from '@truckside/domain/collections';
import { sumAmounts } from '@truckside/domain/money';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import StatusBadge from '@components/atoms/StatusBadge';
import ActionBar from '@components/molecules/ActionBar';
import ListHeading from '@components/molecules/ListHeading';
import ListRow from '@components/molecules/ListRow';
import RecordList from '@components/organisms/RecordList';
import { useFormatter } from '@context/FormatterContext';
import { useIsAdmin } from '@hooks/useMembership';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { selectIssuedPaychecks } from '@repositories/payroll';
import { sortByKey } from '@utils/collections';
import { sortByText } from '@utils/search';
import { joinDetails } from '@utils/text';

function buildRows(paychecks, membersById) {
  const paychecksByName = sortByText(paychecks, (paycheck) => membersById.get(paycheck.memberId)?.name);
  const sortedPaychecks = sortByKey(paychecksByName, (paycheck) => paycheck.payDate, { isDescending: true });
  return [...groupByKey(sortedPaychecks, (paycheck) => paycheck.payDate)].flatMap(([payDate, datePaychecks]) => [
    { id: payDate, payDate, totalNet: sumAmounts(selectIssuedPaychecks(datePaychecks).map(({ net }) => net)) },
    ...datePaychecks.map((paycheck) => ({ id: paycheck.id, paycheck })),
  ]);
}

export default function PaycheckList() {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { formatDate, formatDecimal, formatMoney, formatPeriod } = useFormatter();
  const membersById = useRecordsById('members');
  const olderRecords = useOlderRecords({ entityName: 'paychecks', path: '/paychecks' });

  function renderRow({ item: { paycheck, payDate, totalNet } }) {
    if (!paycheck) {
      const heading = t('paycheck.paidOn', { date: formatDate(payDate) });
      return <ListHeading>{joinDetails(heading, isAdmin && formatMoney(totalNet))}</ListHeading>;
    }
    const isVoid = paycheck.status === 'void';
    const periodText = formatPeriod(paycheck.periodStart, paycheck.periodEnd);
    const hoursText = t('common:formats.hours', { hours: formatDecimal(paycheck.hours) });
    return (
      <ListRow
        isCard
        title={isAdmin ? membersById.get(paycheck.memberId)?.name : periodText}
        subtitle={isAdmin ? periodText : hoursText}
        trailing={
          isVoid ? <StatusBadge label={t('void.status')} /> : <AppText isBold>{formatMoney(paycheck.net)}</AppText>
        }
        onPress={() => navigation.navigate('Paycheck', { paycheckId: paycheck.id })}
      />
    );
  }

  return (
    <Fill>
      <RecordList
        data={buildRows(useRecords('paychecks'), membersById)}
        olderRecords={olderRecords}
        emptyState={{
          icon: 'cash-multiple',
          title: t('empty.title'),
          message: isAdmin ? t('empty.admin') : t('empty.employee'),
        }}
        renderItem={renderRow}
      />
      {isAdmin && (
        <ActionBar>
          <AppButton icon="cash-fast" label={t('run.title')} onPress={() => navigation.navigate('PayrollRun')} />
        </ActionBar>
      )}
    </Fill>
  );
}
