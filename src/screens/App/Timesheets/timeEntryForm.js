import { closeOpenBreak, isStaleTimeEntry } from '@truckside/domain/clock';
import { getDateInZone, getInstantInZone } from '@truckside/domain/dates';
import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { findTimeEntryError } from '@truckside/domain/timeEntries';
import { object, string } from 'yup';
import { i18n } from '@i18n/translations';
import { pickChangedFields } from '@utils/collections';
import { createChoiceSchema, createRequiredTextSchema } from '@utils/fieldSchemas';

const DEFAULT_START_TIME = '08:00';
const DEFAULT_END_TIME = '16:00';

function omitLocations(breaks) {
  return breaks.map(({ start, end }) => ({ start, end }));
}

/** Returns the scheduled times of a `workOrder` that ends on `date`, or else a standard workday. */
function getDefaultInstants(workOrder, date, timeZone) {
  if (workOrder && getDateInZone(workOrder.end, timeZone) === date) {
    return { clockIn: workOrder.start, clockOut: workOrder.end };
  }
  return {
    clockIn: getInstantInZone(date, DEFAULT_START_TIME, timeZone),
    clockOut: getInstantInZone(date, DEFAULT_END_TIME, timeZone),
  };
}

/** `workOrder` is optional, and starts on `date`. */
export function buildNewTimeEntry({ memberId = '', workOrder, date }, timeZone) {
  return {
    memberId,
    entryType: 'job',
    workOrderId: workOrder?.id ?? null,
    ...getDefaultInstants(workOrder, date, timeZone),
    breaks: [],
  };
}

export function getInitialValues({ memberId, entryType, workOrderId, clockIn, clockOut, breaks }, { closesEntry }) {
  const now = new Date().toISOString();
  const isForgotten = !clockOut && isStaleTimeEntry({ clockIn }, now);
  return {
    memberId,
    entryType,
    workOrderId: workOrderId ?? '',
    clockIn,
    // `now` would pay a forgotten entry overnight. `clockIn` gives its date, and is invalid until a time is chosen.
    clockOut: clockOut ?? (isForgotten ? clockIn : now),
    isOpen: !clockOut && !closesEntry,
    breaks: omitLocations(breaks),
    reason: isForgotten && closesEntry ? i18n.t('clock:flags.manual_time') : '',
  };
}

function validateInstants({ clockIn, clockOut, isOpen, breaks }, { createError }) {
  const end = isOpen ? null : clockOut;
  if (end === clockIn) return createError({ path: 'clockOut', message: i18n.t('validation.endAfterStart') });
  const error = findTimeEntryError({ clockIn, clockOut: end, breaks: closeOpenBreak(breaks, end, null) }, new Date());
  return !error || createError({ path: error.path, message: i18n.t(`timesheets:validation.${error.code}`) });
}

export const timeEntryFormSchema = object({
  memberId: createChoiceSchema(),
  workOrderId: string().when('entryType', { is: 'shop', otherwise: createChoiceSchema }),
  reason: createRequiredTextSchema(MAX_TEXT_LENGTH),
}).test('instants', validateInstants);

/** Returns the request body for the form's cast `fields`. */
export function buildTimeEntryFields({ isOpen, clockOut, workOrderId, ...fields }) {
  return { ...fields, workOrderId: fields.entryType === 'shop' ? null : workOrderId, ...(!isOpen && { clockOut }) };
}

/** Leaves out what equals `timeEntry`, so that clock actions made while the form was open survive. */
export function buildTimeEntryChanges(timeEntry, fields) {
  return pickChangedFields({ ...timeEntry, breaks: omitLocations(timeEntry.breaks) }, buildTimeEntryFields(fields));
}
