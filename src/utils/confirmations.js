import { i18n } from '@i18n/translations';

/** Returns the `useConfirmation` options of a deletion. A null `message` leaves only the title. */
export function buildDeleteConfirmation(title, { message = i18n.t('cannotUndo') } = {}) {
  return { title, message, confirmLabel: i18n.t('delete'), isDestructive: true };
}
