import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import IconLabel from '@components/molecules/IconLabel';
import { useFormatter } from '@context/FormatterContext';
import { useRecords } from '@hooks/useRecords';
import { getFinancialDocName, sortDocsNewestFirst } from '@repositories/financialDocs';
import { sortWorkOrders } from '@repositories/workOrders';
import { useStatusBadge } from '@screens/App/FinancialDocs/useStatusBadge';
import { joinDetails } from '@utils/text';

function EstimateLabel({ estimate }) {
  const { formatMoney } = useFormatter();
  const label = joinDetails(getFinancialDocName(estimate), formatMoney(estimate.total), useStatusBadge(estimate).label);
  return <IconLabel icon="file-document-outline" label={label} />;
}

function EstimateLabels({ request }) {
  const estimates = useRecords('financialDocs').filter(
    ({ type, requestId }) => type === 'estimate' && requestId === request.id,
  );
  return sortDocsNewestFirst(estimates).map((estimate) => <EstimateLabel key={estimate.id} estimate={estimate} />);
}

function ScheduleLabel({ request }) {
  const { formatSchedule } = useFormatter();
  const [nextWorkOrder] = sortWorkOrders(
    useRecords('workOrders').filter((workOrder) => workOrder.requestId === request.id && isWorkOrderOpen(workOrder)),
  );
  if (!nextWorkOrder) return null;
  return <IconLabel icon="calendar-outline" label={formatSchedule(nextWorkOrder.start, nextWorkOrder.end)} />;
}

/** Shows the estimates of an estimated request, or the time of a scheduled one. */
export default function RequestWorkLabel({ request }) {
  if (request.status === 'estimated') return <EstimateLabels request={request} />;
  return request.status === 'scheduled' && <ScheduleLabel request={request} />;
}
