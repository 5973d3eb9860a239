import { useTranslation } from 'react-i18next';
import { useFormatter } from '@context/FormatterContext';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { useTextComposer } from '@hooks/useTextComposer';
import { downloadFinancialDocPdf, postFinancialDocAction } from '@repositories/financialDocRequests';
import { AppError } from '@utils/errors';
import { useSendConfirmation } from './useSendConfirmation';

/** Returns the ways to hand a document to its client. Each takes the document as displayed, and marks it as sent. */
export function useFinancialDocSender() {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const company = useCompany();
  const confirmSend = useSendConfirmation();
  const { formatMoney } = useFormatter();
  const { localFiles, shareText } = useServices();
  const composeText = useTextComposer();

  function markSent({ id, revisionId }) {
    return postFinancialDocAction(workspace, id, 'send', { params: { expectedRevisionId: revisionId } });
  }

  async function prepareMessage(financialDoc) {
    if (!company.portalEnabled)
      throw new AppError('link_needs_portal', `companyId ${company.id} has portalEnabled false`);
    const { type, number, total, balanceDue, payments, clientId, portalUrl } = await markSent(financialDoc);
    const messageKey = payments.length > 0 ? 'invoice.balanceMessage' : `${type}.message`;
    const amounts = { total: formatMoney(total), balanceDue: formatMoney(balanceDue) };
    return {
      phone: workspace.view.getRecord('clients', clientId)?.phone,
      text: t(messageKey, { company: company.name, number, ...amounts, url: portalUrl }),
    };
  }

  function requireConfirmation(send) {
    return async (financialDoc) => ((await confirmSend(financialDoc)) ? send(financialDoc) : 'cancelled');
  }

  return {
    sendBySms: requireConfirmation(async (financialDoc) => {
      const { phone, text } = await prepareMessage(financialDoc);
      return composeText(phone, text);
    }),
    shareLink: requireConfirmation(async (financialDoc) => {
      await shareText((await prepareMessage(financialDoc)).text);
    }),
    sharePdf: requireConfirmation(async (financialDoc) => {
      await markSent(financialDoc);
      await localFiles.shareFile(await downloadFinancialDocPdf(workspace, financialDoc.id));
    }),
  };
}
