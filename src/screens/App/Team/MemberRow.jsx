import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@truckside/domain/members';
import { useTranslation } from 'react-i18next';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import Row from '@components/atoms/Row';
import ListRow from '@components/molecules/ListRow';
import { useFormatter } from '@context/FormatterContext';
import { usePayProfile } from '@hooks/usePayProfile';
import { joinDetails } from '@utils/text';
import MemberStatusBadge from './MemberStatusBadge';

export default function MemberRow({ member }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { currentRate } = usePayProfile(member.id);
  return (
    <ListRow
      leading={<InitialsAvatar isLarge name={member.name} isHighlighted={isAdmin(member)} />}
      title={member.name}
      subtitle={joinDetails(t(`roles.${member.role}`), currentRate && t('perHour', { rate: formatMoney(currentRate) }))}
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
    >
      {member.inviteExpiresAt && (
        <Row>
          <MemberStatusBadge member={member} />
        </Row>
      )}
    </ListRow>
  );
}
