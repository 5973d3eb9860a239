import { sumAmounts } from '@truckside/domain/money';

export function previewMarch(owner) {
  return owner.get('/invoice-batches/preview?firstDate=2027-03-01&lastDate=2027-03-31');
}

export function sendBatch(owner, { invoices }, fields) {
  const workOrderIds = invoices.flatMap((invoice) => invoice.workOrderIds);
  const expectedTotal = sumAmounts(invoices.map((invoice) => invoice.total));
  return owner.send('POST', '/invoice-batches', { workOrderIds, expectedTotal, ...fields });
}

/** Returns all of the company's invoices, newest first. */
export async function billMarch(owner, fields) {
  await sendBatch(owner, await previewMarch(owner), fields);
  return (await owner.get('/financial-docs?type=invoice&limit=200')).items;
}
