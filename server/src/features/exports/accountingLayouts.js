import { calculateLineAmount, isPositiveAmount, subtractAmounts } from '@truckside/domain/money';
import { allocateAmount, MAX_QUICKBOOKS_INVOICES_PER_FILE } from '@truckside/domain/reports';
import { createValidationError } from '../../errors.js';
import { clients } from '../clients/tables.js';
import { financialDocs } from '../financialDocs/tables.js';
import { selectInvoices } from './queries.js';

const QUICKBOOKS_HEADER =
  '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,Service Date';
const XERO_HEADER =
  '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TaxAmount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme';

function buildTable(headerLine, records) {
  const header = headerLine.split(',');
  return { header, rows: records.map((record) => header.map((columnName) => record[columnName])) };
}

function formatDate(date, { country }) {
  const [year, month, day] = date.split('-');
  return country === 'US' ? `${month}/${day}/${year}` : `${day}/${month}/${year}`;
}

function buildLumpSumLine(desc, amount) {
  return { desc, qty: '1', unitPrice: amount, amount };
}

/**
 * Spreads the discount over the lines, because QuickBooks takes no negative line and Xero's discount is a percentage.
 * A discounted line becomes one unit, so that quantity × price stays exact.
 */
function listDiscountedLines({ lines, discount }) {
  const amounts = lines.map(calculateLineAmount);
  const discounts = allocateAmount(discount, amounts);
  return lines.map((line, index) => {
    if (!isPositiveAmount(discounts[index])) return { ...line, amount: amounts[index] };
    const desc = `${line.desc} (${line.qty} x ${line.unitPrice} - ${discounts[index]})`;
    return { ...line, ...buildLumpSumLine(desc, subtractAmounts(amounts[index], discounts[index])) };
  });
}

function buildQuickBooksRecords(invoice, { company, texts }) {
  // The layout has no tax column.
  const taxLines = isPositiveAmount(invoice.tax) ? [buildLumpSumLine(texts.salesTax, invoice.tax)] : [];
  return [...listDiscountedLines(invoice), ...taxLines].map((line) => ({
    '*InvoiceNo': invoice.number,
    '*Customer': invoice.clientName,
    '*InvoiceDate': formatDate(invoice.issueDate, company),
    '*DueDate': formatDate(invoice.dueDate, company),
    Memo: invoice.title,
    ItemDescription: line.desc,
    ItemQuantity: line.qty,
    ItemRate: line.unitPrice,
    '*ItemAmount': line.amount,
  }));
}

export async function buildQuickBooksTables(context, options) {
  const invoices = await selectInvoices(context, options, { lines: financialDocs.lines });
  const tables = [];
  for (let index = 0; index < invoices.length; index += MAX_QUICKBOOKS_INVOICES_PER_FILE) {
    const fileInvoices = invoices.slice(index, index + MAX_QUICKBOOKS_INVOICES_PER_FILE);
    const records = fileInvoices.flatMap((invoice) => buildQuickBooksRecords(invoice, options));
    tables.push(buildTable(QUICKBOOKS_HEADER, records));
  }
  return tables;
}

function buildXeroRecords(invoice, { company, accountCode, taxType, exemptTaxType = taxType }) {
  const taxableAmounts = invoice.lines.map((line) => (line.taxable ? calculateLineAmount(line) : 0));
  const lineTaxes = allocateAmount(invoice.tax, taxableAmounts);
  const isTaxed = isPositiveAmount(invoice.tax);
  return listDiscountedLines(invoice).map((line, index) => ({
    '*ContactName': invoice.clientName,
    EmailAddress: invoice.email,
    POAddressLine1: invoice.address,
    '*InvoiceNumber': invoice.number,
    Reference: invoice.title,
    '*InvoiceDate': formatDate(invoice.issueDate, company),
    '*DueDate': formatDate(invoice.dueDate, company),
    Total: invoice.total,
    '*Description': line.desc,
    '*Quantity': line.qty,
    '*UnitAmount': line.unitPrice,
    '*AccountCode': accountCode,
    '*TaxType': isTaxed && line.taxable ? taxType : exemptTaxType,
    TaxAmount: lineTaxes[index],
    Currency: company.currency,
  }));
}

export async function buildXeroTables(context, options) {
  for (const field of ['accountCode', 'taxType']) {
    if (!options[field]) throw createValidationError({ [field]: 'Required when exportType is "xero"' });
  }
  const { email, address } = clients;
  const invoices = await selectInvoices(context, options, { lines: financialDocs.lines, email, address });
  const records = invoices.flatMap((invoice) => buildXeroRecords(invoice, options));
  return [buildTable(XERO_HEADER, records)];
}
