import { aiDraftMutationTypes } from './aiDrafts';
import { calendarEventMutationTypes } from './calendarEvents';
import { clientMutationTypes } from './clients';
import { clockMutationTypes } from './clockActions';
import { documentMutationTypes } from './documents';
import { financialDocMutationTypes } from './financialDocMutations';
import { mediaMutationTypes } from './media';
import { messageMutationTypes } from './messages';
import { priceListItemMutationTypes } from './priceListItems';
import { requestMutationTypes } from './requests';
import { reviewMutationTypes } from './reviews';
import { timeOffMutationTypes } from './timeOff';
import { workOrderMutationTypes } from './workOrders';

/**
 * The keys and their payloads are stored in phones' queues, so a released one must stay readable.
 *
 * @type {Record<string, import('@sync/recordView').MutationType>}
 */
export const mutationTypes = {
  ...aiDraftMutationTypes,
  ...calendarEventMutationTypes,
  ...clientMutationTypes,
  ...clockMutationTypes,
  ...documentMutationTypes,
  ...financialDocMutationTypes,
  ...mediaMutationTypes,
  ...messageMutationTypes,
  ...priceListItemMutationTypes,
  ...requestMutationTypes,
  ...reviewMutationTypes,
  ...timeOffMutationTypes,
  ...workOrderMutationTypes,
};
