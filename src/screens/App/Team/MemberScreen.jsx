import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import LoadState from '@components/molecules/LoadState';
import SectionCard from '@components/molecules/SectionCard';
import PhoneRow from '@components/organisms/PhoneRow';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { usePayProfile } from '@hooks/usePayProfile';
import { useRecord } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { canEditMember } from '@repositories/members';
import InviteCard from './InviteCard';
import MemberAccessCard from './MemberAccessCard';
import MemberStatusBadge from './MemberStatusBadge';
import OffboardingCard from './OffboardingCard';

export default function MemberScreen({ navigation, route }) {
  const { t } = useTranslation('team');
  const { formatMoney } = useFormatter();
  const workspace = useWorkspace();
  const refreshControl = useRefreshControl();
  const { memberId } = route.params;
  const member = useRecord('members', memberId);
  const { currentRate } = usePayProfile(memberId);

  if (!member) {
    return (
      <WorkspaceScreen title={t('team')}>
        <LoadState />
      </WorkspaceScreen>
    );
  }

  const isSelf = member.id === workspace.memberId;
  const isOwner = member.role === 'owner';
  const editAction = {
    icon: 'pencil-outline',
    label: t('edit'),
    onPress: () => navigation.navigate('MemberForm', { memberId }),
  };

  return (
    <WorkspaceScreen title={member.name} actions={[canEditMember(member, workspace.memberId) && editAction]}>
      <ScrollContent refreshControl={refreshControl}>
        {!member.active && <OffboardingCard member={member} />}
        {!member.userId && <InviteCard member={member} />}
        <SectionCard title={member.name} accessory={<MemberStatusBadge member={member} />}>
          <DetailRow icon="badge-account-outline" label={t('role')} value={t(`roles.${member.role}`)} />
          <PhoneRow phone={member.phone} />
          <DetailRow
            icon="cash"
            label={t('hourlyRate')}
            value={currentRate ? formatMoney(currentRate) : t('noRate')}
            onPress={() => navigation.navigate('PayProfile', { memberId })}
          />
        </SectionCard>
        {member.userId && !isOwner && !isSelf && <MemberAccessCard member={member} />}
      </ScrollContent>
    </WorkspaceScreen>
  );
}
