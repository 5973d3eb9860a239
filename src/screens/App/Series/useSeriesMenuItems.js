import { useNavigation } from '@react-navigation/native';
import { getDateInZone } from '@truckside/domain/dates';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useCompany } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import { useWorkOrderRecords } from '@hooks/useWorkOrderRecords';
import { copyChecklistToLaterVisits } from '@repositories/workOrderSeries';
import { OPERATION_ICONS } from './operationIcons';

/** Returns the menu items that change the series from `workOrder` on; none unless it is a visit. */
export function useSeriesMenuItems(workOrder) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const { timeZone } = useCompany();
  const series = useRecord('workOrderSeries', workOrder.seriesId);
  const checklistItems = useWorkOrderRecords('checklistItems', workOrder.id);
  if (!series) return [];

  const confirmChecklistCopy = () =>
    runAction({
      confirmation: {
        title: t('checklist.title'),
        message: t('checklist.message'),
        confirmLabel: t('checklist.confirm'),
      },
      action: () => copyChecklistToLaterVisits(workspace, series, workOrder, checklistItems),
      successMessage: t('mutations.checklist'),
    });
  const hasChecklist = checklistItems.length > 0 || series.checklistTexts.length > 0;

  const params = { seriesId: series.id, workOrderId: workOrder.id, fromDate: getDateInZone(workOrder.start, timeZone) };
  const transitionItems = ['pause', 'end'].map((operation) => ({
    icon: OPERATION_ICONS[operation],
    label: t(`${operation}.fromVisit`),
    onPress: () => navigation.navigate('SeriesTransition', { ...params, operation }),
  }));

  return [
    hasChecklist && { icon: 'format-list-checks', label: t('checklist.label'), onPress: confirmChecklistCopy },
    ...(workOrder.status === 'scheduled' ? transitionItems : []),
  ];
}
