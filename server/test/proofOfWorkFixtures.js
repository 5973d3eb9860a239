export const CHECKED_AT = '2027-03-01T09:00:00.000Z';

export async function addChecklistItems(session, workOrder, texts) {
  const body = { workOrderId: workOrder.id, items: texts.map((text) => ({ text })) };
  return (await session.post('/checklist-items', body)).items;
}

export function createValveItem(owner) {
  return owner.post('/price-list-items', { name: 'Zone valve', description: 'Costs us 31.07', unitPrice: '42.99' });
}

export function addMaterial(session, workOrder, priceListItem, qty = '2') {
  return session.post('/materials', { workOrderId: workOrder.id, priceListItemId: priceListItem.id, qty });
}

export function buildSignature(workOrder, fields) {
  const signedAt = '2027-03-01T12:00:00.000Z';
  return { workOrderId: workOrder.id, signerName: 'Ana Muñoz', path: 'M20 200L300 80L580 220', signedAt, ...fields };
}
