import { useMemo } from 'react';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { buildSearchIndex, querySearchIndex } from '@repositories/globalSearch';

/** Matches cached records at once. Older matches join them when the server answers. */
export function useSearchResults(query) {
  const clientsById = useRecordsById('clients');
  const workOrders = useRecords('workOrders');
  const financialDocs = useRecords('financialDocs');
  const searchIndex = useMemo(
    () => buildSearchIndex({ clientsById, workOrders, financialDocs }),
    [clientsById, workOrders, financialDocs],
  );
  const source = { params: { query }, loadsAutomatically: query !== '' };
  const pagers = [
    useOlderRecords({ ...source, entityName: 'workOrders', path: '/work-orders' }),
    useOlderRecords({ ...source, entityName: 'financialDocs', path: '/financial-docs' }),
  ];
  if (query === '') return { groups: [] };

  return {
    groups: querySearchIndex(searchIndex, query),
    olderRecords: {
      hasMore: pagers.some((pager) => pager.hasMore),
      isLoading: pagers.some((pager) => pager.isLoading),
      error: pagers.find((pager) => pager.error)?.error,
      loadMore: () => pagers.forEach((pager) => pager.loadMore()),
    },
  };
}
