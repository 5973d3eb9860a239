import { useTranslation } from 'react-i18next';
import { useRecordsById } from './useRecords';

/** Returns `getTimeEntryTitle({ entryType, workOrderId })`, which says what the time was spent on. */
export function useTimeEntryTitle() {
  const { t } = useTranslation('clock');
  const workOrdersById = useRecordsById('workOrders');
  return function getTimeEntryTitle({ entryType, workOrderId }) {
    const title = workOrdersById.get(workOrderId)?.title;
    if (!title) return t(`entryTypes.${entryType}`);
    return entryType === 'travel' ? t('travel.title', { title }) : title;
  };
}
