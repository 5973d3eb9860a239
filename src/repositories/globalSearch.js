import { filterByQuery } from '@utils/search';
import { getClientSearchText, getSearchTextWithClient, sortClients } from './clients';
import { getFinancialDocSearchText, sortDocsNewestFirst } from './financialDocs';
import { getWorkOrderSearchText, sortWorkOrdersByProximity } from './workOrders';

/** Groups and sorts the records with their search texts, so that a keystroke only filters them. */
export function buildSearchIndex({ clientsById, workOrders, financialDocs }) {
  const indexWithClients = (records, getSearchText) =>
    records.map((record) => ({ record, text: getSearchTextWithClient(record, getSearchText, clientsById) }));
  const indexDocs = (docType) =>
    indexWithClients(
      sortDocsNewestFirst(financialDocs.filter(({ type }) => type === docType)),
      getFinancialDocSearchText,
    );

  return {
    clients: sortClients([...clientsById.values()]).map((record) => ({ record, text: getClientSearchText(record) })),
    workOrders: indexWithClients(sortWorkOrdersByProximity(workOrders), getWorkOrderSearchText),
    estimates: indexDocs('estimate'),
    invoices: indexDocs('invoice'),
  };
}

/** Returns a `[groupName, records]` pair for each group of `searchIndex`. */
export function querySearchIndex(searchIndex, query) {
  return Object.entries(searchIndex).map(([groupName, entries]) => [
    groupName,
    filterByQuery(entries, query, ({ text }) => text).map(({ record }) => record),
  ]);
}
