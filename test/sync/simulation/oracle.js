// The oracle imports no app or server code. Each action writes a unique marker, and PostgreSQL triggers log each marker
// that a committed write adds to a row.

const AUDITED_TABLES = ['clients', 'media', 'messages', 'time_entries', 'work_order_notes', 'work_orders'];
const UNIQUE_ID_PREFIX = '00000000-0000-4000-8000-';
const MARKER_PATTERN = `${UNIQUE_ID_PREFIX}\\d{12}|2027-02-\\d\\dT[\\d:]{8}`;

const AUDIT_SCHEMA_SQL = `
  create table if not exists applied_markers (position serial, company uuid, marker text);

  create or replace function list_markers(record jsonb) returns setof text language sql as $$
    select (regexp_matches(record::text, '${MARKER_PATTERN}', 'g'))[1]
    union select 'deleted ' || (record ->> 'id') where record ->> 'deleted_at' is not null
  $$;

  create or replace function log_markers() returns trigger language plpgsql set time zone 'UTC' as $$ begin
    insert into applied_markers (company, marker)
    select new.company_id, list_markers(to_jsonb(new)) except select new.company_id, list_markers(to_jsonb(old));
    return null;
  end $$`;

export const getDeletionMarker = (recordId) => `deleted ${recordId}`;

/** The times are in the month before the test server's clock, so no time that the server generates is a marker. */
export function createMarkers(stepIndex) {
  return {
    uniqueId: UNIQUE_ID_PREFIX + String(stepIndex).padStart(12, '0'),
    uniqueTime: new Date(Date.UTC(2027, 1, 1, 0, 0, stepIndex * 10)).toISOString().slice(0, 19),
  };
}

export function getMutationMarker({ type, recordId, payload }) {
  if (type.endsWith('.delete')) return getDeletionMarker(recordId);
  return JSON.stringify([recordId, payload]).match(MARKER_PATTERN)[0];
}

/** Starts logging, and returns the function that lists the company's markers in commit order. */
export async function startAudit({ queryRows }, companyId) {
  await queryRows(`do $audit$ begin ${AUDIT_SCHEMA_SQL}; end $audit$`);
  for (const tableName of AUDITED_TABLES) {
    await queryRows(`
      create or replace trigger log_markers after insert or update on ${tableName}
      for each row when (new.company_id = '${companyId}') execute function log_markers()`);
  }
  return async function listAppliedMarkers() {
    const rows = await queryRows('select marker from applied_markers where company = $1 order by position', [
      companyId,
    ]);
    return rows.map((row) => row.marker);
  };
}

export function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

// An action that a fault interrupted was never confirmed to the user, so it may also have no outcome.
function listOutcomeViolations({ actions, appliedMarkers, refusedMarkers }) {
  const getMarker = (action) => action.marker;
  const confirmedCounts = countValues(actions.filter((action) => action.isConfirmed).map(getMarker));
  const appliedCounts = countValues(appliedMarkers);
  const refusedCounts = countValues(refusedMarkers);
  return Object.entries(countValues(actions.map(getMarker))).flatMap(([marker, attemptCount]) => {
    const appliedCount = appliedCounts[marker] ?? 0;
    const refusedCount = refusedCounts[marker] ?? 0;
    const outcomeCount = appliedCount + refusedCount;
    const isValid = appliedCount <= 1 && outcomeCount >= (confirmedCounts[marker] ?? 0) && outcomeCount <= attemptCount;
    return isValid ? [] : `marker "${marker}" has appliedCount ${appliedCount} and refusedCount ${refusedCount}`;
  });
}

function listOrderViolations({ actions, appliedMarkers }) {
  const indexesByMarker = new Map(appliedMarkers.map((marker, index) => [marker, index]));
  const lastIndexesByMemberId = {};
  const violations = [];
  for (const { marker, memberId, isUnordered } of actions) {
    if (isUnordered || !indexesByMarker.has(marker)) continue;
    if (indexesByMarker.get(marker) < lastIndexesByMemberId[memberId])
      violations.push(`marker "${marker}" is out of order`);
    lastIndexesByMemberId[memberId] = indexesByMarker.get(marker);
  }
  return violations;
}

/** Describes each action that was lost, applied twice, both applied and refused, or applied out of order. */
export function listViolations(history) {
  return [...listOutcomeViolations(history), ...listOrderViolations(history)];
}
