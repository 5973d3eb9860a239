import { aiDraftMutationTypes } from './aiDrafts';
import { calendarEventMutationTypes } from './calendarEvents';
import { checklistMutationTypes } from './checklists';
import { clientMutationTypes } from './clients';
import { clockMutationTypes } from './clockActions';
import { documentMutationTypes } from './documents';
import { financialDocMutationTypes } from './financialDocMutations';
import { materialMutationTypes } from './materials';
import { mediaMutationTypes } from './media';
import { messageMutationTypes } from './messages';
import { priceListItemMutationTypes } from './priceListItems';
import { requestMutationTypes } from './requests';
import { reviewMutationTypes } from './reviews';
import { signatureMutationTypes } from './signatures';
import { timeOffMutationTypes } from './timeOff';
import { workOrderMutationTypes } from './workOrders';
import { workOrderSeriesMutationTypes } from './workOrderSeries';

/**
 * The keys and their payloads are stored in phones' queues, so a released one must stay readable.
 *
 * @type {Record<string, import('@sync/recordView').MutationType>}
 */
export const mutationTypes = {
  ...aiDraftMutationTypes,
  ...calendarEventMutationTypes,
  ...checklistMutationTypes,
  ...clientMutationTypes,
  ...clockMutationTypes,
  ...documentMutationTypes,
  ...financialDocMutationTypes,
  ...materialMutationTypes,
  ...mediaMutationTypes,
  ...messageMutationTypes,
  ...priceListItemMutationTypes,
  ...requestMutationTypes,
  ...reviewMutationTypes,
  ...signatureMutationTypes,
  ...timeOffMutationTypes,
  ...workOrderMutationTypes,
  ...workOrderSeriesMutationTypes,
};
