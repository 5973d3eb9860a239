import { aiDraftEntity } from '../aiDrafts/entity.js';
import { calendarEventEntity } from '../calendarEvents/entity.js';
import { checklistItemEntity, checklistTemplateEntity } from '../checklists/entity.js';
import { clientEntity } from '../clients/entity.js';
import { documentEntity } from '../documents/entity.js';
import { financialDocEntity } from '../financialDocs/entity.js';
import { invoiceSettingsEntity } from '../invoiceSettings/entity.js';
import { materialEntity, materialOptionEntity } from '../materials/entity.js';
import { mediaEntity } from '../media/entity.js';
import { memberEntity } from '../members/entity.js';
import { messageEntity, readMarkerEntity } from '../messages/entity.js';
import { payAdjustmentEntity } from '../payAdjustments/entity.js';
import { paycheckEntity } from '../paychecks/entity.js';
import { payProfileEntity } from '../payProfiles/entity.js';
import { payrollSettingsEntity } from '../payrollSettings/entity.js';
import { priceListItemEntity } from '../priceListItems/entity.js';
import { requestEntity } from '../requests/entity.js';
import { reviewEntity } from '../reviews/entity.js';
import { signatureEntity } from '../signatures/entity.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { timeEntryRemovalEntity } from '../timeEntryRemovals/entity.js';
import { timeEntryReviewEntity } from '../timeEntryReviews/entity.js';
import { timeOffRequestEntity } from '../timeOff/entity.js';
import { workOrderEntity, workOrderNoteEntity } from '../workOrders/entity.js';
import { workOrderSeriesEntity } from '../workOrderSeries/entity.js';

/** The entities that phones cache. The company record is sent beside them, as `companies`. */
export const syncedEntities = [
  aiDraftEntity,
  calendarEventEntity,
  checklistItemEntity,
  checklistTemplateEntity,
  clientEntity,
  documentEntity,
  financialDocEntity,
  invoiceSettingsEntity,
  materialEntity,
  materialOptionEntity,
  mediaEntity,
  memberEntity,
  messageEntity,
  payAdjustmentEntity,
  paycheckEntity,
  payProfileEntity,
  payrollSettingsEntity,
  priceListItemEntity,
  readMarkerEntity,
  requestEntity,
  reviewEntity,
  signatureEntity,
  timeEntryEntity,
  timeEntryRemovalEntity,
  timeEntryReviewEntity,
  timeOffRequestEntity,
  workOrderEntity,
  workOrderNoteEntity,
  workOrderSeriesEntity,
];
