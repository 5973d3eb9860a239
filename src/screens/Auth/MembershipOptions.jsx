import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '@components/molecules/ListRow';

export default function MembershipOptions() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        isCard
        icon="storefront-outline"
        title={t('create.title')}
        subtitle={t('create.hint')}
        onPress={() => navigation.navigate('CreateCompany')}
      />
      <ListRow
        isCard
        icon="account-hard-hat-outline"
        title={t('join.title')}
        subtitle={t('join.hint')}
        onPress={() => navigation.navigate('JoinCompany')}
      />
    </>
  );
}
