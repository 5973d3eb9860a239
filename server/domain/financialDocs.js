import { MAX_MONEY_DIGITS } from './limits.js';
import { convertRateToPercent, isGreaterAmount, isPositiveAmount, subtractAmounts, sumAmounts } from './money.js';

export const FINANCIAL_DOC_TYPES = ['estimate', 'invoice'];
export const FINANCIAL_DOC_STATUSES = ['draft', 'sent', 'accepted', 'declined', 'paid', 'void'];
export const PAYMENT_METHODS = ['cash', 'check', 'card', 'transfer', 'other'];

export const MAX_LINE_COUNT = 500;
export const MAX_LINE_DESCRIPTION_LENGTH = 2_000;
export const MAX_PRICE_DESCRIPTION_LENGTH = 1_500;
export const MAX_QUANTITY_PLACES = 4;
export const MAX_TAX_PERCENT_PLACES = 4;
export const MAX_TERMS_DAYS = 365;
export const MAX_DOCUMENT_NUMBER = 999_999_999;
export const MAX_PAYMENT_LINK_LENGTH = 500;
export const PAYMENT_LINK_PATTERN = /^https:\/\/[\w-]+(\.[\w-]+)+(:\d+)?([/?#][!-~]*)?$/;

const MAX_AMOUNT = `${'9'.repeat(MAX_MONEY_DIGITS)}.99`;

export const NEXT_NUMBER_FIELDS = { estimate: 'nextEstimateNumber', invoice: 'nextInvoiceNumber' };

export const DEFAULT_INVOICE_SETTINGS = {
  nextEstimateNumber: 1,
  nextInvoiceNumber: 1,
  taxRate: '0',
  termsDays: 30,
  paymentInstructions: '',
  paymentLink: null,
};

/** Returns the code of the rule that a result of `calculateTotals` violates, or undefined. */
export function findAmountViolation({ subtotal, discount, total }) {
  if (isGreaterAmount(discount, subtotal)) return 'discount_exceeds_subtotal';
  return [subtotal, total].some((amount) => isGreaterAmount(amount, MAX_AMOUNT)) ? 'total_too_large' : undefined;
}

export function sumPayments(payments) {
  return sumAmounts(payments.map((payment) => payment.amount));
}

export function calculateBalanceDue({ type, status, total, payments }) {
  return type === 'invoice' && status !== 'void' ? subtractAmounts(total, sumPayments(payments)) : '0.00';
}

function getTotalRows({ subtotal, discount, discountRate, taxRate, tax, total, balanceDue, payments = [] }) {
  return [
    { key: 'subtotal', amount: subtotal },
    isPositiveAmount(discount) && { key: 'discount', amount: subtractAmounts(0, discount), rate: discountRate },
    isPositiveAmount(taxRate) && { key: 'tax', amount: tax, rate: taxRate },
    { key: 'total', amount: total },
    payments.length > 0 && { key: 'amountPaid', amount: subtractAmounts(0, sumPayments(payments)) },
    payments.length > 0 && { key: 'balanceDue', amount: balanceDue },
  ].filter(Boolean);
}

/**
 * Returns the rows that every rendering of a document shows under its lines. Deductions have negative values.
 *
 * @param {(key: 'subtotal' | 'discount' | 'tax' | 'total' | 'amountPaid' | 'balanceDue') => string} translateKey
 * @returns {{ label: string, value: string }[]}
 */
export function formatTotalRows(financialDoc, translateKey, { formatDecimal, formatMoney }) {
  return getTotalRows(financialDoc).map(({ key, amount, rate }) => ({
    label: rate ? `${translateKey(key)} ${formatDecimal(convertRateToPercent(rate))}%` : translateKey(key),
    value: formatMoney(amount),
  }));
}

export function isUnpaidInvoice({ type, status }) {
  return type === 'invoice' && status === 'sent';
}

export function isOverdueInvoice(financialDoc, today) {
  return isUnpaidInvoice(financialDoc) && financialDoc.dueDate < today;
}

export function sumUnpaidBalances(financialDocs) {
  return sumAmounts(financialDocs.filter(isUnpaidInvoice).map((invoice) => invoice.balanceDue));
}

export function canReceivePayment({ type, status }) {
  return type === 'invoice' && ['draft', 'sent'].includes(status);
}

export function canDeleteFinancialDoc({ status, payments }) {
  return status !== 'paid' && payments.length === 0;
}

export function canEditFinancialDoc(financialDoc) {
  return canDeleteFinancialDoc(financialDoc) && financialDoc.status !== 'void' && !financialDoc.invoiceId;
}

/** A client who holds the link must never see another client's details, and linked records share one client. */
export function canChangeClient({ status, requestId, estimateId, workOrderIds }) {
  return status === 'draft' && !requestId && !estimateId && workOrderIds.length === 0;
}

export function getInvoiceFieldsFromEstimate(estimate) {
  const { id, clientId, requestId, title, address, lines, taxRate, discount, discountRate, notes } = estimate;
  const content = { title, address, lines, taxRate, discount, discountRate, notes };
  return { type: 'invoice', estimateId: id, clientId, requestId, ...content };
}

/** An edit discards an estimate's answer, because the client agreed to other content. */
export function getFieldsAfterEdit({ issueDate }) {
  return { status: issueDate ? 'sent' : 'draft', answeredBy: null, answeredAt: null };
}

/** Converts a price list item. */
export function convertItemToLine({ name, description, unitPrice, taxable }) {
  return { desc: `${name}\n${description}`.trim(), qty: '1', unitPrice, taxable };
}
