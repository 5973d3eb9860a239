import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import DetailRow from '@components/molecules/DetailRow';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';

export default function ClientMismatchNotice({ request, client }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  return (
    <SectionCard title={t('mismatch.title')}>
      <NoticeBanner isInset icon="alert-outline" message={t('mismatch.warning')} />
      <DetailRow icon="account-outline" label={t('clients:client')} value={client.name} description={client.address} />
      <AppText variant="label" color="secondaryText">
        {t('mismatch.advice')}
      </AppText>
      <AppButton
        variant="outlined"
        icon="account-switch-outline"
        label={t('mismatch.changeClient')}
        onPress={() => navigation.navigate('RequestForm', { requestId: request.id })}
      />
    </SectionCard>
  );
}
