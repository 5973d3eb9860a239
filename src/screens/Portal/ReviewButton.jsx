import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';

/** An invoice's `portalToken` makes the review a verified one. */
export default function ReviewButton({ slug, portalToken }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('ReviewForm', { slug, portalToken });
  return <AppButton variant="outlined" icon="star-outline" label={t('reviews.write')} onPress={openForm} />;
}
