import { getDateInZone } from '@truckside/domain/dates';
import { parseDecimalInput } from '@truckside/domain/decimalInput';
import { MAX_QUANTITY_PLACES } from '@truckside/domain/financialDocs';
import { MAX_MONEY_DIGITS, MAX_NAME_LENGTH } from '@truckside/domain/limits';
import { normalizePhoneNumber } from '@truckside/domain/phoneNumbers';
import { string } from 'yup';
import { i18n } from '@i18n/translations';

// Each schema validates a field's typed text and casts it to the API's value.

/** Returns a Yup message that is translated at validation time. */
export function deferTranslation(key) {
  return ({ max, min }) => i18n.t(key, { max, min });
}

export function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return string().trim().max(maxLength, deferTranslation('validation.tooLong')).default('');
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).required(deferTranslation('validation.required'));
}

export function createChoiceSchema() {
  return string().required(deferTranslation('validation.choose'));
}

/** For the field `end`, beside a field `start`. */
export function createEndInstantSchema() {
  return string().test('order', deferTranslation('validation.endAfterStart'), (end, { parent }) => end > parent.start);
}

/** For the field `repeatUntil`, beside a field `start`. */
export function createRepeatUntilSchema(timeZone) {
  const isAfterStart = (date, { parent }) => !date || date >= getDateInZone(parent.start, timeZone);
  return string().nullable().test('order', deferTranslation('calendar:dateRange.order'), isAfterStart);
}

function createNullableTextSchema() {
  return string()
    .transform((text) => text?.trim() || null)
    .nullable()
    .default(null);
}

/** `parseText` returns the canonical form of valid text, and null otherwise. Empty text casts to null. */
export function createParsedSchema(parseText, messageKey) {
  return createNullableTextSchema()
    .transform((text) => text && (parseText(text) ?? text))
    .test('format', deferTranslation(messageKey), (text) => !text || parseText(text) !== null);
}

export function createPhoneSchema(country) {
  return createParsedSchema((text) => normalizePhoneNumber(text, country), 'validation.phone');
}

export function createEmailSchema() {
  return createNullableTextSchema()
    .email(deferTranslation('validation.email'))
    .max(MAX_NAME_LENGTH, deferTranslation('validation.tooLong'));
}

export function createMoneySchema() {
  return createParsedSchema((text) => parseDecimalInput(text, 2), 'validation.money').test(
    'range',
    deferTranslation('validation.tooLarge'),
    (amount) => !(Number(amount) >= 10 ** MAX_MONEY_DIGITS),
  );
}

function parseQuantity(text) {
  const quantity = parseDecimalInput(text, MAX_QUANTITY_PLACES);
  return Number(quantity) > 0 && Number(quantity) < 10 ** MAX_MONEY_DIGITS ? quantity : null;
}

export function createQuantitySchema() {
  return createParsedSchema(parseQuantity, 'financialDocs:validation.quantity').required(
    deferTranslation('validation.required'),
  );
}
