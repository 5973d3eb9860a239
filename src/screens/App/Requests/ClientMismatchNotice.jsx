import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { formatClientMismatch } from './clientMismatch';

export default function ClientMismatchNotice({ request, client }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  return (
    <>
      <NoticeBanner isInset icon="alert-outline" message={formatClientMismatch(request, client)} />
      <AppButton
        variant="outlined"
        icon="account-switch-outline"
        label={t('mismatch.changeClient')}
        onPress={() => navigation.navigate('RequestForm', { requestId: request.id })}
      />
    </>
  );
}
