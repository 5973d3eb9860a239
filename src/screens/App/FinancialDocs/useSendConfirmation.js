import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@context/ConfirmationContext';
import { useWorkspace } from '@context/SessionContext';
import { listDocRequests } from '@repositories/financialDocs';
import { findMismatchedClient } from '@repositories/requests';
import { joinDetails } from '@utils/text';

/** Returns `confirmSend(financialDoc)`, which resolves with false when the user declines one of its confirmations. */
export function useSendConfirmation() {
  const { t } = useTranslation('assistant');
  const { view } = useWorkspace();
  const requestConfirmation = useConfirmation();

  function confirmUncheckedLines({ lines }) {
    const count = lines.filter((line) => line.needsReview).length;
    if (count === 0) return true;
    return requestConfirmation({
      title: t('unchecked.title'),
      message: t('unchecked.message', { count }),
      confirmLabel: t('unchecked.confirm'),
    });
  }

  function confirmRequester(financialDoc) {
    const request = listDocRequests(view, financialDoc).find((candidate) => findMismatchedClient(view, candidate));
    if (!request) return true;
    const client = findMismatchedClient(view, request);
    const comparison = t('requests:mismatch.comparison', {
      requester: joinDetails(request.name, request.address),
      client: joinDetails(client.name, client.address),
    });
    return requestConfirmation({
      title: t('requests:mismatch.title'),
      message: [t('requests:mismatch.warning'), comparison, t('requests:mismatch.advice')].join('\n\n'),
      confirmLabel: t('requests:mismatch.confirm'),
    });
  }

  return async (financialDoc) => (await confirmUncheckedLines(financialDoc)) && confirmRequester(financialDoc);
}
