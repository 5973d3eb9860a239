import { createContext, use } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns a function that shows a dialog and resolves with whether the user confirmed it.
 *
 * @returns {(options: { title: string, message?: string, confirmLabel?: string, cancelLabel?: string | null,
 *   isDestructive?: boolean }) => Promise<boolean>} A null `cancelLabel` leaves only the confirm button.
 */
export function useConfirmation() {
  return use(ConfirmationContext);
}
