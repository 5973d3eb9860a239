import { useNavigation } from '@react-navigation/native';
import { getDateInZone } from '@truckside/domain/dates';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import { useCompany } from '@hooks/useMembership';
import { useToday } from '@hooks/useToday';

/** Renders nothing before the work order's first day, since hours cannot be in the future. */
export default function AddHoursButton({ workOrder }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const today = useToday();
  const date = getDateInZone(workOrder.start, useCompany().timeZone);
  if (date > today) return null;

  const openForm = () => navigation.navigate('TimeEntryForm', { workOrderId: workOrder.id, date });
  return <AppButton variant="text" icon="plus" label={t('form.addTitle')} onPress={openForm} />;
}
