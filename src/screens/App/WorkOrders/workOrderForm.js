import { MAX_ADDRESS_LENGTH, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { object } from 'yup';
import { getDefaultInterval } from '@utils/defaultInterval';
import {
  createChoiceSchema,
  createEndInstantSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '@utils/fieldSchemas';

const DEFAULT_DURATION_HOURS = 2;

export const workOrderSchema = object({
  title: createRequiredTextSchema(),
  clientId: createChoiceSchema(),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  end: createEndInstantSchema(),
  leadId: createChoiceSchema(),
  notes: createTextSchema(MAX_TEXT_LENGTH),
});

export function getEditableValues({ title, clientId, address, start, end, leadId, helperIds, notes }) {
  return { title, clientId, address, start, end, leadId, helperIds, notes };
}

/** `client` and `date` are optional. */
export function getNewWorkOrderValues({ client, date, timeZone }) {
  return {
    title: '',
    clientId: client?.id ?? '',
    address: client?.address ?? '',
    ...getDefaultInterval({ date, durationHours: DEFAULT_DURATION_HOURS, timeZone }),
    leadId: '',
    helperIds: [],
    notes: '',
  };
}
