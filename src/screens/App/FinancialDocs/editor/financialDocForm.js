import { MAX_LINE_DESCRIPTION_LENGTH, MAX_QUANTITY_PLACES } from '@truckside/domain/financialDocs';
import { MAX_ADDRESS_LENGTH, MAX_MONEY_DIGITS, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { calculateTotals, convertPercentToRate, isPositiveAmount } from '@truckside/domain/money';
import { array, object } from 'yup';
import { memoizeByReference } from '@utils/collections';
import { parseDecimalInput } from '@utils/decimalInput';
import {
  createChoiceSchema,
  createMoneySchema,
  createParsedSchema,
  createRequiredTextSchema,
  createTextSchema,
  deferTranslation,
} from '@utils/fieldSchemas';
import {
  convertTaxPercentField,
  getTaxPercentText,
  requiredMoneySchema,
  taxPercentSchema,
} from '@utils/financialFields';

function parseQuantity(text) {
  const quantity = parseDecimalInput(text, MAX_QUANTITY_PLACES);
  return Number(quantity) > 0 && Number(quantity) < 10 ** MAX_MONEY_DIGITS ? quantity : null;
}

function castValidInput(schema, input) {
  return schema.isValidSync(input) ? schema.cast(input) : null;
}

const lineAmountsSchema = object({
  qty: createParsedSchema(parseQuantity, 'financialDocs:validation.quantity').required(
    deferTranslation('validation.required'),
  ),
  unitPrice: requiredMoneySchema,
});

const discountSchema = createMoneySchema().test(
  'amount',
  deferTranslation('financialDocs:validation.discountPercent'),
  (_, { originalValue }) => !originalValue?.includes('%'),
);

export const financialDocSchema = object({
  clientId: createChoiceSchema(),
  title: createTextSchema(),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  lines: array(lineAmountsSchema.shape({ desc: createRequiredTextSchema(MAX_LINE_DESCRIPTION_LENGTH) })),
  taxPercent: taxPercentSchema,
  discount: discountSchema,
  notes: createTextSchema(MAX_TEXT_LENGTH),
});

/** Returns the line with decimal strings in place of its typed amounts, or null when one of them is invalid. */
export const parseLineAmounts = memoizeByReference((line) => castValidInput(lineAmountsSchema, line));

export function isLineComplete(line) {
  return line.desc.trim() !== '' && parseLineAmounts(line) !== null;
}

/** Returns the amounts of the document as typed so far. Invalid input counts as zero. */
export function calculateTypedAmounts(values) {
  const content = {
    lines: values.lines.map(parseLineAmounts).filter(Boolean),
    taxRate: convertPercentToRate(castValidInput(taxPercentSchema, values.taxPercent) ?? '0'),
    discount: castValidInput(discountSchema, values.discount) ?? '0',
  };
  return { ...content, ...calculateTotals(content) };
}

export function getFormValues({ clientId, title, address, lines, taxRate, discount, notes, termsDays, dueDate }) {
  const amountTexts = { taxPercent: getTaxPercentText(taxRate), discount: isPositiveAmount(discount) ? discount : '' };
  return { clientId, title, address, lines, notes, termsDays, dueDate, ...amountTexts };
}

/** Converts all or some of the cast values to the API's fields. */
export function convertToApiFields(fields) {
  return { ...convertTaxPercentField(fields), ...(fields.discount === null && { discount: '0' }) };
}
