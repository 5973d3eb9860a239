import { useMemo } from 'react';
import { sortNewestFirst } from '@repositories/financialDocs';
import { useRecords } from './useRecords';

export function useClientFinancialDocs(clientId) {
  const financialDocs = useRecords('financialDocs');
  return useMemo(
    () => sortNewestFirst(financialDocs.filter((financialDoc) => financialDoc.clientId === clientId)),
    [financialDocs, clientId],
  );
}
