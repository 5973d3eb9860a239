import { MAX_PAGE_SIZE } from '@truckside/domain/limits';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { createObservable } from '@utils/observable';
import { useReconnectEffect } from './useReconnectEffect';

const DEBOUNCE_MILLISECONDS = 300;
const INITIAL_STATE = { isLoading: false, hasMore: true, error: null };

function createPager({ api, cache }, { entityName, path, params, loadsAllPages }) {
  const state = createObservable(INITIAL_STATE);
  let cursor;

  async function fetchPages() {
    let addedCount = 0;
    // The first pages usually repeat cached records, so paging continues until something new arrives.
    while (cursor !== null && (loadsAllPages || addedCount === 0)) {
      const page = await api.sendRequest({ url: path, params: { ...params, cursor, limit: MAX_PAGE_SIZE } });
      addedCount += cache.addOlderRecords(entityName, page.items);
      cursor = page.nextCursor;
    }
  }

  async function loadMore() {
    if (state.getValue().isLoading || cursor === null) return;
    state.setValue({ isLoading: true, hasMore: true, error: null });
    const error = await fetchPages().catch((fetchError) => fetchError);
    state.setValue({ isLoading: false, hasMore: cursor !== null, error: error ?? null });
  }

  return { state, loadMore };
}

/**
 * Fetches records outside the working set from the list route `path`; they then appear in `useRecords`. Returns
 * `{ isLoading, hasMore, error, loadMore }`. With `loadsAutomatically`, the first load needs no call to `loadMore`.
 *
 * @param {{ entityName: string, path: string, params?: object, loadsAutomatically?: boolean,
 *   loadsAllPages?: boolean }} options
 */
export function useOlderRecords({ loadsAutomatically = false, ...source }) {
  const workspace = useWorkspace();
  const { cache } = workspace;
  // A reset drops the fetched records, so paging starts again after one.
  const resetCount = useSyncExternalStore(cache.subscribe, () => cache.getValue().resetCount);
  const sourceJson = JSON.stringify({ ...source, resetCount });
  const pager = useMemo(() => createPager(workspace, JSON.parse(sourceJson)), [workspace, sourceJson]);

  useEffect(() => {
    if (!loadsAutomatically) return undefined;
    const timeoutId = setTimeout(pager.loadMore, DEBOUNCE_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [pager, loadsAutomatically]);

  const state = useSyncExternalStore(pager.state.subscribe, pager.state.getValue);
  useReconnectEffect(() => state.error && pager.loadMore());
  const isDebouncing = loadsAutomatically && state === INITIAL_STATE;
  return { ...state, isLoading: state.isLoading || isDebouncing, loadMore: pager.loadMore };
}
