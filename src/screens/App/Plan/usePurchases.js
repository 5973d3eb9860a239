import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useCompany } from '@hooks/useMembership';
import { buyProduct, restorePurchases } from '@repositories/purchases';
import { showSuccessToast } from '@utils/toasts';

/** `attempt` is the purchase that is running or has failed, as `{ productId, error }`, or null. */
export function usePurchases() {
  const { t } = useTranslation('plan');
  const workspace = useWorkspace();
  const company = useCompany();
  const [attempt, setAttempt] = useState(null);

  function reportOutcome(outcome) {
    setAttempt(null);
    if (outcome !== 'cancelled') showSuccessToast(t(`outcomes.${outcome}`));
  }

  async function runPurchase(productId) {
    // The failed attempt may have reached the server, in which case `company` already includes it.
    const isRetry = attempt?.productId === productId;
    const previousCompany = isRetry ? attempt.previousCompany : company;
    setAttempt({ productId, previousCompany });
    reportOutcome(await buyProduct(workspace, productId, previousCompany));
  }

  const [startPurchase, isBuying] = useAsyncAction(runPurchase, (error) =>
    setAttempt((current) => ({ ...current, error })),
  );
  const [startRestore, isRestoring] = useAsyncAction(() => restorePurchases(workspace, company).then(reportOutcome));
  return { attempt, startPurchase, startRestore, isRestoring, isBusy: isBuying || isRestoring };
}
