import { getDateInZone } from '@truckside/domain/dates';
import { moveIntervalToDate } from '@truckside/domain/intervals';
import { MAX_VISIT_DAYS } from '@truckside/domain/limits';
import { getCrewIds } from '@truckside/domain/workOrders';
import {
  getHorizonDate,
  getTemplateFields,
  isVisitTooLong,
  planBulkTransition,
  SERIES_PLANNERS,
} from '@truckside/domain/workOrderSeries';
import { inArray, sql } from 'drizzle-orm';
import { updateRowsById } from '../../db/bulkWrites.js';
import { getRecord, insertRecord, selectRecords, updateRecord } from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { selectChecklistItems } from '../checklists/service.js';
import { clientEntity } from '../clients/entity.js';
import { updateCompanyRow } from '../companies/service.js';
import { companies } from '../companies/tables.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { workOrders } from '../workOrders/tables.js';
import { assertActiveMembers, assertEndAfterStart, assertSupportedYears } from '../workOrders/validation.js';
import { deleteWorkOrders, updateWorkOrders } from '../workOrders/writes.js';
import { completeCrewChanges } from './crews.js';
import { workOrderSeriesEntity } from './entity.js';
import { generateVisits } from './generation.js';
import { workOrderSeries } from './tables.js';
import { selectPlannedVisits } from './visits.js';

function assertValidSchedule({ start, end, repeatUntil }, timeZone) {
  assertEndAfterStart({ start, end });
  const startDate = getDateInZone(start, timeZone);
  if (isVisitTooLong({ start, end }, timeZone)) {
    throw createValidationError({ end: `Expected at most ${MAX_VISIT_DAYS} days after start ${start}` });
  }
  if (repeatUntil && repeatUntil < startDate) {
    throw createValidationError({ repeatUntil: `Expected the start date ${startDate} or later` });
  }
}

export async function createSeries(context, { workOrderId, ...fields }) {
  const { now, timeZone } = context;
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  if (workOrder.seriesId) {
    throw new ApiError(409, 'already_repeats', `workOrderId ${workOrderId} has seriesId ${workOrder.seriesId}`);
  }
  assertValidSchedule({ ...workOrder, ...fields }, timeZone);

  const checklistTexts = (await selectChecklistItems(context, workOrderId)).map((item) => item.text);
  const series = await insertRecord(context, workOrderSeriesEntity, {
    ...getTemplateFields(workOrder),
    ...fields,
    checklistTexts,
    pauses: [],
  });
  const occurrenceDate = getDateInZone(workOrder.start, timeZone);
  await updateRecord(context, workOrderEntity, workOrderId, { seriesId: series.id, occurrenceDate });
  await generateVisits(context, [series], occurrenceDate);
  // An earlier date stays, because the company's other series are generated only that far.
  const horizonDate = getHorizonDate(getDateInZone(now, timeZone));
  await updateCompanyRow(context, {
    visitsGeneratedThrough: sql`least(${companies.visitsGeneratedThrough}, ${horizonDate})`,
  });
  return series;
}

function assertValidPlan({ seriesChanges, visitEdits, occurrenceEdits }) {
  for (const { start, end, repeatUntil, occurrenceDate } of [seriesChanges, ...visitEdits, ...occurrenceEdits]) {
    assertSupportedYears({ start, end, repeatUntil, occurrenceDate });
  }
}

/** Frees the dates of removed visits, so that a resumed series can fill them. */
async function saveOccurrenceDates(context, { occurrenceEdits = [], removedIds }) {
  const releasedDates = removedIds.map((id) => ({ id, occurrenceDate: null }));
  await updateRowsById(context, workOrders, [...occurrenceEdits, ...releasedDates], ['occurrenceDate']);
}

/** @param {keyof typeof SERIES_PLANNERS} operation */
export async function changeSeries(context, seriesId, operation, input) {
  const { timeZone } = context;
  const previous = await getRecord(context, workOrderSeriesEntity, seriesId);
  const firstOccurrence = { ...moveIntervalToDate(previous, input.fromDate, timeZone), ...input };
  assertValidSchedule(firstOccurrence, timeZone);
  if (input.clientId) await getRecord(context, clientEntity, input.clientId);
  const addedIds = getCrewIds({ ...previous, ...input }).filter((memberId) => !getCrewIds(previous).includes(memberId));
  await assertActiveMembers(context, addedIds);

  const changes = await completeCrewChanges(context, previous, input);
  const plan = SERIES_PLANNERS[operation](previous, await selectPlannedVisits(context, [seriesId]), changes, timeZone);
  assertValidPlan(plan);
  const series = await updateRecord(context, workOrderSeriesEntity, seriesId, plan.seriesChanges);
  await saveOccurrenceDates(context, plan);
  await deleteWorkOrders(context, plan.removedIds);
  await updateWorkOrders(context, plan.visitEdits);
  await generateVisits(context, [series], getDateInZone(firstOccurrence.start, timeZone));
  return series;
}

/** A missing series is left out, so that the rest of a queued change still applies. Runs no query per series. */
export async function transitionSeriesList(context, { seriesIds, ...transition }) {
  const selectSeriesList = () => selectRecords(context, workOrderSeriesEntity, inArray(workOrderSeries.id, seriesIds));
  const visits = await selectPlannedVisits(context, seriesIds);
  const plan = planBulkTransition(await selectSeriesList(), visits, transition, context.timeZone);
  await updateRowsById(context, workOrderSeries, plan.seriesEdits, ['pauses']);
  await saveOccurrenceDates(context, plan);
  await deleteWorkOrders(context, plan.removedIds);
  await generateVisits(context, await selectSeriesList(), transition.fromDate);
  return { updatedIds: plan.seriesEdits.map((edit) => edit.id) };
}
