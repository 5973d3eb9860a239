import { selectUnscheduledEstimates } from './financialDocs';

const cancelledWorkOrder = { id: 'first', status: 'cancelled', seriesId: null };
const otherWorkOrder = { id: 'other', status: 'scheduled', seriesId: null };

test.each([
  ['no work order', true, { workOrderIds: [] }, []],
  ['only a cancelled work order', true, {}, [cancelledWorkOrder, otherWorkOrder]],
  ['a cancelled work order that is no longer cached', true, {}, []],
  ['a done work order that is no longer cached', false, { hasFinishedWork: true }, []],
  ['an invoice', false, { invoiceId: 'invoice' }, [cancelledWorkOrder]],
  ['a replacement work order', false, { workOrderIds: ['first', 'other'] }, [cancelledWorkOrder, otherWorkOrder]],
  ['a later visit that it prices', false, { workOrderIds: [] }, [{ ...otherWorkOrder, visitEstimateId: 'estimate' }]],
  [
    'a series whose first visit was skipped',
    false,
    {},
    [cancelledWorkOrder, otherWorkOrder].map((workOrder) => ({ ...workOrder, seriesId: 'series' })),
  ],
])('an accepted estimate with %s is unscheduled: %s', (description, isUnscheduled, fields, workOrders) => {
  const estimate = { id: 'estimate', status: 'accepted', workOrderIds: ['first'], ...fields };

  expect(selectUnscheduledEstimates([estimate], workOrders)).toEqual(isUnscheduled ? [estimate] : []);
});
