import { inArray } from 'drizzle-orm';
import { insertRows } from '../../db/bulkWrites.js';
import { softDeleteRows, updateRecord } from '../../db/records.js';
import { checklistItems } from '../checklists/tables.js';
import { workOrderSeriesEntity } from './entity.js';
import { selectPlannedVisits } from './visits.js';

/** Gives each of `visits` the checklist of its series, which is in `seriesList`. */
export async function insertVisitChecklists(context, seriesList, visits) {
  const textsBySeriesId = new Map(seriesList.map((series) => [series.id, series.checklistTexts]));
  const items = visits.flatMap(({ id, seriesId }) =>
    textsBySeriesId.get(seriesId).map((text, position) => ({ workOrderId: id, text, position })),
  );
  await insertRows(context, checklistItems, items);
}

export async function replaceSeriesChecklist(context, seriesId, { fromDate, checklistTexts }) {
  const series = await updateRecord(context, workOrderSeriesEntity, seriesId, { checklistTexts });
  const visits = (await selectPlannedVisits(context, [seriesId])).filter(
    ({ isLocked, occurrenceDate }) => !isLocked && occurrenceDate >= fromDate,
  );
  const visitIds = visits.map((visit) => visit.id);
  await softDeleteRows(context, checklistItems, inArray(checklistItems.workOrderId, visitIds));
  await insertVisitChecklists(context, [series], visits);
  return series;
}
