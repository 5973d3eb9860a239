import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import SegmentedControl from '@components/molecules/SegmentedControl';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useCurrentMember } from '@hooks/useMembership';
import { transferOwnership, updateMember } from '@repositories/members';
import { useSeatLimitPrompt } from './useSeatLimitPrompt';

export default function MemberAccessCard({ member }) {
  const { t } = useTranslation('team');
  const workspace = useWorkspace();
  const isViewerOwner = useCurrentMember().role === 'owner';
  const [runAction, isRunning] = useConfirmedAction(useSeatLimitPrompt().handleMemberError);

  // `textKey` has the children `title`, `message`, `label` and `done`.
  function confirmAction(textKey, action, isDestructive) {
    const translate = (part) => t(`${textKey}.${part}`, { name: member.name });
    return runAction({
      confirmation: {
        title: translate('title'),
        message: translate('message'),
        confirmLabel: translate('label'),
        isDestructive,
      },
      action,
      successMessage: translate('done'),
    });
  }

  const changeRole = (role) => confirmAction(`changeRole.${role}`, () => updateMember(workspace, member.id, { role }));
  const deactivateMember = () =>
    confirmAction('deactivate', () => updateMember(workspace, member.id, { active: false }), true);
  const reactivateMember = () =>
    confirmAction('reactivate', () => updateMember(workspace, member.id, { active: true }));
  const makeOwner = () => confirmAction('transfer', () => transferOwnership(workspace, member.id), true);

  if (!member.active) {
    return (
      <AppButton
        variant="outlined"
        icon="account-check-outline"
        label={t('reactivate.label')}
        disabled={isRunning}
        onPress={reactivateMember}
      />
    );
  }

  const roleOptions = ['employee', 'admin'].map((role) => ({ value: role, label: t(`roles.${role}`) }));
  return (
    <SectionCard title={t('access')}>
      <SegmentedControl label={t('role')} options={roleOptions} value={member.role} onChange={changeRole} />
      <AppText variant="label" color="secondaryText">
        {t(`changeRole.${member.role}.message`)}
      </AppText>
      {isViewerOwner && (
        <AppButton variant="text" label={t('transfer.label')} disabled={isRunning} onPress={makeOwner} />
      )}
      <AppButton variant="dangerText" label={t('deactivate.label')} disabled={isRunning} onPress={deactivateMember} />
    </SectionCard>
  );
}
