import { normalizeSearchText } from '@truckside/domain/search';
import { getCountry } from 'countries-and-timezones';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';
import { isSupportedCountry } from 'libphonenumber-js';
import { sortByKey } from '@utils/collections';
import { DATE_LOCALES } from './formatter';

const COUNTRY_NAMES = { en: englishCountries.countries, es: spanishCountries.countries };

function sortOptions(options) {
  return sortByKey(options, (option) => normalizeSearchText(option.label));
}

export function getCountryOptions(language) {
  const entries = Object.entries(COUNTRY_NAMES[language]).filter(([country]) => isSupportedCountry(country));
  return sortOptions(entries.map(([country, names]) => ({ value: country, label: [names].flat()[0] })));
}

/** Lists the time zones of `country` by city, and `selectedTimeZone` even if it lies elsewhere. */
export function getTimeZoneOptions(country, selectedTimeZone) {
  const timeZones = new Set([selectedTimeZone, ...(getCountry(country)?.timezones ?? [])]);
  const getCityName = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');
  return sortOptions([...timeZones].map((timeZone) => ({ value: timeZone, label: getCityName(timeZone) })));
}

export function getWeekdayOptions(language) {
  const { localize } = DATE_LOCALES[language];
  return Array.from({ length: 7 }, (_, dayIndex) => ({ value: dayIndex, label: localize.day(dayIndex) }));
}
