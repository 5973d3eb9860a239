import { useTranslation } from 'react-i18next';
import { FINANCIAL_DOC_TONES } from '@constants/financialDocStatuses';
import { useToday } from '@hooks/useToday';
import { getDisplayStatus } from '@repositories/financialDocs';

/** Returns the `{ label, tone }` of a document's status. */
export function useStatusBadge(financialDoc) {
  const { t } = useTranslation('financialDocs');
  const displayStatus = getDisplayStatus(financialDoc, useToday());
  return { label: t(`statuses.${displayStatus}`), tone: FINANCIAL_DOC_TONES[displayStatus] };
}
