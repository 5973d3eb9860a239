import { formatPhoneNumber } from '@truckside/domain/phoneNumbers';

/** Creates the functions that turn a company's API values into text in `language`. A date is YYYY-MM-DD. */
export function createFormatter(language, { country, currency, timeZone }) {
  const locale = `${language}-${country}`;
  const currencyOptions = { style: 'currency', currency, minimumFractionDigits: 2 };
  const moneyFormat = new Intl.NumberFormat(locale, { ...currencyOptions, maximumFractionDigits: 2 });
  const rateFormat = new Intl.NumberFormat(locale, { ...currencyOptions, maximumFractionDigits: 4 });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 20 });
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const instantFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone });
  return {
    formatMoney: (amount) => moneyFormat.format(amount),
    formatRate: (rate) => rateFormat.format(rate),
    formatDecimal: (decimal) => decimalFormat.format(decimal),
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatInstantDate: (instant) => instantFormat.format(new Date(instant)),
    formatPhone: (e164Number) => (e164Number ? formatPhoneNumber(e164Number, country) : ''),
  };
}
