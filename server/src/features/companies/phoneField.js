import { normalizePhoneNumber } from '@truckside/domain/phoneNumbers';
import { createValidationError } from '../../errors.js';

/** Converts the request field `phone` to E.164. An omitted value stays undefined, and an empty one becomes null. */
export function normalizePhoneField(phone, country) {
  if (phone === undefined) return undefined;
  if (!phone) return null;
  const e164Number = normalizePhoneNumber(phone, country);
  if (!e164Number)
    throw createValidationError({ phone: `Expected a phone number of country ${country}, or a + prefix` });
  return e164Number;
}
