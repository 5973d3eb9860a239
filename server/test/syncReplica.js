/** A minimal sync client. `pull` fetches every page and returns the records as `{ [entity]: { [id]: record } }`. */
export function createSyncReplica(session) {
  let cursor = '';
  let recordsByEntity = {};

  async function pullAllPages() {
    let page;
    do {
      page = await session.get(`/sync?cursor=${cursor}`);
      if (page.reset) recordsByEntity = {};
      for (const [entityName, records] of Object.entries(page.records)) {
        for (const record of records) (recordsByEntity[entityName] ??= {})[record.id] = record;
      }
      for (const [entityName, ids] of Object.entries(page.deletedIds)) {
        for (const id of ids) delete recordsByEntity[entityName]?.[id];
      }
      cursor = page.cursor;
    } while (page.hasMore);
    return Object.fromEntries(Object.entries(recordsByEntity).filter(([, records]) => Object.keys(records).length > 0));
  }

  return { pull: pullAllPages };
}
