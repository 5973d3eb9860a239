import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '@components/molecules/ListRow';
import RecordList from '@components/organisms/RecordList';
import { useFormatter } from '@context/FormatterContext';
import { usePayProfile } from '@hooks/usePayProfile';
import { useRecords } from '@hooks/useRecords';
import { sortMembers } from '@repositories/members';
import MemberStatusBadge from '@screens/App/Team/MemberStatusBadge';
import { sortByKey } from '@utils/collections';
import { joinDetails } from '@utils/text';

function PayProfileRow({ member }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { currentRate, deductions } = usePayProfile(member.id);
  return (
    <ListRow
      isCard
      title={member.name}
      subtitle={joinDetails(
        currentRate ? t('team:perHour', { rate: formatMoney(currentRate) }) : t('rates.none'),
        deductions.length > 0 && t('deductions.count', { count: deductions.length }),
      )}
      trailing={!member.active && <MemberStatusBadge member={member} />}
      onPress={() => navigation.navigate('PayProfile', { memberId: member.id })}
    />
  );
}

export default function PayProfileList() {
  const members = sortByKey(sortMembers(useRecords('members')), (member) => Number(!member.active));
  return <RecordList data={members} renderItem={({ item }) => <PayProfileRow member={item} />} />;
}
