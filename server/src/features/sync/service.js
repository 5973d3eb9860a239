import { encodeCursor } from '../../db/cursor.js';
import { getCompany } from '../companies/service.js';
import { runDueTasks } from '../dueTasks/service.js';
import { createPagePosition, readChanges } from './changes.js';
import { findResumablePosition, getSyncHead } from './position.js';

/** Returns the position of the first page of a pull from `previousPosition` (undefined for a reset) to `head`. */
function startPull({ now }, previousPosition, { version, nonce, scope }) {
  return {
    version,
    nonce,
    scope,
    resetAt: previousPosition?.resetAt ?? now.getTime(),
    page: createPagePosition({ isReset: !previousPosition, sinceVersion: previousPosition?.version ?? 0 }),
  };
}

async function readPage(requestContext, cursor) {
  const head = await getSyncHead(requestContext);
  // The role must come from the same snapshot as the scope; the session's copy was read earlier.
  const context = { ...requestContext, member: { ...requestContext.member, role: head.role } };
  const previousPosition = await findResumablePosition(context, cursor, head);
  const position = previousPosition?.page ? previousPosition : startPull(context, previousPosition, head);
  const { records, deletedIds, nextPage } = await readChanges(context, position.page);

  return {
    cursor: encodeCursor({ ...position, page: nextPage }),
    // Writes committed between pages have versions after position.version, so one more page brings them.
    hasMore: nextPage !== undefined || position.version < head.version,
    reset: !previousPosition,
    records: { ...records, companies: [await getCompany(context)] },
    deletedIds,
  };
}

export async function getSyncPage(context, cursor) {
  // Most pulls have no changes, which one query without a transaction detects.
  const head = await getSyncHead(context);
  const hasRunTasks = await runDueTasks(context, head.dueTaskFields);
  const position = await findResumablePosition(context, cursor, head);
  if (!hasRunTasks && position?.version === head.version && !position.page) {
    return { cursor, hasMore: false, reset: false, records: {}, deletedIds: {} };
  }
  const { runTransaction } = context.dependencies.database;
  return runTransaction((db) => readPage({ ...context, db }, cursor), { isSnapshot: true });
}
