import { parseDecimalInput } from '@truckside/domain/decimalInput';
import { MAX_TAX_PERCENT_PLACES } from '@truckside/domain/financialDocs';
import { convertPercentToRate, convertRateToPercent, isPositiveAmount } from '@truckside/domain/money';
import { i18n } from '@i18n/translations';
import { createMoneySchema, createParsedSchema, deferTranslation } from './fieldSchemas';

const COMMON_TERMS_DAYS = [0, 7, 15, 30, 45, 60];

export function createPercentSchema(maxPlaces, messageKey) {
  function parsePercent(text) {
    // No percentage has a thousands separator, so the comma in "9,975" is a decimal one.
    const percent = parseDecimalInput(text.replace(',', '.'), maxPlaces);
    return Number(percent) <= 100 ? percent : null;
  }

  return createParsedSchema(parsePercent, messageKey);
}

export const percentSchema = createPercentSchema(MAX_TAX_PERCENT_PLACES, 'financialDocs:validation.taxPercent');
export const requiredMoneySchema = createMoneySchema().required(deferTranslation('validation.required'));

export function getTaxPercentText(taxRate) {
  return isPositiveAmount(taxRate) ? convertRateToPercent(taxRate) : '';
}

/** Replaces a form's cast `taxPercent`, if `fields` has one, with the API's `taxRate`. */
export function convertTaxPercentField({ taxPercent, ...fields }) {
  return taxPercent === undefined ? fields : { ...fields, taxRate: convertPercentToRate(taxPercent ?? '0') };
}

/** Returns picker options for the common payment terms and for `selectedDays`. */
export function getTermsOptions(selectedDays) {
  return [...new Set([...COMMON_TERMS_DAYS, selectedDays])].map((count) => ({
    value: count,
    label: i18n.t(count === 0 ? 'financialDocs:terms.onReceipt' : 'financialDocs:terms.days', { count }),
  }));
}
