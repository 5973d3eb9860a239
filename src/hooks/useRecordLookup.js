import { useEffect, useState } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { useRecord } from './useRecords';

/** Returns `{ record, error, retry }`. A record that is not on the phone is fetched from `<path>/<id>`. */
export function useRecordLookup(entityName, path, id) {
  const { api, cache } = useWorkspace();
  const record = useRecord(entityName, id);
  const [failure, setFailure] = useState(null);
  const error = !record && failure?.id === id ? failure.error : null;
  const needsFetch = !record && !error;

  useEffect(() => {
    if (!needsFetch) return undefined;
    const abortController = new AbortController();
    api.sendRequest({ url: `${path}/${id}`, signal: abortController.signal }).then(
      (fetchedRecord) => cache.addOlderRecords(entityName, [fetchedRecord]),
      (fetchError) => abortController.signal.aborted || setFailure({ id, error: fetchError }),
    );
    return () => abortController.abort();
  }, [api, cache, entityName, path, id, needsFetch]);

  return { record, error, retry: () => setFailure(null) };
}
