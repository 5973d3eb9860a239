import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import { useExternalLinks } from '@hooks/useExternalLinks';

export default function AddressRow({ address }) {
  const { t } = useTranslation();
  const { openDirections } = useExternalLinks();
  const action = { icon: 'directions', label: t('directions'), onPress: () => openDirections(address) };
  return <DetailRow icon="map-marker-outline" label={t('fields.address')} value={address} action={action} />;
}
