import { findRequestEstimate, selectUnscheduledEstimates, sortDocsNewestFirst } from './financialDocs';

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

test.each([
  [['sent', 'accepted'], 'accepted'],
  [['declined', 'sent'], 'sent'],
  [['sent', 'sent'], undefined],
  [['draft'], undefined],
])('a request with estimates %j is scheduled from the one with status %s', (statuses, expectedStatus) => {
  const estimates = statuses.map((status) => ({ type: 'estimate', status }));

  expect(findRequestEstimate(estimates)?.status).toBe(expectedStatus);
});

test('documents with one createdAt are sorted by number', () => {
  const invoices = ['9', '11', '10'].map((number) => ({ number, createdAt: '2027-03-01T08:00:00.000Z' }));

  expect(sortDocsNewestFirst(invoices).map((invoice) => invoice.number)).toEqual(['11', '10', '9']);
});
