import { getCalendars, getLocales } from 'expo-localization';

export function getRegionSettings() {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    language: locale.languageCode,
    country: locale.regionCode ?? 'US',
    currency: locale.currencyCode ?? 'USD',
    timeZone: calendar.timeZone ?? 'UTC',
    // firstWeekday is 1 for Sunday; weekStartsOn is 0.
    weekStartsOn: (calendar.firstWeekday ?? 1) - 1,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
