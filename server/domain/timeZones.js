import moment from 'moment-timezone';

// Node and each phone have their own copy of the time zone rules, often outdated. With one package's rules, the app and
// the server agree on every date and wall-clock time.

export function isTimeZone(timeZone) {
  // The lookup alone would accept "America_Chicago", because it does not distinguish "_" from "/".
  const zone = moment.tz.zone(timeZone);
  return zone !== null && zone.name.toLowerCase() === timeZone.toLowerCase();
}

/** `country` is an ISO 3166-1 alpha-2 code. */
export function listTimeZones(country) {
  return moment.tz.zonesForCountry(country) ?? [];
}

/** Returns the offset from UTC of `timeZone` at `date`, a Date, in minutes. It is positive east of Greenwich. */
export function getOffsetMinutes(timeZone, date) {
  return -moment.tz.zone(timeZone).utcOffset(date.getTime());
}
