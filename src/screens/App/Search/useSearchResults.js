import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { getClientSearchText, searchWithClients, sortClients } from '@repositories/clients';
import { getFinancialDocSearchText, sortNewestFirst } from '@repositories/financialDocs';
import { searchWorkOrders, sortWorkOrders } from '@repositories/workOrders';
import { filterByQuery } from '@utils/search';

/** Matches cached records at once. Older matches join them when the server answers. */
export function useSearchResults(query) {
  const clientsById = useRecordsById('clients');
  const clients = useRecords('clients');
  const workOrders = useRecords('workOrders');
  const financialDocs = useRecords('financialDocs');
  const source = { params: { query }, loadsAutomatically: query !== '' };
  const pagers = [
    useOlderRecords({ ...source, entityName: 'workOrders', path: '/work-orders' }),
    useOlderRecords({ ...source, entityName: 'financialDocs', path: '/financial-docs' }),
  ];
  if (query === '') return { recordsByGroup: {} };

  const matchingDocs = sortNewestFirst(searchWithClients(financialDocs, query, getFinancialDocSearchText, clientsById));
  return {
    recordsByGroup: {
      clients: sortClients(filterByQuery(clients, query, getClientSearchText)),
      workOrders: sortWorkOrders(searchWorkOrders(workOrders, query, clientsById), { isDescending: true }),
      estimates: matchingDocs.filter(({ type }) => type === 'estimate'),
      invoices: matchingDocs.filter(({ type }) => type === 'invoice'),
    },
    olderRecords: {
      hasMore: pagers.some((pager) => pager.hasMore),
      isLoading: pagers.some((pager) => pager.isLoading),
      error: pagers.find((pager) => pager.error)?.error,
      loadMore: () => pagers.forEach((pager) => pager.loadMore()),
    },
  };
}
