import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `text` in E.164 form, or null when it is not a valid number. `country` applies to national numbers. */
export function normalizePhoneNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Formats an E.164 number nationally when it shares `country`'s calling code, and internationally otherwise. */
export function formatPhoneNumber(e164Number, country) {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  const nationalText = phoneNumber.formatNational();
  return normalizePhoneNumber(nationalText, country) === e164Number ? nationalText : phoneNumber.formatInternational();
}
