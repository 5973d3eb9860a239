import { getDateInZone } from '@truckside/domain/dates';
import { canReceivePayment } from '@truckside/domain/financialDocs';
import { isGreaterAmount, isPositiveAmount, normalizeAmount } from '@truckside/domain/money';
import { and, eq } from 'drizzle-orm';
import { buildNewRow, softDeleteRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { releaseLinkedRecords } from './links.js';
import { createStatusError, getFinancialDocOfType, saveFinancialDocChanges } from './records.js';
import { issueFinancialDoc } from './sending.js';
import { payments } from './tables.js';

function getInvoice(context, invoiceId) {
  return getFinancialDocOfType(context, invoiceId, 'invoice');
}

/** Records a payment, by default of the remaining balance. Paying a draft issues it. */
export async function recordPayment(context, invoiceId, fields) {
  const invoice = await getInvoice(context, invoiceId);
  if (invoice.status === 'void') throw createStatusError(invoice, ['draft', 'sent']);
  const { balanceDue } = invoice;
  const {
    amount = balanceDue,
    paidOn = getDateInZone(context.now, context.timeZone),
    paymentMethod = 'other',
  } = fields;
  if (isGreaterAmount(amount, balanceDue)) {
    throw new ApiError(
      409,
      'overpayment',
      `amount ${amount} exceeds balanceDue ${balanceDue} of invoiceId ${invoiceId}`,
    );
  }
  if (invoice.status === 'paid') return invoice;

  await issueFinancialDoc(context, invoice);
  if (isPositiveAmount(amount)) {
    await context.db.insert(payments).values(buildNewRow(context, { invoiceId, amount, paidOn, paymentMethod }));
  }
  return isGreaterAmount(balanceDue, amount)
    ? saveFinancialDocChanges(context, invoiceId, {}, 'partly_paid')
    : saveFinancialDocChanges(context, invoiceId, { status: 'paid', closedAt: context.now.toISOString() }, 'paid');
}

/** `expectedBalanceDue` is the amount that the user saw, so a concurrent change cannot alter what is recorded as received. */
export async function markInvoicePaid(context, invoiceId, { expectedBalanceDue, paymentMethod }) {
  const invoice = await getInvoice(context, invoiceId);
  if (expectedBalanceDue && canReceivePayment(invoice) && normalizeAmount(expectedBalanceDue) !== invoice.balanceDue) {
    const message = `invoiceId ${invoiceId} has balanceDue ${invoice.balanceDue}; expected ${expectedBalanceDue}`;
    throw new ApiError(409, 'balance_changed', message);
  }
  return recordPayment(context, invoiceId, { paymentMethod });
}

export async function reversePayment(context, invoiceId, paymentId) {
  const invoice = await getInvoice(context, invoiceId);
  const isPayment = and(eq(payments.id, paymentId), eq(payments.invoiceId, invoiceId));
  const { rowCount } = await softDeleteRows(context, payments, isPayment);
  if (rowCount === 0) throw new ApiError(404, 'not_found', `invoiceId ${invoiceId} has no paymentId ${paymentId}`);
  const changes = invoice.status === 'paid' ? { status: 'sent', closedAt: null } : {};
  return saveFinancialDocChanges(context, invoiceId, changes, 'payment_reversed');
}

export async function voidInvoice(context, invoiceId) {
  const invoice = await getInvoice(context, invoiceId);
  if (invoice.status === 'void') return invoice;
  await releaseLinkedRecords(context, invoice);
  return saveFinancialDocChanges(context, invoiceId, { status: 'void', closedAt: context.now.toISOString() }, 'voided');
}
