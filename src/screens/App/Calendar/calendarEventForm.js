import { CALENDAR_EVENT_DEFAULTS, copyOccurrences } from '@truckside/domain/calendarEvents';
import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { object } from 'yup';
import { getDefaultInterval } from '@utils/defaultInterval';
import {
  createEndInstantSchema,
  createRequiredTextSchema,
  createTextSchema,
  createRepeatUntilSchema,
} from '@utils/fieldSchemas';

export function createCalendarEventSchema(timeZone) {
  return object({
    title: createRequiredTextSchema(),
    end: createEndInstantSchema(),
    repeatUntil: createRepeatUntilSchema(timeZone),
    notes: createTextSchema(MAX_TEXT_LENGTH),
  });
}

function getEditableValues({ title, start, end, repeat, repeatUntil, memberIds, notes }) {
  return { title, start, end, repeat, repeatUntil, memberIds, notes };
}

/** Returns the values of `selection` of `event`, or with no `event` those of a new one on `selection.date`. */
export function getInitialValues(event, selection, timeZone) {
  if (event) return getEditableValues(selection.scope === 'all' ? event : copyOccurrences(event, selection, timeZone));
  const interval = getDefaultInterval({ date: selection.date, durationHours: 1, timeZone });
  return getEditableValues({ ...CALENDAR_EVENT_DEFAULTS, title: '', ...interval });
}
