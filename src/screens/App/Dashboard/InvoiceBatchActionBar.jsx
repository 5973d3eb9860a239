import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';

export default function InvoiceBatchActionBar() {
  const { t } = useTranslation('invoiceBatch');
  const navigation = useNavigation();
  return (
    <ActionBar>
      <AppButton
        icon="file-multiple-outline"
        label={t('title')}
        onPress={() => navigation.navigate('InvoiceBatch', { includesEarlierWork: true })}
      />
    </ActionBar>
  );
}
