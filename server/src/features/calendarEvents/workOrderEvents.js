import { and, eq, sql } from 'drizzle-orm';
import { workOrders } from '../workOrders/tables.js';
import { calendarEvents } from './tables.js';

/**
 * Copies the title, time and crew of the work orders that satisfy `condition` to their calendar events, in one
 * statement. A cancelled or deleted work order's event becomes a tombstone. Call it after writing the work orders.
 */
export async function upsertWorkOrderEvents({ db, companyId, now, syncVersion }, condition) {
  await db.execute(sql`
    insert into ${calendarEvents} as event (
      company_id, id, work_order_id, title, start, "end", member_ids,
      repeat, excluded_dates, notes, created_at, sync_version, deleted_at
    )
    select
      company_id, id, id, title, start, "end", jsonb_build_array(lead_id) || helper_ids,
      'none', '[]', '', created_at, ${syncVersion},
      case when deleted_at is not null or status = 'cancelled' then ${now.toISOString()}::timestamptz end
    from ${workOrders}
    where ${and(eq(workOrders.companyId, companyId), condition)}
    on conflict (company_id, id) do update
    set title = excluded.title, start = excluded.start, "end" = excluded.end, member_ids = excluded.member_ids,
      deleted_at = excluded.deleted_at, sync_version = excluded.sync_version
    where (event.title, event.start, event.end, event.member_ids, event.deleted_at is null)
      <> (excluded.title, excluded.start, excluded.end, excluded.member_ids, excluded.deleted_at is null)
  `);
}
