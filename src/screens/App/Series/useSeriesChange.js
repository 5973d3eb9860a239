import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { changeSeries } from '@repositories/workOrderSeries';
import { showSuccessToast } from '@utils/toasts';

/**
 * Returns `saveChange(input)`, which queues `operation` and closes the form. The route parameter `workOrderId` names
 * the visit beneath the form, whose screen is closed too when the change removes it.
 */
export function useSeriesChange(series, operation) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const { workOrderId } = useRoute().params;
  const workspace = useWorkspace();
  const { timeZone } = useCompany();

  return async function saveChange(input) {
    await changeSeries(workspace, series, operation, { ...input, timeZone });
    navigation.pop(workOrderId && !workspace.view.getRecord('workOrders', workOrderId) ? 2 : 1);
    showSuccessToast(t(`mutations.${operation}`));
  };
}
