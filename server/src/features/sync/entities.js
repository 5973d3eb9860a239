import { clientEntity } from '../clients/entity.js';
import { documentEntity } from '../documents/entity.js';
import { mediaEntity } from '../media/entity.js';
import { memberEntity } from '../members/entity.js';
import { requestEntity } from '../requests/entity.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { workOrderEntity, workOrderNoteEntity } from '../workOrders/entity.js';

/** The entities that phones cache. The company record is sent beside them, as `companies`. */
export const syncedEntities = [
  clientEntity,
  documentEntity,
  mediaEntity,
  memberEntity,
  requestEntity,
  timeEntryEntity,
  workOrderEntity,
  workOrderNoteEntity,
];
