import { useNavigation } from '@react-navigation/native';
import { PAYMENT_METHODS } from '@truckside/domain/financialDocs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '@components/molecules/ActionSheet';
import { PAYMENT_METHOD_ICONS } from '@constants/financialDocStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useFileViewer } from '@hooks/useFileViewer';
import { confirmDelivery, createFinancialDoc, deleteFinancialDoc } from '@repositories/financialDocMutations';
import { getConvertedInvoiceFields } from '@repositories/financialDocPrefill';
import { downloadFinancialDocPdf, postFinancialDocAction } from '@repositories/financialDocRequests';
import {
  getAllowedDocActions,
  getFinancialDocName,
  hasUninvoicedVisits,
  isUndelivered,
} from '@repositories/financialDocs';
import { useUninvoicedCutoff } from '@screens/App/Dashboard/useUninvoicedCutoff';
import { AppError } from '@utils/errors';
import { useFinancialDocSender } from './useFinancialDocSender';

/**
 * Returns `{ actions, isRunning, overlays }`; render `overlays`. Each of `actions` is `{ icon, label, onPress }`, or
 * false when the document's state does not allow it.
 */
export function useFinancialDocActions(financialDoc) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { formatMoney } = useFormatter();
  const { cutoff } = useUninvoicedCutoff();
  const { sendBySms, shareLink, sharePdf } = useFinancialDocSender();
  const { openFile, fileViewer } = useFileViewer();
  const [runAction, isRunning] = useConfirmedAction();
  const [isMethodSheetOpen, setIsMethodSheetOpen] = useState(false);

  const { id, issueDate, balanceDue, isPerVisit } = financialDoc;
  const { canEdit, canSend, canAccept, canDecline, canSchedule, canConvert, canPay, canVoid, canDelete } =
    getAllowedDocActions(financialDoc);
  const postAction = (action, request) => postFinancialDocAction(workspace, id, action, request);
  const postAnswer = (action) => postAction(action, { params: { expectedRevisionId: financialDoc.revisionId } });

  function defineAction(icon, labelKey, action, { confirmation, successMessage } = {}) {
    const label = t(labelKey);
    const fullConfirmation = confirmation && { ...confirmation, confirmLabel: label, isDestructive: true };
    const onPress = () => runAction({ action, successMessage, confirmation: fullConfirmation });
    return { icon, label, isDestructive: Boolean(confirmation), onPress };
  }

  async function convertToInvoice() {
    const financialDocId = await createFinancialDoc(workspace, getConvertedInvoiceFields(workspace.view, financialDoc));
    navigation.push('FinancialDoc', { financialDocId });
  }

  // The server would refuse the edit too, but only after the user has typed it.
  function openEditor() {
    if (hasUninvoicedVisits(workspace.view, financialDoc, cutoff)) {
      throw new AppError('estimate_has_uninvoiced_visits', `estimateId ${id} prices done visits with no invoice`);
    }
    navigation.navigate('FinancialDocForm', { financialDocId: id });
  }

  const openPaymentForm = () => navigation.navigate('PaymentForm', { invoiceId: id });
  const openWorkOrderForm = () => navigation.navigate('WorkOrderForm', { estimateId: id });
  const openInvoiceBatch = () => navigation.navigate('InvoiceBatch', { includesEarlierWork: true });
  const previewPdf = async () => openFile(await downloadFinancialDocPdf(workspace, id));
  const deleteAndLeave = () => deleteFinancialDoc(workspace, financialDoc).then(() => navigation.goBack());

  const actions = {
    edit: canEdit && defineAction('pencil-outline', 'edit', openEditor),
    sendBySms: canSend && defineAction('message-text-outline', 'send.sms', () => sendBySms(financialDoc)),
    shareLink: canSend && defineAction('share-variant-outline', 'send.link', () => shareLink(financialDoc)),
    sharePdf: canSend && defineAction('file-send-outline', 'send.pdf', () => sharePdf(financialDoc)),
    confirmDelivery:
      isUndelivered(financialDoc) &&
      defineAction('check', 'delivery.markSent', () => confirmDelivery(workspace, financialDoc)),
    previewPdf: defineAction('file-eye-outline', 'send.preview', previewPdf),
    accept: canAccept && defineAction('check', 'answer.accept', () => postAnswer('accept')),
    decline: canDecline && defineAction('close', 'answer.decline', () => postAnswer('decline')),
    schedule: canSchedule && defineAction('clipboard-plus-outline', 'createWorkOrder', openWorkOrderForm),
    convert:
      canConvert &&
      defineAction('file-replace-outline', 'convert.label', convertToInvoice, { successMessage: t('convert.done') }),
    invoiceVisits: Boolean(isPerVisit) && defineAction('file-multiple-outline', 'invoiceBatch:title', openInvoiceBatch),
    addPayment: canPay && defineAction('cash-plus', 'payments.add', openPaymentForm),
    markPaid: canPay && defineAction('check', 'markPaid.label', () => setIsMethodSheetOpen(true)),
    void:
      canVoid &&
      defineAction('cancel', 'void.label', () => postAction('void'), {
        confirmation: { title: t('void.title'), message: t('void.message') },
        successMessage: t('void.done'),
      }),
    delete:
      canDelete &&
      defineAction('delete-outline', 'common:delete', deleteAndLeave, {
        confirmation: {
          title: t('delete.title', { name: getFinancialDocName(financialDoc) }),
          message: t(issueDate ? 'delete.sentMessage' : 'common:cannotUndo'),
        },
        successMessage: t('delete.done'),
      }),
  };

  const methodActions = PAYMENT_METHODS.map((paymentMethod) =>
    defineAction(
      PAYMENT_METHOD_ICONS[paymentMethod],
      `payments.methods.${paymentMethod}`,
      () => postAction('mark-paid', { params: { paymentMethod, expectedBalanceDue: balanceDue } }),
      { successMessage: t('payments.done') },
    ),
  );

  const overlays = (
    <>
      {fileViewer}
      {isMethodSheetOpen && (
        <ActionSheet
          title={t('markPaid.title', { amount: formatMoney(balanceDue) })}
          items={methodActions}
          onDismiss={() => setIsMethodSheetOpen(false)}
        />
      )}
    </>
  );

  return { actions, isRunning, overlays };
}
