import { getInvoiceFieldsFromEstimate } from '@truckside/domain/financialDocs';
import { convertToHours, sumWorkedMilliseconds } from '@truckside/domain/hours';
import { isPositiveAmount } from '@truckside/domain/money';
import { buildPerVisitContent, buildWorkOrderLines } from '@truckside/domain/workOrderLines';
import { i18n } from '@i18n/translations';
import { findConvertibleEstimate, findPricingEstimate } from './financialDocs';
import { getInvoiceSettings } from './invoiceSettings';
import { getRequestTitle } from './requests';

export const EMPTY_LINE = { desc: '', qty: '1', unitPrice: '', taxable: true };

/** Returns a line, with no price yet, for the hours worked on the work order; undefined when it has none. */
export function buildHoursLine(view, workOrderId) {
  const timeEntries = view.listRecords('timeEntries').filter((timeEntry) => timeEntry.workOrderId === workOrderId);
  const hours = convertToHours(sumWorkedMilliseconds(timeEntries, new Date()));
  const workOrder = view.getRecord('workOrders', workOrderId);
  if (!workOrder || !isPositiveAmount(hours)) return undefined;
  return { ...EMPTY_LINE, desc: i18n.t('financialDocs:lines.labor', { title: workOrder.title }), qty: hours };
}

export function getConvertedInvoiceFields(view, estimate) {
  const { termsDays } = getInvoiceSettings(view);
  return {
    ...getInvoiceFieldsFromEstimate(estimate),
    expectedEstimateTotal: estimate.total,
    expectedEstimateRevisionId: estimate.revisionId,
    workOrderIds: estimate.workOrderIds,
    termsDays,
  };
}

/** A job with no agreed price is billed by its hours. */
function buildInvoiceLines(view, workOrder) {
  const materials = view.listRecords('materials').filter(({ workOrderId }) => workOrderId === workOrder.id);
  const priceListItemsById = view.getRecords('priceListItems');
  const [jobLine, ...materialLines] = buildWorkOrderLines(workOrder, { materials, priceListItemsById });
  const hoursLine = workOrder.price ? undefined : buildHoursLine(view, workOrder.id);
  return [hoursLine ?? jobLine, ...materialLines];
}

function getWorkOrderFields(view, workOrder) {
  const { id, clientId, title, address } = workOrder;
  const convertibleEstimate = findConvertibleEstimate(view, id);
  if (convertibleEstimate) return getConvertedInvoiceFields(view, convertibleEstimate);
  const pricingEstimate = findPricingEstimate(view, workOrder);
  const content = pricingEstimate
    ? buildPerVisitContent(pricingEstimate, [{}])
    : { lines: buildInvoiceLines(view, workOrder) };
  return { clientId, title, address, ...content, workOrderIds: [id] };
}

function getRequestFields(request) {
  const { id, clientId, address } = request;
  return { requestId: id, clientId, address, title: getRequestTitle(request) };
}

/** Returns the fields of a new document, filled from the settings and from the records that the route names. */
export function getNewDocFields(view, { type, clientId = '', requestId, workOrderId }) {
  const { taxRate, termsDays } = getInvoiceSettings(view);
  const request = view.getRecord('requests', requestId);
  const workOrder = view.getRecord('workOrders', workOrderId);
  return {
    type,
    clientId,
    title: '',
    address: view.getRecord('clients', clientId)?.address ?? '',
    lines: [],
    taxRate,
    discount: '0',
    notes: '',
    termsDays,
    dueDate: null,
    workOrderIds: [],
    ...(request && getRequestFields(request)),
    ...(workOrder && getWorkOrderFields(view, workOrder)),
  };
}
