import { getTimeInZone } from '@truckside/domain/dates';
import { listTimeZones } from '@truckside/domain/timeZones';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';
import { isSupportedCountry } from 'libphonenumber-js';
import { sortByText } from '@utils/search';
import { joinDetails } from '@utils/text';
import { DATE_LOCALES } from './formatter';
import { i18n } from './translations';

const COUNTRY_NAMES = { en: englishCountries.countries, es: spanishCountries.countries };

function sortOptions(options) {
  return sortByText(options, (option) => option.label);
}

export function getCountryOptions(language) {
  const entries = Object.entries(COUNTRY_NAMES[language]).filter(([country]) => isSupportedCountry(country));
  return sortOptions(entries.map(([country, names]) => ({ value: country, label: [names].flat()[0] })));
}

function buildTimeZoneOption(timeZone, language) {
  const t = i18n.getFixedT(language, 'team');
  const commonName = t('timeZones', { returnObjects: true })[timeZone];
  const wallClockTime = parseISO(`2000-01-01T${getTimeInZone(new Date(), timeZone)}`);
  const time = format(wallClockTime, 'p', { locale: DATE_LOCALES[language] });
  const locationName = timeZone.split('/').slice(1).reverse().join(', ').replaceAll('_', ' ');
  return {
    value: timeZone,
    label: commonName || locationName || timeZone,
    description: joinDetails(commonName && locationName, t('company.currentTime', { time })),
    isCommon: Boolean(commonName),
  };
}

/** Lists the time zones of `country`, and `selectedTimeZone` even if it lies elsewhere. Common ones come first. */
export function getTimeZoneOptions(country, selectedTimeZone, language) {
  const timeZones = new Set([selectedTimeZone, ...listTimeZones(country)]);
  const options = sortOptions([...timeZones].map((timeZone) => buildTimeZoneOption(timeZone, language)));
  return [...options.filter((option) => option.isCommon), ...options.filter((option) => !option.isCommon)];
}

export function getWeekdayOptions(language) {
  const { localize } = DATE_LOCALES[language];
  return Array.from({ length: 7 }, (_, dayIndex) => ({ value: dayIndex, label: localize.day(dayIndex) }));
}
