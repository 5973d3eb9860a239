import { countRemainingAiMessages, getNextPeriodStart } from '@truckside/domain/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useCompany, useIsAdmin } from '@hooks/useMembership';
import { useUpgradePrompt } from '@hooks/useUpgradePrompt';
import { createAiDraft, getAssistantStorage } from '@repositories/aiDrafts';

/** `requestDraft(fields)` calls `onDrafted(aiDraft)` on success. `error` is the last attempt's failure. */
export function useAiDrafting(onDrafted) {
  const { t, i18n } = useTranslation('assistant');
  const workspace = useWorkspace();
  const company = useCompany();
  const isAdmin = useIsAdmin();
  const { formatDate } = useFormatter();
  const requestConfirmation = useConfirmation();
  const showUpgradePrompt = useUpgradePrompt();
  const [error, setError] = useState(null);

  function showBuyPrompt() {
    const message = t('buy.message', { date: formatDate(getNextPeriodStart(company)) });
    showUpgradePrompt({ title: t('buy.title'), message, confirmLabel: t('buy.action') });
  }

  async function confirmDisclosure() {
    const storage = getAssistantStorage(workspace);
    if (await storage.readValue('hasAcceptedDisclosure')) return true;
    const isAccepted = await requestConfirmation({
      title: t('disclosure.title'),
      message: t(isAdmin ? 'disclosure.office' : 'disclosure.crew'),
      confirmLabel: t('disclosure.accept'),
    });
    await storage.writeValue('hasAcceptedDisclosure', isAccepted);
    return isAccepted;
  }

  async function runDraft(fields) {
    Keyboard.dismiss();
    setError(null);
    if (countRemainingAiMessages(company) === 0) showBuyPrompt();
    else if (await confirmDisclosure())
      onDrafted(await createAiDraft(workspace, { ...fields, language: i18n.language }));
  }

  const handleDraftError = (failure) => (failure.code === 'ai_quota_exhausted' ? showBuyPrompt() : setError(failure));
  const [requestDraft, isDrafting] = useAsyncAction(runDraft, handleDraftError);
  return { requestDraft, isDrafting, error };
}
