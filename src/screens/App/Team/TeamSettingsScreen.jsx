import { countOccupiedSeats } from '@truckside/domain/members';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ActionBar from '@components/molecules/ActionBar';
import SectionCard from '@components/molecules/SectionCard';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useCompany } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { sortMembers } from '@repositories/members';
import CompanySettingsCard from './CompanySettingsCard';
import MemberRow from './MemberRow';
import { useSeatLimitPrompt } from './useSeatLimitPrompt';

export default function TeamSettingsScreen({ navigation }) {
  const { t } = useTranslation('team');
  const { seatLimit } = useCompany();
  const { showSeatLimitPrompt } = useSeatLimitPrompt();
  const members = sortMembers(useRecords('members'));
  const seatCount = countOccupiedSeats(members, useCurrentTime());
  const activeMembers = members.filter((member) => member.active);
  const inactiveMembers = members.filter((member) => !member.active);

  const startInvite = () => (seatCount < seatLimit ? navigation.navigate('MemberForm') : showSeatLimitPrompt());
  const renderMember = (member) => <MemberRow key={member.id} member={member} />;
  const footer = (
    <ActionBar>
      <AppButton icon="account-plus-outline" label={t('invite.title')} onPress={startInvite} />
    </ActionBar>
  );

  return (
    <WorkspaceScreen title={t('title')}>
      <ScrollContent refreshControl={useRefreshControl()} footer={footer}>
        <CompanySettingsCard />
        <SectionCard
          title={t('team')}
          accessory={
            <AppText variant="label" color="secondaryText">
              {t('seats', { seatCount, seatLimit })}
            </AppText>
          }
        >
          {activeMembers.map(renderMember)}
        </SectionCard>
        {inactiveMembers.length > 0 && (
          <SectionCard title={t('formerMembers')}>{inactiveMembers.map(renderMember)}</SectionCard>
        )}
      </ScrollContent>
    </WorkspaceScreen>
  );
}
