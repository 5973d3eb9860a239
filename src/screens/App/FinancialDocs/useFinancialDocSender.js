import { useTranslation } from 'react-i18next';
import { useFormatter } from '@context/FormatterContext';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { downloadFinancialDocPdf, postFinancialDocAction } from '@repositories/financialDocRequests';
import { AppError } from '@utils/errors';

/** Returns the ways to hand a document to its client. Each takes the document's id, and first marks it as sent. */
export function useFinancialDocSender() {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const company = useCompany();
  const { formatMoney } = useFormatter();
  const { localFiles, shareText, sms } = useServices();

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

  return {
    async sendBySms(financialDocId) {
      const { phone, text } = await prepareMessage(financialDocId);
      if (await sms.isAvailable()) await sms.openComposer(phone ? [phone] : [], text);
      else await shareText(text);
    },
    async shareLink(financialDocId) {
      await shareText((await prepareMessage(financialDocId)).text);
    },
    async sharePdf(financialDocId) {
      await postFinancialDocAction(workspace, financialDocId, 'send');
      await localFiles.shareFile(await downloadFinancialDocPdf(workspace, financialDocId));
    },
  };
}
