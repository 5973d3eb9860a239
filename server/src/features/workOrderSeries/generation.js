import { addDaysToDate, getDateInZone } from '@truckside/domain/dates';
import { moveIntervalToDate } from '@truckside/domain/intervals';
import { getHorizonDate, getTemplateFields, listVisitDates } from '@truckside/domain/workOrderSeries';
import { and, eq, gte, inArray, isNull, or } from 'drizzle-orm';
import { selectRecords } from '../../db/records.js';
import { updateCompanyRow } from '../companies/service.js';
import { workOrders } from '../workOrders/tables.js';
import { insertWorkOrders } from '../workOrders/writes.js';
import { insertVisitChecklists } from './checklists.js';
import { getActiveCrew, selectActiveMembers } from './crews.js';
import { workOrderSeriesEntity } from './entity.js';
import { workOrderSeries } from './tables.js';

const getOccurrenceKey = (seriesId, date) => `${seriesId} ${date}`;

/** Deleted visits count, so that they are not created again. */
async function selectOccurrenceKeys({ db, companyId }, seriesList, firstDate) {
  const seriesIds = seriesList.map((series) => series.id);
  const { seriesId, occurrenceDate } = workOrders;
  const rows = await db
    .select({ seriesId, occurrenceDate })
    .from(workOrders)
    .where(and(eq(workOrders.companyId, companyId), inArray(seriesId, seriesIds), gte(occurrenceDate, firstDate)));
  return new Set(rows.map((row) => getOccurrenceKey(row.seriesId, row.occurrenceDate)));
}

/** Creates the missing visits of `seriesList` from `fromDate` to the horizon, but none in the past. */
export async function generateVisits(context, seriesList, fromDate) {
  const { now, timeZone } = context;
  const today = getDateInZone(now, timeZone);
  const firstDate = fromDate > today ? fromDate : today;
  const existingKeys = await selectOccurrenceKeys(context, seriesList, firstDate);
  const activeMembers = await selectActiveMembers(context);

  const visits = seriesList.flatMap((series) =>
    listVisitDates(series, firstDate, getHorizonDate(today), timeZone)
      .filter((date) => !existingKeys.has(getOccurrenceKey(series.id, date)))
      .map((date) => ({
        ...getTemplateFields(series),
        ...getActiveCrew(series, activeMembers),
        ...moveIntervalToDate(series, date, timeZone),
        seriesId: series.id,
        occurrenceDate: date,
      })),
  );
  if (visits.length === 0) return;
  await insertVisitChecklists(context, seriesList, await insertWorkOrders(context, visits, 'generated'));
}

/** @type {import('../dueTasks/service.js').DueTask} */
export const visitGenerationTask = {
  companyFields: ['visitsGeneratedThrough', 'timeZone'],
  isDue: ({ visitsGeneratedThrough, timeZone }, now) =>
    visitsGeneratedThrough !== null && visitsGeneratedThrough < getHorizonDate(getDateInZone(now, timeZone)),
  async run(context, { visitsGeneratedThrough, timeZone }) {
    const fromDate = addDaysToDate(visitsGeneratedThrough, 1);
    const isRunning = or(isNull(workOrderSeries.repeatUntil), gte(workOrderSeries.repeatUntil, fromDate));
    await generateVisits(context, await selectRecords(context, workOrderSeriesEntity, isRunning), fromDate);
    await updateCompanyRow(context, { visitsGeneratedThrough: getHorizonDate(getDateInZone(context.now, timeZone)) });
  },
};
