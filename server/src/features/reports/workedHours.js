import { groupByKey, sumBy } from '@truckside/domain/collections';
import { getDateRangeInterval } from '@truckside/domain/dates';
import { convertToHours } from '@truckside/domain/hours';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { isInInterval } from '../../db/conditions.js';
import { scopeToCompany, scopeToViewer } from '../../db/records.js';
import { getCompany } from '../companies/service.js';
import { members } from '../members/tables.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { timeEntries } from '../timeEntries/tables.js';

const { memberId, entryType, clockIn, clockOut, breaks } = timeEntries;

// The SQL form of getWorkedMilliseconds, since a year has too many entries to load.
export const workedInterval = sql`${clockOut} - ${clockIn} - case when jsonb_array_length(${breaks}) = 0 then interval '0' else (
  select sum((value ->> 'end')::timestamptz - (value ->> 'start')::timestamptz) from jsonb_array_elements(${breaks})
) end`;

function sumHours(totals) {
  return convertToHours(sumBy(totals, (total) => total.milliseconds));
}

/** Sums the closed time entries that satisfy `conditions` and that the context's member may see. */
export async function getWorkedHours(context, ...conditions) {
  const milliseconds = sql`extract(epoch from sum(${workedInterval})) * 1000`.mapWith(Number).as('milliseconds');
  const sums = context.db
    .select({ memberId, entryType, milliseconds })
    .from(timeEntries)
    .where(scopeToViewer(context, timeEntryEntity, isNotNull(clockOut), ...conditions))
    .groupBy(memberId, entryType)
    .as('sums');
  const totals = await context.db
    .select({ memberId: members.id, name: members.name, entryType: sums.entryType, milliseconds: sums.milliseconds })
    .from(sums)
    .innerJoin(members, scopeToCompany(context, members, eq(members.id, sums.memberId)))
    .orderBy(members.name);

  const totalsByType = groupByKey(totals, (total) => total.entryType);
  return {
    total: sumHours(totals),
    byEntryType: Object.fromEntries([...totalsByType].map(([type, group]) => [type, sumHours(group)])),
    byMember: [...groupByKey(totals, (total) => total.memberId).values()]
      .map((group) => ({ name: group[0].name, hours: sumHours(group) }))
      .sort((first, second) => second.hours - first.hours),
  };
}

export async function getHoursReport(context, { firstDate, lastDate }) {
  const { timeZone } = await getCompany(context);
  return getWorkedHours(context, isInInterval(clockIn, getDateRangeInterval(firstDate, lastDate, timeZone)));
}
