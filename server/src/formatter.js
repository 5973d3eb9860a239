import { getDateInZone } from '@truckside/domain/dates';
import { createNumberFormatters } from '@truckside/domain/numberFormats';
import { formatPhoneNumber } from '@truckside/domain/phoneNumbers';

/** Creates the functions that turn a company's API values into text in `language`. A date is YYYY-MM-DD. */
export function createFormatter(language, { country, currency, timeZone }) {
  const dateFormat = new Intl.DateTimeFormat(`${language}-${country}`, { dateStyle: 'medium', timeZone: 'UTC' });
  const formatDate = (date) => dateFormat.format(new Date(date));
  return {
    ...createNumberFormatters({ language, country, currency }),
    formatDate,
    formatInstantDate: (instant) => formatDate(getDateInZone(instant, timeZone)),
    formatPhone: (e164Number) => (e164Number ? formatPhoneNumber(e164Number, country) : ''),
  };
}
