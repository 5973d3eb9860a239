import { getCrewIds, normalizeHelperIds } from '@truckside/domain/workOrders';
import { planVisitReassignments } from '@truckside/domain/workOrderSeries';
import { inArray } from 'drizzle-orm';
import { updateRowsById } from '../../db/bulkWrites.js';
import { selectRecords } from '../../db/records.js';
import { assertActiveMembers } from '../workOrders/validation.js';
import { updateWorkOrders } from '../workOrders/writes.js';
import { getActiveCrew, selectActiveMembers } from './crews.js';
import { workOrderSeriesEntity } from './entity.js';
import { workOrderSeries } from './tables.js';
import { selectPlannedVisits } from './visits.js';

/** A missing series is left out, so that the rest of a queued change still applies. Runs no query per series. */
export async function reassignSeriesList(context, edits) {
  const editsById = new Map(edits.map((edit) => [edit.id, { ...edit, helperIds: normalizeHelperIds(edit) }]));
  const seriesIds = [...editsById.keys()];
  const seriesList = await selectRecords(context, workOrderSeriesEntity, inArray(workOrderSeries.id, seriesIds));
  const addedMemberIds = seriesList.flatMap((series) =>
    getCrewIds(editsById.get(series.id)).filter((memberId) => !getCrewIds(series).includes(memberId)),
  );
  await assertActiveMembers(context, [...new Set(addedMemberIds)]);

  const activeMembers = await selectActiveMembers(context);
  const seriesEdits = seriesList
    .map((series) => editsById.get(series.id))
    .map((edit) => ({ ...edit, ...getActiveCrew(edit, activeMembers) }));
  await updateRowsById(context, workOrderSeries, seriesEdits, ['leadId', 'helperIds']);
  await updateWorkOrders(context, planVisitReassignments(seriesEdits, await selectPlannedVisits(context, seriesIds)));
  return { updatedIds: seriesEdits.map((edit) => edit.id) };
}
