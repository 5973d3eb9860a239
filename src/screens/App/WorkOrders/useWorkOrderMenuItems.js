import { useNavigation } from '@react-navigation/native';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useWorkOrderRecords } from '@hooks/useWorkOrderRecords';
import { deleteWorkOrder, transitionWorkOrder } from '@repositories/workOrders';
import { useSeriesMenuItems } from '@screens/App/Series/useSeriesMenuItems';
import { buildDeleteConfirmation } from '@utils/confirmations';

/** Returns an admin's overflow menu for `workOrder`. */
export function useWorkOrderMenuItems(workOrder) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const hasTimeEntries = useWorkOrderRecords('timeEntries', workOrder.id).length > 0;
  const seriesMenuItems = useSeriesMenuItems(workOrder);
  const cancelKey = workOrder.seriesId ? 'series:skip' : 'cancel';

  const confirmCancellation = () =>
    runAction({
      confirmation: {
        title: t(`${cancelKey}.title`),
        message: t(`${cancelKey}.message`),
        confirmLabel: t(`${cancelKey}.label`),
        cancelLabel: t(`${cancelKey}.keep`),
        isDestructive: true,
      },
      action: () => transitionWorkOrder(workspace, workOrder, 'cancel'),
      successMessage: t(`${cancelKey}.done`),
    });

  const confirmDeletion = () =>
    runAction({
      confirmation: buildDeleteConfirmation(t('delete.title')),
      action: () => deleteWorkOrder(workspace, workOrder).then(() => navigation.goBack()),
      successMessage: t('delete.done'),
    });

  return [
    isWorkOrderOpen(workOrder) && { icon: 'cancel', label: t(`${cancelKey}.label`), onPress: confirmCancellation },
    ...seriesMenuItems,
    !hasTimeEntries && {
      icon: 'delete-outline',
      label: t('delete.label'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
}
