import { createClient } from './fixtures.js';

export function buildLine(unitPrice, fields) {
  return { desc: 'Irrigation labor', qty: '1', unitPrice, taxable: true, ...fields };
}

/** Creates a draft invoice, of 100.00 by default. */
export async function createInvoice(owner, fields = {}) {
  const clientId = fields.clientId ?? (await createClient(owner)).id;
  return owner.post('/financial-docs', { type: 'invoice', clientId, lines: [buildLine('100.00')], ...fields });
}

export function createEstimate(owner, fields) {
  return createInvoice(owner, { type: 'estimate', ...fields });
}

export async function createSentInvoice(owner, fields) {
  const { id } = await createInvoice(owner, fields);
  return owner.post(`/financial-docs/${id}/send`);
}

export function createSentEstimate(owner, fields) {
  return createSentInvoice(owner, { type: 'estimate', ...fields });
}
