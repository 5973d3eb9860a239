import { activityRoutes } from './activity/routes.js';
import { aiDraftRoutes } from './aiDrafts/routes.js';
import { authRoutes } from './auth/routes.js';
import { billingRoutes } from './billing/routes.js';
import { calendarEventRoutes } from './calendarEvents/routes.js';
import { checklistRoutes } from './checklists/routes.js';
import { clientRoutes } from './clients/routes.js';
import { clockActionRoutes } from './clockActions/routes.js';
import { companyRoutes } from './companies/routes.js';
import { companyDataRoutes } from './companyData/routes.js';
import { documentRoutes } from './documents/routes.js';
import { exportRoutes } from './exports/routes.js';
import { financialDocRoutes } from './financialDocs/routes.js';
import { healthRoutes } from './health/routes.js';
import { importRoutes } from './imports/routes.js';
import { invoiceBatchRoutes } from './invoiceBatches/routes.js';
import { invoiceSettingsRoutes } from './invoiceSettings/routes.js';
import { jobReportRoutes } from './jobReports/routes.js';
import { materialRoutes } from './materials/routes.js';
import { mediaRoutes } from './media/routes.js';
import { memberRoutes } from './members/routes.js';
import { messageRoutes } from './messages/routes.js';
import { payAdjustmentRoutes } from './payAdjustments/routes.js';
import { paycheckRoutes } from './paychecks/routes.js';
import { payProfileRoutes } from './payProfiles/routes.js';
import { payrollRunRoutes } from './payrollRuns/routes.js';
import { payrollSettingsRoutes } from './payrollSettings/routes.js';
import { portalRoutes } from './portal/routes.js';
import { priceListItemRoutes } from './priceListItems/routes.js';
import { reportRoutes } from './reports/routes.js';
import { requestRoutes } from './requests/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { signatureRoutes } from './signatures/routes.js';
import { syncRoutes } from './sync/routes.js';
import { timeEntryRoutes } from './timeEntries/routes.js';
import { timeEntryReviewRoutes } from './timeEntryReviews/routes.js';
import { timeOffRoutes } from './timeOff/routes.js';
import { workOrderRoutes } from './workOrders/routes.js';
import { workOrderSeriesRoutes } from './workOrderSeries/routes.js';

/** @type {import('../http/registerRoute.js').Route[]} */
export const apiRoutes = [
  ...activityRoutes,
  ...aiDraftRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...calendarEventRoutes,
  ...checklistRoutes,
  ...clientRoutes,
  ...clockActionRoutes,
  ...companyDataRoutes,
  ...companyRoutes,
  ...documentRoutes,
  ...exportRoutes,
  ...financialDocRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...invoiceBatchRoutes,
  ...invoiceSettingsRoutes,
  ...jobReportRoutes,
  ...materialRoutes,
  ...mediaRoutes,
  ...memberRoutes,
  ...messageRoutes,
  ...payAdjustmentRoutes,
  ...paycheckRoutes,
  ...payProfileRoutes,
  ...payrollRunRoutes,
  ...payrollSettingsRoutes,
  ...portalRoutes,
  ...priceListItemRoutes,
  ...reportRoutes,
  ...requestRoutes,
  ...reviewRoutes,
  ...signatureRoutes,
  ...syncRoutes,
  ...timeEntryReviewRoutes,
  ...timeEntryRoutes,
  ...timeOffRoutes,
  ...workOrderRoutes,
  ...workOrderSeriesRoutes,
];
