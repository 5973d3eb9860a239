import { useConfirmation } from '@context/ConfirmationContext';
import { showSuccessToast } from '@utils/toasts';
import { useAsyncAction } from './useAsyncAction';

/** Returns `[run, isRunning]`. `run` asks for `confirmation` if given, calls `action`, and shows `successMessage`. */
export function useConfirmedAction(onError) {
  const requestConfirmation = useConfirmation();
  return useAsyncAction(async ({ confirmation, action, successMessage }) => {
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    await action();
    if (successMessage) showSuccessToast(successMessage);
  }, onError);
}
