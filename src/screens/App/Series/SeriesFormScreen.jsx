import { moveIntervalToDate } from '@truckside/domain/intervals';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import FormScreen from '@components/organisms/FormScreen';
import RepeatFields from '@components/organisms/RepeatFields';
import { useFormatter } from '@context/FormatterContext';
import { useConflictConfirmation } from '@hooks/useConflictConfirmation';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import WorkOrderFields from '@screens/App/WorkOrders/WorkOrderFields';
import {
  createWorkOrderSchema,
  getEditableValues,
  hasScheduleFields,
  listProposedWorkOrders,
} from '@screens/App/WorkOrders/workOrderForm';
import { useSeriesChange } from './useSeriesChange';

/** Edits the occurrence on the route parameter `fromDate`, and all later ones. */
export default function SeriesFormScreen({ route }) {
  const { t } = useTranslation('series');
  const { timeZone } = useCompany();
  const { formatDate } = useFormatter();
  const { seriesId, fromDate } = route.params;
  const series = useInitialRecord('workOrderSeries', seriesId);
  const workOrders = useRecords('workOrders');
  const confirmConflicts = useConflictConfirmation();
  const saveChange = useSeriesChange(series, 'update');

  async function saveSeries(fields, changedFields) {
    // The visits that the change replaces must not count as conflicts.
    const replacedVisits = workOrders
      .filter((workOrder) => workOrder.seriesId === seriesId && workOrder.occurrenceDate >= fromDate)
      .map((visit) => ({ ...visit, status: 'cancelled' }));
    const proposedVisits = [...replacedVisits, ...listProposedWorkOrders(fields, timeZone)];
    if (hasScheduleFields(changedFields) && !(await confirmConflicts(proposedVisits))) return;
    await saveChange({ ...changedFields, fromDate });
  }

  return (
    <FormScreen
      title={t('edit')}
      initialValues={getEditableValues({ ...series, ...moveIntervalToDate(series, fromDate, timeZone) })}
      schema={createWorkOrderSchema(timeZone)}
      onSubmit={saveSeries}
    >
      <NoticeBanner isInset tone="primary" icon="repeat" message={t('editNotice', { date: formatDate(fromDate) })} />
      <WorkOrderFields repeatFields={<RepeatFields isRequired />} />
    </FormScreen>
  );
}
