import { formatInviteCode } from '@truckside/domain/inviteCodes';
import { getMemberStatus } from '@truckside/domain/members';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useCompany } from '@hooks/useMembership';
import { renewInvite, updateMember } from '@repositories/members';
import { useSeatLimitPrompt } from './useSeatLimitPrompt';

export default function InviteCard({ member }) {
  const { t } = useTranslation('team');
  const workspace = useWorkspace();
  const company = useCompany();
  const { formatInstantDate } = useFormatter();
  const { handleMemberError } = useSeatLimitPrompt();
  const [runAction] = useConfirmedAction();
  const [createNewCode, isRenewing] = useAsyncAction(() => renewInvite(workspace, member.id), handleMemberError);

  if (getMemberStatus(member, useCurrentTime()) !== 'invited') {
    return (
      <SectionCard title={t('invite.code')}>
        <AppText color="secondaryText">{t('invite.noCode', { name: member.name })}</AppText>
        <AppButton icon="refresh" label={t('invite.renew')} isLoading={isRenewing} onPress={createNewCode} />
      </SectionCard>
    );
  }

  const code = formatInviteCode(member.inviteCode);
  const shareCode = () =>
    runAction({ action: () => workspace.services.shareText(t('invite.shareText', { company: company.name, code })) });
  const confirmRevocation = () =>
    runAction({
      confirmation: {
        title: t('revoke.title'),
        message: t('revoke.message'),
        confirmLabel: t('revoke.label'),
        isDestructive: true,
      },
      action: () => updateMember(workspace, member.id, { active: false }),
      successMessage: t('revoke.done'),
    });

  return (
    <SectionCard title={t('invite.code')}>
      <AppText selectable isCentered variant="display" maxFontSizeMultiplier={1}>
        {code}
      </AppText>
      <AppText isCentered variant="label" color="secondaryText">
        {t('invite.instructions', { name: member.name, date: formatInstantDate(member.inviteExpiresAt) })}
      </AppText>
      <AppButton icon="share-variant-outline" label={t('invite.share')} onPress={shareCode} />
      <AppButton variant="dangerText" label={t('revoke.label')} onPress={confirmRevocation} />
    </SectionCard>
  );
}
