import { getDateInZone } from '@truckside/domain/dates';
import { moveIntervalToDate } from '@truckside/domain/intervals';
import { MAX_ADDRESS_LENGTH, MAX_TEXT_LENGTH, MAX_VISIT_DAYS } from '@truckside/domain/limits';
import { getHorizonDate, getTemplateFields, isVisitTooLong, listVisitDates } from '@truckside/domain/workOrderSeries';
import { object, string } from 'yup';
import { getDefaultInterval } from '@utils/defaultInterval';
import {
  createChoiceSchema,
  createEndInstantSchema,
  createMoneySchema,
  createRepeatUntilSchema,
  createRequiredTextSchema,
  createTextSchema,
  deferTranslation,
} from '@utils/fieldSchemas';

const DEFAULT_DURATION_HOURS = 2;
const SCHEDULE_FIELDS = ['start', 'end', 'leadId', 'helperIds', 'repeat', 'repeatUntil'];

/** Tells whether the form must ask how `estimate` (optional) prices the later visits. */
export function needsLaterVisitBilling(estimate, { repeat, clientId }) {
  return Boolean(estimate) && !estimate.isPerVisit && estimate.clientId === clientId && repeat !== 'none';
}

export function createWorkOrderSchema(timeZone, estimate) {
  return object({
    title: createRequiredTextSchema(),
    clientId: createChoiceSchema(),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    end: createEndInstantSchema().test({
      name: 'visitLength',
      params: { max: MAX_VISIT_DAYS },
      message: deferTranslation('series:validation.visitTooLong'),
      test: (end, { parent }) => parent.repeat === 'none' || !isVisitTooLong(parent, timeZone),
    }),
    repeatUntil: createRepeatUntilSchema(timeZone),
    laterVisitBilling: string().when(['repeat', 'clientId'], {
      is: (repeat, clientId) => needsLaterVisitBilling(estimate, { repeat, clientId }),
      then: createChoiceSchema,
    }),
    leadId: createChoiceSchema(),
    price: createMoneySchema(),
    notes: createTextSchema(MAX_TEXT_LENGTH),
  });
}

/** `record` is a work order or a series. */
export function getEditableValues({ repeat = 'none', repeatUntil = null, ...record }) {
  return { ...getTemplateFields(record), price: record.price ?? '', repeat, repeatUntil };
}

export function hasScheduleFields(changedFields) {
  return SCHEDULE_FIELDS.some((field) => field in changedFields);
}

/** Returns the work orders that the form's `fields` would schedule in 8 weeks. The first has `firstId`, if given. */
export function listProposedWorkOrders(fields, timeZone, firstId) {
  const startDate = getDateInZone(fields.start, timeZone);
  return listVisitDates(fields, startDate, getHorizonDate(startDate), timeZone).map((date) => ({
    ...fields,
    ...moveIntervalToDate(fields, date, timeZone),
    id: firstId && date === startDate ? firstId : date,
    status: 'scheduled',
  }));
}

/** `client` and `date` are optional. */
export function getNewWorkOrderValues({ client, date, repeat = 'none', timeZone }) {
  return {
    title: '',
    clientId: client?.id ?? '',
    address: client?.address ?? '',
    ...getDefaultInterval({ date, durationHours: DEFAULT_DURATION_HOURS, timeZone }),
    leadId: '',
    helperIds: [],
    notes: '',
    price: '',
    taxable: true,
    billable: true,
    repeat,
    repeatUntil: null,
  };
}
