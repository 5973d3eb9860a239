import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import SwitchRow from '@components/molecules/SwitchRow';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { updateCompany } from '@repositories/company';

export default function PortalSwitchCard({ isEnabled }) {
  const { t } = useTranslation('portalSettings');
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();

  const setEnabled = (portalEnabled) =>
    runAction({
      confirmation: !portalEnabled && {
        title: t('disable.title'),
        message: t('disabledHint'),
        confirmLabel: t('disable.label'),
        isDestructive: true,
      },
      action: () => updateCompany(workspace, { portalEnabled }),
      successMessage: t('common:saved'),
    });

  return (
    <SectionCard>
      <SwitchRow label={t('enabled')} value={isEnabled} onChange={setEnabled} />
      <AppText variant="label" color="secondaryText">
        {isEnabled ? t('enabledHint') : t('disabledHint')}
      </AppText>
    </SectionCard>
  );
}
