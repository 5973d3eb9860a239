import { useNavigation } from '@react-navigation/native';
import { isFinancialDocType } from '@truckside/domain/aiDrafts';
import { useWorkspace } from '@context/SessionContext';
import { findWorkOrderDoc } from '@repositories/financialDocs';

/** Returns a function that opens a draft in its editor, or opens the document that has replaced it. */
export function useAiDraftOpener() {
  const navigation = useNavigation();
  const { view } = useWorkspace();

  return function openAiDraft({ id: aiDraftId, docType: type, financialDocId, clientId, requestId, workOrderId }) {
    if (!isFinancialDocType(type)) return navigation.navigate('AiDraft', { aiDraftId });
    const savedDoc = view.getRecord('financialDocs', financialDocId) ?? findWorkOrderDoc(view, workOrderId, type);
    if (savedDoc) return navigation.navigate('FinancialDoc', { financialDocId: savedDoc.id });
    const sourceIds = { clientId: view.getRecord('clients', clientId)?.id, requestId, workOrderId };
    return navigation.navigate('FinancialDocForm', { type, aiDraftId, ...sourceIds });
  };
}
