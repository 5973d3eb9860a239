import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import ArchiveCard from './ArchiveCard';

export default function CompanyDataScreen({ navigation }) {
  const { t } = useTranslation('account');
  return (
    <WorkspaceScreen needsConnection title={t('companyData.title')}>
      <ScrollContent>
        <ArchiveCard title={t('archive.title')} />
        <SectionCard title={t('deleteCompany.heading')}>
          <AppText>{t('deleteCompany.message')}</AppText>
          <AppButton
            variant="dangerText"
            label={t('deleteCompany.title')}
            onPress={() => navigation.navigate('DeleteCompany')}
          />
        </SectionCard>
      </ScrollContent>
    </WorkspaceScreen>
  );
}
