import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatter } from '@context/FormatterContext';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { useTextComposer } from '@hooks/useTextComposer';
import { confirmDelivery } from '@repositories/financialDocMutations';
import { downloadFinancialDocPdf, postFinancialDocAction } from '@repositories/financialDocRequests';
import { getFinancialDocName, isUndelivered } from '@repositories/financialDocs';
import { AppError } from '@utils/errors';
import { useSendConfirmation } from './useSendConfirmation';

/**
 * Returns the ways to hand a document to its client. Each takes the document as displayed, makes its link live, and
 * resolves with false when the user cancelled.
 */
export function useFinancialDocSender() {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const company = useCompany();
  const requestConfirmation = useConfirmation();
  const confirmSend = useSendConfirmation();
  const { formatMoney } = useFormatter();
  const { localFiles, shareText } = useServices();
  const composeText = useTextComposer();

  const getClient = ({ clientId }) => workspace.view.getRecord('clients', clientId);

  function buildMessage({ type, number, total, balanceDue, payments, portalUrl }) {
    const messageKey = payments.length > 0 ? 'invoice.balanceMessage' : `${type}.message`;
    const amounts = { total: formatMoney(total), balanceDue: formatMoney(balanceDue) };
    return t(messageKey, { company: company.name, number, ...amounts, url: portalUrl });
  }

  // Only the iOS composer reports whether its message was sent.
  function checkDelivery(issuedDoc, result) {
    if (result !== 'unknown' || !isUndelivered(issuedDoc)) return result !== 'cancelled';
    return requestConfirmation({
      title: t('delivery.title'),
      message: t('delivery.message', { name: getFinancialDocName(issuedDoc), client: getClient(issuedDoc)?.name }),
      confirmLabel: t('delivery.confirm'),
      cancelLabel: t('delivery.cancel'),
    });
  }

  /** `deliver(issuedDoc)` resolves with "sent", "cancelled" or "unknown". */
  function defineSender(deliver, { needsPortal = true } = {}) {
    return async function sendFinancialDoc(financialDoc) {
      if (needsPortal && !company.portalEnabled) {
        throw new AppError('link_needs_portal', `companyId ${company.id} has portalEnabled false`);
      }
      if (!(await confirmSend(financialDoc))) return false;
      const params = { expectedRevisionId: financialDoc.revisionId, delivery: 'pending' };
      const issuedDoc = await postFinancialDocAction(workspace, financialDoc.id, 'send', { params });
      const isDelivered = await checkDelivery(issuedDoc, await deliver(issuedDoc));
      if (isDelivered && issuedDoc.isDeliveryPending) await confirmDelivery(workspace, issuedDoc);
      return isDelivered;
    };
  }

  async function shareLink(issuedDoc) {
    await shareText(buildMessage(issuedDoc));
    return 'unknown';
  }

  async function sharePdf({ id }) {
    await localFiles.shareFile(await downloadFinancialDocPdf(workspace, id));
    return 'unknown';
  }

  return {
    sendBySms: defineSender((issuedDoc) => composeText(getClient(issuedDoc)?.phone, buildMessage(issuedDoc))),
    shareLink: defineSender(shareLink),
    sharePdf: defineSender(sharePdf, { needsPortal: false }),
  };
}
