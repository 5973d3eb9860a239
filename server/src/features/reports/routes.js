import { createPageSchema, pageQuerySchema } from '../../http/schemas.js';
import { getAgingReport } from './aging.js';
import { listJobCosts } from './jobCosts.js';
import { getRevenueReport } from './revenue.js';
import {
  agingReportSchema,
  createPeriodQuerySchema,
  hoursReportSchema,
  jobCostSchema,
  revenueReportSchema,
  uninvoicedWorkOrderPageSchema,
  uninvoicedWorkOrderQuerySchema,
} from './schemas.js';
import { listUninvoicedWorkOrders } from './uninvoicedWorkOrders.js';
import { getHoursReport } from './workedHours.js';

export const reportRoutes = [
  {
    method: 'get',
    path: '/reports/revenue',
    operationId: 'getRevenueReport',
    summary: 'Returns the amounts and the tax invoiced and collected, by month',
    access: 'admin',
    query: createPeriodQuerySchema(),
    response: revenueReportSchema,
    handle: (context, { query }) => getRevenueReport(context, query),
  },
  {
    method: 'get',
    path: '/reports/aging',
    operationId: 'getAgingReport',
    summary: "Returns today's unpaid balances by days past the due date",
    access: 'admin',
    response: agingReportSchema,
    handle: getAgingReport,
  },
  {
    method: 'get',
    path: '/reports/hours',
    operationId: 'getHoursReport',
    summary: 'Returns the worked hours of closed time entries, by member and by entry type',
    access: 'admin',
    query: createPeriodQuerySchema(),
    response: hoursReportSchema,
    handle: (context, { query }) => getHoursReport(context, query),
  },
  {
    method: 'get',
    path: '/reports/job-costs',
    operationId: 'listJobCosts',
    summary: 'Lists the revenue and labor cost of the done work orders that start in the period, latest first',
    access: 'admin',
    query: createPeriodQuerySchema(pageQuerySchema.shape),
    response: createPageSchema(jobCostSchema),
    handle: (context, { query }) => listJobCosts(context, query),
  },
  {
    method: 'get',
    path: '/reports/uninvoiced-work-orders',
    operationId: 'listUninvoicedWorkOrders',
    summary: 'Lists and counts the work orders that were done before an instant and have no invoice, latest first',
    access: 'admin',
    query: uninvoicedWorkOrderQuerySchema,
    response: uninvoicedWorkOrderPageSchema,
    handle: (context, { query }) => listUninvoicedWorkOrders(context, query),
  },
];
