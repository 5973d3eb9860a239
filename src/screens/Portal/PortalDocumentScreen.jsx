import { isUnpaidInvoice } from '@truckside/domain/financialDocs';
import { isAwaitingAnswer } from '@truckside/domain/portal';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import FinancialDocLinesCard from '@components/organisms/FinancialDocLinesCard';
import ScreenFrame from '@components/organisms/ScreenFrame';
import ScrollContent from '@components/organisms/ScrollContent';
import { useExternalLinks } from '@hooks/useExternalLinks';
import AnswerCard from './AnswerCard';
import CompanyBanner from './CompanyBanner';
import ContactButtons from './ContactButtons';
import DocumentSummaryCard from './DocumentSummaryCard';
import ResourceScreen from './ResourceScreen';
import ReviewButton from './ReviewButton';
import { usePortalApi } from './usePortalApi';

function PaymentCard({ portalDoc: { paymentInstructions, paymentLink } }) {
  const { t } = useTranslation('portal');
  const { openLink } = useExternalLinks();
  if (!paymentInstructions && !paymentLink) return null;
  return (
    <SectionCard title={t('document.howToPay')}>
      {paymentInstructions !== '' && <AppText selectable>{paymentInstructions}</AppText>}
      {paymentLink && (
        <AppButton icon="open-in-new" label={t('document.payOnline')} onPress={() => openLink(paymentLink)} />
      )}
    </SectionCard>
  );
}

function PortalDocument({ portalDoc, portalToken, documentUrl, onChange }) {
  const { t, i18n } = useTranslation('portal');
  const api = usePortalApi();
  const { openLink } = useExternalLinks();
  const { company, type, number, notes } = portalDoc;
  const openPdf = () => openLink(api.getFileSource(`${documentUrl}/pdf?language=${i18n.language}`).uri);

  return (
    <ScreenFrame title={t(`document.title.${type}`, { number })}>
      <ScrollContent>
        <CompanyBanner company={company} />
        <DocumentSummaryCard portalDoc={portalDoc} />
        <FinancialDocLinesCard financialDoc={portalDoc} />
        {notes !== '' && (
          <SectionCard title={t('document.notes')}>
            <AppText selectable>{notes}</AppText>
          </SectionCard>
        )}
        {isUnpaidInvoice(portalDoc) && <PaymentCard portalDoc={portalDoc} />}
        {isAwaitingAnswer(portalDoc) && (
          <AnswerCard documentUrl={documentUrl} version={portalDoc.version} onSettled={onChange} />
        )}
        <AppButton variant="outlined" icon="file-pdf-box" label={t('document.openPdf')} onPress={openPdf} />
        {portalDoc.canReview && <ReviewButton slug={company.slug} portalToken={portalToken} />}
        <ContactButtons showsPageLink company={company} />
      </ScrollContent>
    </ScreenFrame>
  );
}

export default function PortalDocumentScreen({ route }) {
  const { portalToken } = route.params;
  const documentUrl = `/portal/docs/${portalToken}`;
  return (
    <ResourceScreen url={documentUrl}>
      {(portalDoc, reload) => (
        <PortalDocument portalDoc={portalDoc} portalToken={portalToken} documentUrl={documentUrl} onChange={reload} />
      )}
    </ResourceScreen>
  );
}
