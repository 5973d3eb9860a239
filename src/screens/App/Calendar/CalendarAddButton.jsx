import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import ActionSheet from '@components/molecules/ActionSheet';

export default function CalendarAddButton({ date }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const items = [
    { icon: 'calendar-plus', label: t('new'), onPress: () => navigation.navigate('CalendarEventForm', { date }) },
    {
      icon: 'clipboard-plus-outline',
      label: t('workOrders:new'),
      onPress: () => navigation.navigate('WorkOrderForm', { date }),
    },
  ];

  return (
    <>
      <FloatingAddButton label={t('add')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet items={items} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
