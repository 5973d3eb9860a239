import { isTimeZone } from '@truckside/domain/timeZones';
import { getCalendars, getLocales } from 'expo-localization';
import { isSupportedCountry } from 'libphonenumber-js';

export function getRegionSettings() {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    language: locale.languageCode,
    // regionCode can be null, or a region such as 419 (Latin America).
    country: isSupportedCountry(locale.regionCode) ? locale.regionCode : 'US',
    currency: locale.currencyCode ?? 'USD',
    // timeZone can be null, or an offset such as GMT+1.
    timeZone: isTimeZone(calendar.timeZone) ? calendar.timeZone : 'UTC',
    // firstWeekday is 1 for Sunday; weekStartsOn is 0.
    weekStartsOn: (calendar.firstWeekday ?? 1) - 1,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
