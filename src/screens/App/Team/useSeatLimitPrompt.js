import { PLAN_LIMITS } from '@truckside/domain/plans';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@context/ConfirmationContext';
import { useCompany } from '@hooks/useMembership';
import { useUpgradePrompt } from '@hooks/useUpgradePrompt';
import { showErrorToast } from '@utils/toasts';

/** `handleMemberError` shows the prompt for `seat_limit_reached`, and a toast for any other error. */
export function useSeatLimitPrompt() {
  const { t } = useTranslation('team');
  const requestConfirmation = useConfirmation();
  const showUpgradePrompt = useUpgradePrompt();
  const { planTier, seatLimit } = useCompany();

  function showSeatLimitPrompt() {
    const texts = {
      title: t(`seatLimit.${planTier}.title`),
      message: t(`seatLimit.${planTier}.message`, { seatLimit, teamSeatLimit: PLAN_LIMITS.team.seatLimit }),
    };
    return planTier === 'free' ? showUpgradePrompt(texts) : requestConfirmation({ ...texts, cancelLabel: null });
  }

  const handleMemberError = (error) =>
    error.code === 'seat_limit_reached' ? showSeatLimitPrompt() : showErrorToast(error);
  return { showSeatLimitPrompt, handleMemberError };
}
