import { useMemo } from 'react';
import { sortDocsNewestFirst } from '@repositories/financialDocs';
import { useRecords } from './useRecords';

export function useClientFinancialDocs(clientId) {
  const financialDocs = useRecords('financialDocs');
  return useMemo(
    () => sortDocsNewestFirst(financialDocs.filter((financialDoc) => financialDoc.clientId === clientId)),
    [financialDocs, clientId],
  );
}
