import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionSheet from '@components/molecules/ActionSheet';

export default function EditScopeSheet({ visit: { id: workOrderId, seriesId, occurrenceDate }, onDismiss }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const items = [
    {
      icon: 'calendar-outline',
      label: t('scopes.single'),
      onPress: () => navigation.navigate('WorkOrderForm', { workOrderId }),
    },
    {
      icon: 'calendar-arrow-right',
      label: t('scopes.following'),
      onPress: () => navigation.navigate('SeriesForm', { seriesId, workOrderId, fromDate: occurrenceDate }),
    },
  ];
  return <ActionSheet items={items} onDismiss={onDismiss} />;
}
