import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import { useFormatter } from '@context/FormatterContext';
import { useExternalLinks } from '@hooks/useExternalLinks';

export default function ContactButtons({ company: { slug, phone }, showsPageLink }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const { formatPhone } = useFormatter();
  const { callPhone } = useExternalLinks();
  return (
    <>
      {phone && (
        <AppButton
          variant="text"
          icon="phone-outline"
          label={t('company.call', { phone: formatPhone(phone) })}
          onPress={() => callPhone(phone)}
        />
      )}
      {showsPageLink && (
        <AppButton
          variant="text"
          icon="storefront-outline"
          label={t('company.open')}
          onPress={() => navigation.navigate('PortalCompany', { slug })}
        />
      )}
    </>
  );
}
