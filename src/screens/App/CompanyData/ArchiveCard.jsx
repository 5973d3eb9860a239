import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useCompany } from '@hooks/useMembership';
import { shareCompanyArchive } from '@repositories/companyData';

export default function ArchiveCard({ title, buttonVariant }) {
  const { t } = useTranslation('account');
  const workspace = useWorkspace();
  const company = useCompany();
  const [shareArchive, isDownloading] = useAsyncAction(() => shareCompanyArchive(workspace, company));
  return (
    <SectionCard title={title}>
      <AppText>{t('archive.message')}</AppText>
      <AppText variant="label" color="secondaryText">
        {t('archive.hint')}
      </AppText>
      <AppButton
        variant={buttonVariant}
        icon="export-variant"
        label={t('archive.label')}
        isLoading={isDownloading}
        onPress={shareArchive}
      />
    </SectionCard>
  );
}
