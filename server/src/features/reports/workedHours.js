import { groupByKey } from '@truckside/domain/collections';
import { convertToHours, sumWorkedMilliseconds } from '@truckside/domain/hours';
import { and, eq, isNotNull } from 'drizzle-orm';
import { scopeToViewer } from '../../db/records.js';
import { members } from '../members/tables.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { timeEntries } from '../timeEntries/tables.js';

function sumHours(entries) {
  return convertToHours(sumWorkedMilliseconds(entries));
}

/** Sums the closed time entries that satisfy `conditions` and that the context's member may see. */
export async function getWorkedHours(context, ...conditions) {
  const { memberId, entryType, clockIn, clockOut, breaks } = timeEntries;
  const entries = await context.db
    .select({ memberId, memberName: members.name, entryType, clockIn, clockOut, breaks })
    .from(timeEntries)
    .innerJoin(members, and(eq(members.companyId, timeEntries.companyId), eq(members.id, memberId)))
    .where(scopeToViewer(context, timeEntryEntity, isNotNull(clockOut), ...conditions));

  const entriesByType = groupByKey(entries, (entry) => entry.entryType);
  return {
    total: sumHours(entries),
    byEntryType: Object.fromEntries([...entriesByType].map(([type, group]) => [type, sumHours(group)])),
    byMember: [...groupByKey(entries, (entry) => entry.memberId).values()]
      .map((group) => ({ name: group[0].memberName, hours: sumHours(group) }))
      .sort((first, second) => second.hours - first.hours),
  };
}
