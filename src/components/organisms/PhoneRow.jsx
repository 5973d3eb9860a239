import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import { useFormatter } from '@context/FormatterContext';
import { useExternalLinks } from '@hooks/useExternalLinks';

export default function PhoneRow({ phone }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const { callPhone } = useExternalLinks();
  const action = { icon: 'phone-outline', label: t('call'), onPress: () => callPhone(phone) };
  return <DetailRow icon="cellphone" label={t('fields.phone')} value={formatPhone(phone)} action={action} />;
}
