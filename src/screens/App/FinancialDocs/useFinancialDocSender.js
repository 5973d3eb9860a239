import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatter } from '@context/FormatterContext';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { useTextComposer } from '@hooks/useTextComposer';
import { downloadFinancialDocPdf, postFinancialDocAction } from '@repositories/financialDocRequests';
import { AppError } from '@utils/errors';

/** Returns the ways to hand a document to its client. Each takes the document's id, and first marks it as sent. */
export function useFinancialDocSender() {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const company = useCompany();
  const requestConfirmation = useConfirmation();
  const { formatMoney } = useFormatter();
  const { localFiles, shareText } = useServices();
  const composeText = useTextComposer();

  async function prepareMessage(financialDocId) {
    if (!company.portalEnabled)
      throw new AppError('link_needs_portal', `companyId ${company.id} has portalEnabled false`);
    const { type, number, total, clientId, portalUrl } = await postFinancialDocAction(
      workspace,
      financialDocId,
      'send',
    );
    return {
      phone: workspace.view.getRecord('clients', clientId)?.phone,
      text: t(`${type}.message`, { company: company.name, number, total: formatMoney(total), url: portalUrl }),
    };
  }

  /** Wraps `send`, so that it asks first when the document has AI lines that nobody checked. */
  function requireReview(send) {
    return async (financialDocId) => {
      const { lines } = workspace.view.getRecord('financialDocs', financialDocId) ?? { lines: [] };
      const count = lines.filter((line) => line.needsReview).length;
      const confirmation = {
        title: t('assistant:unchecked.title'),
        message: t('assistant:unchecked.message', { count }),
        confirmLabel: t('assistant:unchecked.confirm'),
      };
      if (count === 0 || (await requestConfirmation(confirmation))) await send(financialDocId);
    };
  }

  return {
    sendBySms: requireReview(async (financialDocId) => {
      const { phone, text } = await prepareMessage(financialDocId);
      await composeText(phone, text);
    }),
    shareLink: requireReview(async (financialDocId) => {
      await shareText((await prepareMessage(financialDocId)).text);
    }),
    sharePdf: requireReview(async (financialDocId) => {
      await postFinancialDocAction(workspace, financialDocId, 'send');
      await localFiles.shareFile(await downloadFinancialDocPdf(workspace, financialDocId));
    }),
  };
}
