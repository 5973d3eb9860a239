import { addDaysToDate, getDateInZone, getTimeInZone } from '@truckside/domain/dates';
import { createNumberFormatters } from '@truckside/domain/numberFormats';
import { formatPhoneNumber } from '@truckside/domain/phoneNumbers';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { capitalizeFirstLetter, joinDetails } from '@utils/text';
import { i18n } from './translations';

export const DATE_LOCALES = { en: enUS, es };

const NO_BREAK_SPACE = '\u00A0';

/** Creates the functions that turn API values into text. A date is YYYY-MM-DD; instants are shown in `timeZone`. */
export function createFormatter({ language, country, timeZone, currency, uses24HourClock }) {
  const t = i18n.getFixedT(language);
  const locale = DATE_LOCALES[language];
  const timePattern = uses24HourClock ? 'HH:mm' : `h:mm${NO_BREAK_SPACE}a`;
  const numberFormatters = createNumberFormatters({ language, country, currency });
  // A picker formats the dates of thousands of work orders, which fall on about a hundred days.
  const dateTexts = new Map();

  const getDate = (instant) => getDateInZone(instant, timeZone);
  /** Formats a wall-clock time given as HH:mm. */
  const formatWallTime = (time) => formatDateAs(`2000-01-01T${time}`, timePattern);
  const formatTime = (instant) => formatWallTime(getTimeInZone(instant, timeZone));

  /** Formats `date` with a date-fns pattern. Spanish weekdays and months are returned in lowercase. */
  function formatDateAs(date, pattern) {
    return format(parseISO(date), pattern, { locale });
  }

  function formatDate(date) {
    const isCurrentYear = date.slice(0, 4) === getDate(new Date()).slice(0, 4);
    const patternKey = isCurrentYear ? 'formats.date' : 'formats.dateWithYear';
    const cacheKey = `${patternKey} ${date}`;
    if (!dateTexts.has(cacheKey)) dateTexts.set(cacheKey, formatDateAs(date, t(patternKey)));
    return dateTexts.get(cacheKey);
  }

  function formatDateRange(firstDate, lastDate) {
    return firstDate === lastDate ? formatDate(firstDate) : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
  }

  /** A date range with no weekdays, and always with its year. */
  function formatPeriod(firstDate, lastDate) {
    if (firstDate === lastDate) return formatDateAs(lastDate, t('formats.dateWithYear'));
    const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
    const firstText = formatDateAs(firstDate, t(isSameYear ? 'formats.monthAndDay' : 'formats.dateWithYear'));
    return `${firstText} – ${formatDateAs(lastDate, t('formats.dateWithYear'))}`;
  }

  function formatDayHeading(date, today) {
    const relativeNames = {
      [addDaysToDate(today, -1)]: t('yesterday'),
      [today]: t('today'),
      [addDaysToDate(today, 1)]: t('tomorrow'),
    };
    return capitalizeFirstLetter(joinDetails(relativeNames[date], formatDate(date)));
  }

  function formatDateTime(instant) {
    return joinDetails(formatDate(getDate(instant)), formatTime(instant));
  }

  /** Omits the date of an instant that is today. */
  function formatRecentTime(instant) {
    return getDate(instant) === getDate(new Date()) ? formatTime(instant) : formatDateTime(instant);
  }

  function formatTimeRange(start, end) {
    const [startText, endText] = [formatTime(start), formatTime(end)];
    if (getDate(start) !== getDate(end)) return `${startText} – ${formatDateTime(end)}`;
    const [startDigits, startPeriod] = startText.split(NO_BREAK_SPACE);
    return `${endText.split(NO_BREAK_SPACE)[1] === startPeriod ? startDigits : startText} – ${endText}`;
  }

  function formatDuration(milliseconds) {
    const totalMinutes = Math.round(milliseconds / 60_000);
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (hours === 0) return t('formats.minutes', { minutes });
    return t(minutes === 0 ? 'formats.hours' : 'formats.hoursAndMinutes', { hours, minutes });
  }

  function formatFileSize(sizeBytes) {
    if (sizeBytes < 1e6) return `${Math.ceil(sizeBytes / 1e3)}${NO_BREAK_SPACE}KB`;
    const [unitBytes, unit] = sizeBytes < 1e9 ? [1e6, 'MB'] : [1e9, 'GB'];
    return `${numberFormatters.formatDecimal((sizeBytes / unitBytes).toFixed(1))}${NO_BREAK_SPACE}${unit}`;
  }

  return {
    ...numberFormatters,
    formatDate,
    formatDateAs,
    formatDateRange,
    formatDateTime,
    formatDayHeading,
    formatDuration,
    formatFileSize,
    formatPeriod,
    formatRecentTime,
    formatTime,
    formatTimeRange,
    formatInstantDate: (instant) => formatDate(getDate(instant)),
    formatSchedule: (start, end) => joinDetails(formatDate(getDate(start)), formatTimeRange(start, end)),
    formatDecimalHours: (hours) => t('formats.hours', { hours: numberFormatters.formatDecimal(hours) }),
    formatWallTime,
    formatHour: (hour) => format(new Date(2000, 0, 1, hour), uses24HourClock ? 'HH:mm' : 'h a', { locale }),
    formatPhone: (e164Number) => (e164Number ? formatPhoneNumber(e164Number, country) : ''),
  };
}
