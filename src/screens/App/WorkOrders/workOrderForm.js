import { convertToZonedTime } from '@truckside/domain/dates';
import { MAX_ADDRESS_LENGTH, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { object, string } from 'yup';
import { createChoiceSchema, createRequiredTextSchema, createTextSchema, deferTranslation } from '@utils/fieldSchemas';

const DEFAULT_DURATION_HOURS = 2;

export const workOrderSchema = object({
  title: createRequiredTextSchema(),
  clientId: createChoiceSchema(),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  end: string().test('order', deferTranslation('validation.endAfterStart'), (end, { parent }) => end > parent.start),
  leadId: createChoiceSchema(),
  notes: createTextSchema(MAX_TEXT_LENGTH),
});

export function getEditableValues({ title, clientId, address, start, end, leadId, helperIds, notes }) {
  return { title, clientId, address, start, end, leadId, helperIds, notes };
}

/** A new work order starts at the next full hour. `client` is optional. */
export function getNewWorkOrderValues({ client, timeZone }) {
  const currentHour = new Date(startOfHour(convertToZonedTime(new Date(), timeZone)).getTime());
  return {
    title: '',
    clientId: client?.id ?? '',
    address: client?.address ?? '',
    start: addHours(currentHour, 1).toISOString(),
    end: addHours(currentHour, 1 + DEFAULT_DURATION_HOURS).toISOString(),
    leadId: '',
    helperIds: [],
    notes: '',
  };
}
