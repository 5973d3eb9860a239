import { MAX_LINE_DESCRIPTION_LENGTH } from '@truckside/domain/financialDocs';
import { MAX_ADDRESS_LENGTH, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { calculateTotals, convertPercentToRate, convertRateToPercent, isPositiveAmount } from '@truckside/domain/money';
import { yupToFormErrors } from 'formik';
import { array, lazy, object } from 'yup';
import { memoizeByReference } from '@utils/collections';
import {
  createChoiceSchema,
  createMoneySchema,
  createQuantitySchema,
  createRequiredTextSchema,
  createTextSchema,
  deferTranslation,
} from '@utils/fieldSchemas';
import { convertTaxPercentField, getTaxPercentText, requiredMoneySchema, percentSchema } from '@utils/financialFields';

function castValidInput(schema, input) {
  return schema.isValidSync(input) ? schema.cast(input) : null;
}

const lineAmountsSchema = object({
  qty: createQuantitySchema(),
  unitPrice: requiredMoneySchema,
});

const lineSchema = lineAmountsSchema.shape({ desc: createRequiredTextSchema(MAX_LINE_DESCRIPTION_LENGTH) });

const discountAmountSchema = createMoneySchema().test(
  'amount',
  deferTranslation('financialDocs:validation.discountPercent'),
  (_, { originalValue }) => !originalValue?.includes('%'),
);

const discountSchema = lazy(({ type }) => object({ value: type === 'percent' ? percentSchema : discountAmountSchema }));

export const financialDocSchema = object({
  clientId: createChoiceSchema(),
  title: createTextSchema(),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  lines: array(lineSchema),
  taxPercent: percentSchema,
  discount: discountSchema,
  notes: createTextSchema(MAX_TEXT_LENGTH),
});

function findErrors(schema, input) {
  try {
    schema.validateSync(input, { abortEarly: false });
    return undefined;
  } catch (error) {
    return yupToFormErrors(error);
  }
}

const findLineErrors = memoizeByReference((line) => findErrors(lineSchema, line));

/** Returns the errors of `financialDocSchema`, validating only the lines that changed since the last call. */
export function validateFormValues({ lines, ...otherValues }) {
  const lineErrors = lines.map(findLineErrors);
  return { ...findErrors(financialDocSchema, otherValues), ...(lineErrors.some(Boolean) && { lines: lineErrors }) };
}

/** Returns the line with decimal strings in place of its typed amounts, or null when one of them is invalid. */
export const parseLineAmounts = memoizeByReference((line) => castValidInput(lineAmountsSchema, line));

export function isLineComplete(line) {
  return line.desc.trim() !== '' && parseLineAmounts(line) !== null;
}

function convertDiscountField({ type, value }) {
  return type === 'percent'
    ? { discount: '0', discountRate: value && convertPercentToRate(value) }
    : { discount: value ?? '0', discountRate: null };
}

/** Returns the rates and totals of the document as typed so far. Invalid input counts as zero. */
export const calculateTypedAmounts = memoizeByReference((values) => {
  const content = {
    lines: values.lines.map(parseLineAmounts).filter(Boolean),
    taxRate: convertPercentToRate(castValidInput(percentSchema, values.taxPercent) ?? '0'),
    ...convertDiscountField(castValidInput(discountSchema, values.discount) ?? {}),
  };
  return { ...content, ...calculateTotals(content) };
});

function getDiscountField({ discount, discountRate }) {
  if (discountRate) return { type: 'percent', value: convertRateToPercent(discountRate) };
  return isPositiveAmount(discount) ? { type: 'amount', value: discount } : { type: 'percent', value: '' };
}

export function getFormValues(financialDoc) {
  const { clientId, title, address, lines, taxRate, notes, termsDays, dueDate } = financialDoc;
  const amountFields = { taxPercent: getTaxPercentText(taxRate), discount: getDiscountField(financialDoc) };
  return { clientId, title, address, lines, notes, termsDays, dueDate, ...amountFields };
}

/** Converts all or some of the cast values to the API's fields. */
export function convertToApiFields(fields) {
  return { ...convertTaxPercentField(fields), ...(fields.discount && convertDiscountField(fields.discount)) };
}
